import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useRobotStore } from '@/hooks/useRobot';
import { isPlayResumed, type DiaryEntryDetails } from '@/lib/diary';
import type { InterruptionReason } from '@/lib/models';

const INTERRUPTION_NOTICES: Record<InterruptionReason, NoticeProps> = {
  linkLost: {
    icon: 'bluetooth',
    title: 'Not the whole story',
    text: 'The robot went out of range and may have kept playing. It’s no longer paired, so these numbers stop where your phone lost touch.',
  },
  batteryDepleted: {
    icon: 'battery-dead',
    title: 'The battery ran out',
    text: 'These numbers count the play up to then. Charge the robot before the next one.',
  },
  fault: {
    icon: 'construct',
    title: 'The robot had a problem',
    text: 'These numbers count the play up to then. Check that nothing is caught in its wheels.',
  },
  powerLost: {
    icon: 'power',
    title: 'The robot lost power',
    text: 'It was switched off or restarted. These numbers are the last that it recorded.',
  },
  notFound: {
    icon: 'help-circle',
    title: 'The rest wasn’t recorded',
    text: 'The robot no longer remembers this play. These numbers are the last that your phone received.',
  },
};

/** Says how far the figures of a cut-short or resumed play go. Null for a play that ended. */
export function EntryNotice({ entry }: { entry: DiaryEntryDetails }): ReactElement | null {
  const navigation = useNavigation();
  const pairedNickname = useRobotStore(({ robot }) =>
    robot?.id === entry.robotId ? robot.nickname : null,
  );

  // PlayRunning ends on this entry. A second screen for it would hold an outdated note.
  const openRunningPlay = (): void => navigation.dispatch(StackActions.replace('PlayRunning'));

  if (isPlayResumed(entry)) {
    return (
      <Notice
        icon="bluetooth"
        title="Back in touch"
        text="The robot kept playing. This entry returns when the play ends, with your note."
        action={{ label: 'Watch the play', onPress: openRunningPlay }}
      />
    );
  }
  if (entry.interruptionReason === 'linkLost' && pairedNickname) {
    return (
      <Notice
        icon="time"
        title="More to come"
        text={`${pairedNickname} went out of range and may have kept playing. This entry will update when your phone is back in range.`}
      />
    );
  }
  if (!entry.interruptionReason) return null;
  return <Notice tone="neutral" {...INTERRUPTION_NOTICES[entry.interruptionReason]} />;
}
