import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlayRunningScreen(): ReactElement {
  return <Screen title="PlayRunning">{null}</Screen>;
}
