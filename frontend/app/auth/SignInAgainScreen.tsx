import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SignInAgainScreen(): ReactElement {
  return <Screen title="SignInAgain">{null}</Screen>;
}
