import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PLAY_DURATION_OPTIONS_MIN } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useNow } from '@/hooks/useNow';
import { usePet } from '@/hooks/usePets';
import {
  useIsRobotConnected,
  useIsStopPending,
  usePlayStatus,
  usePlayStore,
  useRemainingSec,
  useRobotNickname,
  useRobotStore,
  useRunningPlayField,
  useStopPlay,
} from '@/hooks/useRobot';
import { formatCountdown, getRemainingSec } from '@/lib/countdown';
import { formatTime } from '@/lib/dates';
import type { PlaySession } from '@/lib/models';
import { formatCount } from '@/lib/quantities';

const MAX_PLAY_DURATION_MS = Math.max(...PLAY_DURATION_OPTIONS_MIN) * 60_000;

/** Shows the play that the robot is running. Renders nothing while there is none. */
export function ActivePlayCard(): ReactElement | null {
  const status = usePlayStatus();
  const provisionalPlaySession = usePlayStore((snapshot) => snapshot.provisionalPlaySession);
  const isConnected = useIsRobotConnected();
  if (status === 'running') return <RunningPlayCard />;
  if (status === 'unknownPlay') return isConnected ? <UnknownPlayCard /> : <UnknownPlayStopCard />;
  return provisionalPlaySession && <ProvisionalPlayCard playSession={provisionalPlaySession} />;
}

function RunningPlayCard(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card
      onPress={() => navigation.navigate('PlayRunning')}
      style={[styles.card, { backgroundColor: colors.accentSurface, borderColor: colors.accent }]}
    >
      <RunningPlayRow />
    </Card>
  );
}

function RunningPlayRow(): ReactElement {
  const pet = usePet(useRunningPlayField('petId'));
  const interactions = useRunningPlayField('interactions') ?? 0;
  const remainingSec = useRemainingSec();
  const isConnected = useIsRobotConnected();
  const isStopPending = useIsStopPending();
  const nickname = useRobotNickname();

  const detail = isConnected ? formatCount(interactions, 'pounce') : 'not connected';
  const progress = `${formatCountdown(remainingSec)} left · ${detail}`;
  const isWaitingForLink = isStopPending && !isConnected;
  return (
    <ListRow
      leading={<IconTile icon={isStopPending ? 'hourglass' : 'play'} background="surface" />}
      label={isStopPending ? 'Waiting to stop' : `${pet?.name ?? nickname} is playing`}
      description={isWaitingForLink ? `${nickname} stops once it reconnects.` : progress}
      trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
    />
  );
}

/** Covers the time from the 60 s timeout to the planned end, in which the robot's state is unknown. */
function ProvisionalPlayCard({ playSession }: { playSession: PlaySession }): ReactElement | null {
  const { petId, startedAt, plannedMin } = playSession;
  const isStopPending = useIsStopPending();
  const pet = usePet(petId);
  const nickname = useRobotNickname();
  const stopPlay = useStopPlay();
  const now = useNow(1000);
  if (!pet || getRemainingSec(playSession, now) === 0) return null;

  const endTime = formatTime(startedAt + plannedMin * 60_000);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={isStopPending ? 'hourglass' : 'home'} />}
        label={isStopPending ? 'Waiting to stop' : `${pet.name} may still be playing`}
        description={
          isStopPending
            ? `${nickname} stops once it reconnects, or at ${endTime}.`
            : `Planned until ${endTime}. The diary catches up when you’re back.`
        }
      />
      {!isStopPending && <Button label="Stop when reconnected" variant="text" onPress={stopPlay} />}
    </Card>
  );
}

function UnknownPlayCard(): ReactElement {
  const nickname = useRobotNickname();
  const isStopPending = useIsStopPending();
  const stopPlay = useStopPlay();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="play" />}
        label={`${nickname} is already playing`}
        description="It may have been started from another phone. It won’t appear in this diary."
      />
      <Button
        label={isStopPending ? 'Stopping…' : 'Stop'}
        icon="stop"
        variant="danger"
        isBusy={isStopPending}
        onPress={stopPlay}
        style={styles.stopButton}
      />
    </Card>
  );
}

/** Covers a stop with no link, until the longest play would have ended. */
function UnknownPlayStopCard(): ReactElement | null {
  const robot = useRobotStore((state) => state.robot);
  const now = useNow(1000);
  if (!robot || now - robot.lastSeenAt > MAX_PLAY_DURATION_MS) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="hourglass" />}
        label="Waiting to stop"
        description={`${robot.nickname} stops once it reconnects, or when its time is up.`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  stopButton: { marginBottom: SPACING.md },
});
