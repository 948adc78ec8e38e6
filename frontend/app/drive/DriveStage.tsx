import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LockCard } from './LockCard';
import { StatusToast } from './StatusToast';
import type { StatusMessage } from './useStatusMessage';

import { PlayScene } from '@/components/art/PlayScene';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSelectedPet } from '@/hooks/usePets';
import type { DriveLock } from '@/lib/driveLock';

const MIN_HEIGHT_FOR_LARGE_ART = 270;

const CAMERA_NOTES = {
  off: { title: 'The camera is off', text: 'You can still drive.\nTap the shutter to turn it on.' },
  unavailable: {
    title: 'The camera isn’t available',
    text: 'You can still drive.\nTap the shutter to try again.',
  },
};

export type CameraProblem = keyof typeof CAMERA_NOTES;

interface Props {
  lock: DriveLock | null;
  cameraProblem: CameraProblem | null;
  message: StatusMessage | null;
  /** Replaces the lock's card, the camera's note and the message. */
  prompt: ReactElement | null;
}

/** The area between the header and the controls. It is empty while nothing needs explaining. */
export function DriveStage({ lock, cameraProblem, message, prompt }: Props): ReactElement {
  const [pet] = useSelectedPet();
  const [height, setHeight] = useState(0);
  // Large text needs the picture's space, to keep the card's button in view.
  const isTall = height / useWindowDimensions().fontScale >= MIN_HEIGHT_FOR_LARGE_ART;
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {prompt}
        {!prompt && lock && <LockCard lock={lock} hasArt={isTall} />}
        {!prompt && !lock && cameraProblem && (
          <>
            <PlayScene species={pet?.species ?? 'cat'} size={isTall ? 160 : 88} />
            <Text role="heading" variant="heading" isCentered style={styles.title}>
              {CAMERA_NOTES[cameraProblem].title}
            </Text>
            <Text variant="label" color="textMuted" isCentered>
              {CAMERA_NOTES[cameraProblem].text}
            </Text>
          </>
        )}
      </ScrollView>
      {message && !prompt && <StatusToast {...message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  title: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
