import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { usePet } from '@/hooks/usePets';
import {
  useIsRobotConnected,
  useIsStopPending,
  usePlayStatus,
  useRemainingSec,
  useRobotNickname,
  useRunningPlayField,
  useStopPlay,
} from '@/hooks/useRobot';
import { formatCountdown } from '@/lib/countdown';
import { formatCount } from '@/lib/quantities';

/** Shows the play that the robot is running. Renders nothing while there is none. */
export function ActivePlayCard(): ReactElement | null {
  const status = usePlayStatus();
  if (status === 'running') return <RunningPlayCard />;
  if (status === 'unknownPlay') return <UnknownPlayCard />;
  return null;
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

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  stopButton: { marginBottom: SPACING.md },
});
