import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetArt } from './PetArt';
import { RobotArt } from './RobotArt';

import type { Mood, Species } from '@/lib/models';

interface Props {
  species: Species;
  /** The height of the scene. */
  size: number;
  mood?: Mood;
}

/** A pet beside the robot. */
export function PlayScene({ species, size, mood }: Props): ReactElement {
  return (
    <View style={styles.scene}>
      <PetArt species={species} size={size} mood={mood} />
      <RobotArt size={size * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexDirection: 'row', alignItems: 'flex-end' },
});
