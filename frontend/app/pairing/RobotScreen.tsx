import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function RobotScreen(): ReactElement {
  return <Screen title="Robot">{null}</Screen>;
}
