import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PairRobotScreen(): ReactElement {
  return <Screen title="PairRobot">{null}</Screen>;
}
