import type { ReactElement } from 'react';

import { ActivePlayCard } from '@/components/robot/ActivePlayCard';
import { RobotNotice } from '@/components/robot/RobotNotice';
import { Notice } from '@/components/ui/Notice';
import { PLAY_MIN_BATTERY_PCT } from '@/constants/limits';
import { useBatteryPct, useRobotNickname, useRobotStore } from '@/hooks/useRobot';
import { getRobotProblem, type PlayBlocker } from '@/lib/robotStatus';

/** Explains why a play cannot start, and what to do about it. */
export function PlayBlockerNotice({ blocker }: { blocker: PlayBlocker }): ReactElement {
  const nickname = useRobotNickname();
  const batteryPct = useBatteryPct();
  const hasProblem = useRobotStore(getRobotProblem) !== null;

  if (hasProblem) return <RobotNotice />;
  if (blocker === 'busy') return <ActivePlayCard />;
  if (blocker === 'connecting') return <Notice icon="radio" text={`Looking for ${nickname}…`} />;
  if (blocker === 'lowBattery') {
    return (
      <Notice
        tone="warning"
        icon="battery-dead"
        title="Battery too low to play"
        text={`${nickname} is at ${batteryPct}%. Charge it to at least ${PLAY_MIN_BATTERY_PCT}%.`}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="bluetooth"
      title={`${nickname} isn’t connected`}
      text="Switch it on and move closer, and it connects by itself. Another phone may be connected to it."
    />
  );
}
