import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { useIsStopPending, usePlayStatus, useRobotNickname, useRobotStore } from '@/hooks/useRobot';
import { getRobotProblem, type RobotProblem } from '@/lib/robotStatus';

/** Names the robot's problem and its remedy. Renders nothing while there is no problem. */
export function RobotNotice(): ReactElement | null {
  const problem = useRobotStore(getRobotProblem);
  const nickname = useRobotNickname();
  const isPlaying = usePlayStatus() === 'running';
  const isStopPending = useIsStopPending();
  const openSystemSettings = useOpenSystemSettings();
  if (!problem) return null;

  function getLinkPurpose(): string {
    if (!isPlaying) return `to reach ${nickname}.`;
    if (isStopPending) return `so that ${nickname} can be stopped.`;
    return `to follow along. ${nickname} keeps playing.`;
  }

  const notices: Record<RobotProblem, NoticeProps> = {
    bluetoothOff: {
      icon: 'bluetooth',
      title: 'Bluetooth is off',
      text: `Turn it on ${getLinkPurpose()}`,
    },
    permissionDenied: {
      icon: 'lock-closed',
      title: 'Pouncer can’t use Bluetooth',
      text: `Allow it in your phone’s settings ${getLinkPurpose()}`,
      action: { label: 'Open settings', onPress: openSystemSettings },
    },
    bluetoothUnsupported: {
      title: 'This phone can’t connect',
      text: `${nickname} needs a phone with Bluetooth Low Energy.`,
    },
    unknownProtocol: {
      icon: 'arrow-up-circle',
      title: 'Update the app to use this robot',
      text: `${nickname} has newer software than this version of Pouncer supports.`,
    },
    fault: {
      tone: 'danger',
      title: `${nickname} has a problem`,
      text: 'Check that its wheels are free, then switch it off and on again.',
    },
  };
  return <Notice tone="warning" {...notices[problem]} />;
}
