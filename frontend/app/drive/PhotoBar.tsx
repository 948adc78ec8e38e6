import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { PetAvatar } from '@/components/PetAvatar';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useSelectedPet } from '@/hooks/usePets';
import { useLatestPhoto } from '@/hooks/usePhotos';

/** The pet that new photos are saved with, and the latest photo, which opens Gallery. */
export function PhotoBar({ onChangePet }: { onChangePet: () => void }): ReactElement {
  const navigation = useNavigation();
  const [pet] = useSelectedPet();
  const latestPhoto = useLatestPhoto();
  return (
    <View style={styles.bar}>
      {pet && (
        <Touchable
          aria-label={`Photos of ${pet.name}`}
          onPress={onChangePet}
          style={styles.chipTarget}
        >
          <View style={[overlayStyles.pill, styles.chip]}>
            <PetAvatar pet={pet} size={26} />
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {pet.name}
            </Text>
            <Icon name="chevron-down" size={14} />
          </View>
        </Touchable>
      )}
      <Touchable
        aria-label="Gallery"
        onPress={() => navigation.navigate('Gallery')}
        style={styles.thumbnail}
      >
        {latestPhoto ? (
          <PhotoImage photo={latestPhoto} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="images-outline" size={22} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin centres the thumbnail over the shutter.
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: 18 },
  chipTarget: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    maxWidth: 116,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  name: { flexShrink: 1, marginLeft: 2 },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    backgroundColor: OVERLAY_COLORS.surface,
  },
});
