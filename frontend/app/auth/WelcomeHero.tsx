import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PetArt } from '@/components/art/PetArt';
import { RobotArt } from '@/components/art/RobotArt';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** The artwork shrinks on a short phone, so that the form starts on the first screenful. */
const ART_HEIGHT_RATIO = 0.14;
const MAX_ART_SIZE = 124;

export function WelcomeHero(): ReactElement {
  const { height } = useWindowDimensions();
  const artSize = Math.min(height * ART_HEIGHT_RATIO, MAX_ART_SIZE);
  return (
    <>
      <Text role="heading" variant="display" color="onHeader" isCentered style={styles.title}>
        Pouncer
      </Text>
      <Text variant="bodyStrong" color="onHeader" isCentered>
        Playtime, even when you’re out
      </Text>
      <View style={styles.artwork}>
        <PetArt species="dog" size={artSize} />
        <View style={styles.robot}>
          <RobotArt size={artSize * 0.8} />
        </View>
        <PetArt species="cat" size={artSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.screen },
  artwork: { flexDirection: 'row', alignItems: 'flex-end', marginTop: SPACING.md },
  robot: { marginHorizontal: -SPACING.sm },
});
