import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OriginalNotice } from './OriginalNotice';

import { PetAvatar } from '@/components/PetAvatar';
import { UPLOAD_STATES } from '@/components/photos/uploadStates';
import { BackButton } from '@/components/ui/BackButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS, TONES } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { usePet } from '@/hooks/usePets';
import { useSharePhoto } from '@/hooks/usePhotos';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTime } from '@/lib/dates';
import type { Photo } from '@/lib/models';

interface Props {
  photo: Photo;
  /** Undefined at that end of the list. */
  onPrevious?: () => void;
  onNext?: () => void;
  onChangePet: () => void;
  onDelete: () => void;
}

/** The bars and buttons over the photo. Touches between them reach the photo. */
export function ViewerControls({
  photo,
  onPrevious,
  onNext,
  onChangePet,
  onDelete,
}: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ViewerHeader photo={photo} />
      {onPrevious && (
        <View style={[styles.arrow, styles.previousArrow]}>
          <IconButton icon="chevron-back" label="Previous photo" onPress={onPrevious} />
        </View>
      )}
      {onNext && (
        <View style={[styles.arrow, styles.nextArrow]}>
          <IconButton icon="chevron-forward" label="Next photo" onPress={onNext} />
        </View>
      )}
      <View style={[styles.bar, styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        <OriginalNotice photo={photo} />
        <View style={styles.row}>
          <PetButton petId={photo.petId} onPress={onChangePet} />
          {/* The key drops a share that is still downloading when the user moves to another photo. */}
          <ShareButton key={photo.id} photoId={photo.id} />
          <IconButton icon="trash-outline" label="Delete photo" onPress={onDelete} />
        </View>
      </View>
    </>
  );
}

function ViewerHeader({ photo }: { photo: Photo }): ReactElement {
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const { label, icon, tone } = UPLOAD_STATES[photo.uploadState];
  return (
    <View style={[styles.bar, styles.row, styles.header, { paddingTop: top + SPACING.sm }]}>
      <BackButton />
      <View style={styles.title}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatRelativeDate(photo.takenDate, today)}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {formatTime(photo.takenAt)} ·
          </Text>
          <Icon name={icon} size={14} color={TONES[tone].text} />
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}

function PetButton({
  petId,
  onPress,
}: {
  petId: string | null;
  onPress: () => void;
}): ReactElement {
  const pet = usePet(petId);
  return (
    <Touchable
      aria-label={pet ? `${pet.name}, change pet` : 'Add pet'}
      onPress={onPress}
      style={styles.petButton}
    >
      {pet ? <PetAvatar pet={pet} size={34} /> : <Icon name="paw" style={styles.pawIcon} />}
      <Text variant="labelStrong" numberOfLines={1} style={styles.petName}>
        {pet?.name ?? 'Add pet'}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

function ShareButton({ photoId }: { photoId: string }): ReactElement {
  const { sharePhoto, isPreparing } = useSharePhoto();
  if (isPreparing) {
    return (
      <ActivityIndicator
        aria-label="Preparing to share"
        color={OVERLAY_COLORS.text}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton icon="share-outline" label="Share photo" onPress={() => sharePhoto(photoId)} />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.md,
    backgroundColor: `${OVERLAY_COLORS.background}D9`,
  },
  header: { top: 0, paddingBottom: SPACING.sm },
  footer: { bottom: 0, paddingTop: SPACING.md, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, alignItems: 'center', marginRight: MIN_TOUCH_SIZE + SPACING.xs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -MIN_TOUCH_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.surface,
  },
  previousArrow: { left: SPACING.md },
  nextArrow: { right: SPACING.md },
  petButton: {
    flexShrink: 1,
    marginRight: 'auto',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: OVERLAY_COLORS.border,
  },
  pawIcon: { marginLeft: SPACING.sm },
  petName: { flexShrink: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
});
