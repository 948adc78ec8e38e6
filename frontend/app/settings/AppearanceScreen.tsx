import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AppearanceScreen(): ReactElement {
  return <Screen title="Appearance">{null}</Screen>;
}
