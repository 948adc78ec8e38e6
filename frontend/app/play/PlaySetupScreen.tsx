import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlaySetupScreen(): ReactElement {
  return <Screen title="PlaySetup">{null}</Screen>;
}
