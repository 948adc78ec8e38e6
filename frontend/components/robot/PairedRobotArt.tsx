import type { ReactElement } from 'react';

import { RobotArt } from '@/components/art/RobotArt';
import { useRobotStore } from '@/hooks/useRobot';

/** The robot's drawing, with a face that shows its condition. */
export function PairedRobotArt({ size }: { size: number }): ReactElement {
  const face = useRobotStore(({ telemetry }) => {
    if (!telemetry) return 'asleep';
    return telemetry.state === 'error' ? 'worried' : 'awake';
  });
  return <RobotArt size={size} face={face} />;
}
