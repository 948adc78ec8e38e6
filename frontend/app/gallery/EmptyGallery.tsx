import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetArt } from '@/components/art/PetArt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { RADIUS, SPACING } from '@/constants/theme';
import { useUserServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSelectedPet } from '@/hooks/usePets';
import { usePhotoState } from '@/hooks/usePhotos';
import { useIsRobotPaired } from '@/hooks/useRobot';

export function EmptyGallery(): ReactElement {
  const navigation = useNavigation();
  const { photos } = useUserServices();
  const { serverAccess, feedStatus } = usePhotoState((state) => state);
  const hasRobot = useIsRobotPaired();
  // A new phone may have photos on the server.
  if (serverAccess === 'available' && feedStatus === 'unknown') return <LoadingState />;

  return (
    <>
      {serverAccess === 'offline' && (
        <Notice
          icon="cloud-offline-outline"
          text="You’re offline. Photos from your other phones will appear when you’re back online."
        />
      )}
      {serverAccess === 'available' && feedStatus === 'failed' && (
        <Notice
          icon="cloud-offline-outline"
          text="We couldn’t check for photos from your other phones."
          action={{ label: 'Try again', onPress: photos.requestSync }}
        />
      )}
      <EmptyState
        illustration={<PhotoPrintsArt />}
        title="No photos yet"
        message="Tap the shutter while you drive the robot, and your best shots will land here."
      >
        {hasRobot ? (
          <Button
            label="Drive and take photos"
            icon="camera"
            onPress={() => navigation.navigate('Drive', undefined, { pop: true })}
          />
        ) : (
          <Button
            label="Pair robot"
            icon="bluetooth"
            onPress={() => navigation.navigate('PairRobot')}
          />
        )}
      </EmptyState>
    </>
  );
}

/** The selected pet on a pile of instant prints. */
function PhotoPrintsArt(): ReactElement {
  const { colors } = useTheme();
  const [pet] = useSelectedPet();
  const paper = { backgroundColor: colors.surfaceRaised, borderColor: colors.border };
  return (
    <View aria-hidden style={styles.pile}>
      <View style={[styles.print, styles.backPrint, paper]}>
        <View style={[styles.picture, { backgroundColor: colors.accent }]} />
      </View>
      <View style={[styles.print, styles.frontPrint, paper]}>
        <View style={[styles.picture, { backgroundColor: colors.headerDisc }]}>
          <PetArt species={pet?.species ?? 'cat'} size={108} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pile: { marginTop: SPACING.sm, marginBottom: SPACING.screen },
  print: {
    padding: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  backPrint: { position: 'absolute', transform: [{ translateX: 30 }, { rotate: '11deg' }] },
  frontPrint: { transform: [{ translateX: -16 }, { rotate: '-6deg' }] },
  picture: {
    width: 120,
    height: 120,
    borderRadius: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
