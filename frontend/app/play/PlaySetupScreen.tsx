import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DurationPicker } from './DurationPicker';
import { IntensityOptions } from './IntensityOptions';
import { PlayBlockerNotice } from './PlayBlockerNotice';
import { useStartPlay } from './useStartPlay';

import type { RootScreenProps } from '@/app/navigation/routes';
import { PetSelector } from '@/components/PetSelector';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PLAY_DURATION_DEFAULT_MIN } from '@/constants/limits';
import { useSelectedPet } from '@/hooks/usePets';
import { usePlayStatus, useRobotNickname, useRobotStore } from '@/hooks/useRobot';
import type { Intensity } from '@/lib/models';
import { getPlayBlocker } from '@/lib/robotStatus';

export function PlaySetupScreen({ navigation }: RootScreenProps<'PlaySetup'>): ReactElement {
  const [pet, selectPet] = useSelectedPet();
  const [intensity, setIntensity] = useState<Intensity>('normal');
  const [plannedMin, setPlannedMin] = useState(PLAY_DURATION_DEFAULT_MIN);
  const nickname = useRobotNickname();
  const playStatus = usePlayStatus();
  const blocker = useRobotStore((state) => getPlayBlocker(state, playStatus));
  const { startPlay, isStarting, failure } = useStartPlay();

  // This also covers an earlier play that resumes when the robot reconnects.
  useEffect(() => {
    if (playStatus === 'running') navigation.replace('PlayRunning');
  }, [playStatus, navigation]);

  const isBusy = isStarting || playStatus === 'starting';
  const footer = (
    <>
      {failure && !blocker && <Notice tone="danger" {...failure} />}
      <Button
        label={isBusy ? 'Starting…' : 'Start playing'}
        icon="play"
        isBusy={isBusy}
        isDisabled={blocker !== null}
        onPress={() => pet && startPlay({ petId: pet.id, intensity, plannedMin })}
      />
    </>
  );
  return (
    <ScrollScreen title="Play mode" headerLeft={<BackButton />} footer={footer}>
      {blocker && <PlayBlockerNotice blocker={blocker} />}
      <Section title="Who’s playing?">
        <PetSelector selectedPetId={pet?.id ?? null} onSelectPet={selectPet} />
      </Section>
      <Section title="Intensity">
        <IntensityOptions value={intensity} onChange={setIntensity} />
      </Section>
      <Section title="Duration">
        <DurationPicker plannedMin={plannedMin} onChange={setPlannedMin} />
      </Section>
      {!blocker && !failure && (
        <Text variant="label" color="textMuted" isCentered style={styles.reassurance}>
          You can head out. {nickname} keeps playing on its own.
        </Text>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  reassurance: { marginTop: 'auto' },
});
