import type { ReactElement } from 'react';

import { RobotNotice } from '@/components/robot/RobotNotice';
import { Notice } from '@/components/ui/Notice';
import { useIsStopPending, useRobotNickname, useRobotStore } from '@/hooks/useRobot';
import { getRobotProblem } from '@/lib/robotStatus';

/** Explains what a lost link means for the running play. */
export function PlayLinkNotice(): ReactElement | null {
  const nickname = useRobotNickname();
  const status = useRobotStore(({ connection }) => connection.status);
  const isStopPending = useIsStopPending();
  const hasProblem = useRobotStore(getRobotProblem) !== null;

  if (hasProblem) return <RobotNotice />;
  if (status === 'connected') return null;
  const title = status === 'scanning' ? `Looking for ${nickname}…` : `${nickname} is out of range`;
  return isStopPending ? (
    <Notice
      tone="warning"
      icon="hourglass"
      title={title}
      text="It stops once you’re close with Pouncer open, or when its time is up."
    />
  ) : (
    <Notice
      icon="home"
      title={title}
      text="It keeps playing on its own. The diary catches up when you’re back."
    />
  );
}
