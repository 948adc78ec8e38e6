import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CountdownRing } from './CountdownRing';
import { LiveCounters } from './LiveCounters';
import { PlayLinkNotice } from './PlayLinkNotice';

import type { RootScreenProps } from '@/app/navigation/routes';
import { PlayScene } from '@/components/art/PlayScene';
import { RobotCard } from '@/components/robot/RobotCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/theme';
import { usePet } from '@/hooks/usePets';
import {
  useIsRobotConnected,
  useIsStopPending,
  usePlayStore,
  useRunningPlayField,
  useStopPlay,
} from '@/hooks/useRobot';

const RING_HEIGHT_FRACTION = 0.29;
/** A shorter window, or large text, needs the space for the counters. */
const SCENE_MIN_WINDOW_HEIGHT = 740;

export function PlayRunningScreen({
  navigation,
}: RootScreenProps<'PlayRunning'>): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  const pet = usePet(useRunningPlayField('petId'));
  const plannedMin = useRunningPlayField('plannedMin');
  const endedEntryId = usePlayStore((snapshot) => snapshot.endedEntryId);

  // A layout effect navigates before the empty screen is drawn.
  const isRunning = plannedMin !== undefined;
  useLayoutEffect(() => {
    if (isRunning) return;
    if (endedEntryId) navigation.replace('DiaryEntry', { entryId: endedEntryId });
    else navigation.goBack();
  }, [isRunning, endedEntryId, navigation]);
  if (!isRunning) return null;

  const hasScene = height / fontScale >= SCENE_MIN_WINDOW_HEIGHT;
  const hero = (
    <View style={styles.hero}>
      <CountdownRing size={height * RING_HEIGHT_FRACTION} plannedMin={plannedMin} />
      {pet && hasScene && <PlayScene species={pet.species} size={96} />}
    </View>
  );
  return (
    <ScrollScreen
      title={`${pet?.name ?? 'Your pet'} is playing`}
      headerLeft={
        <IconButton
          icon="chevron-down"
          label="Close and keep playing"
          onPress={() => navigation.goBack()}
        />
      }
      hero={hero}
      footer={<StopButton />}
    >
      <PlayLinkNotice />
      <LiveCounters />
      {/* The body has no control, so this is what a keyboard focuses to scroll it. */}
      <View tabIndex={0}>
        <RobotCard />
      </View>
    </ScrollScreen>
  );
}

function StopButton(): ReactElement {
  const isConnected = useIsRobotConnected();
  const isStopPending = useIsStopPending();
  const stopPlay = useStopPlay();
  const pendingLabel = isConnected ? 'Stopping…' : 'Waiting to stop…';
  return (
    <Button
      label={isStopPending ? pendingLabel : 'Stop'}
      icon="stop"
      variant="danger"
      isBusy={isStopPending}
      onPress={stopPlay}
    />
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.md },
});
