import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { UPLOAD_STATES } from './uploadStates';
import { usePhotoDescription } from './usePhotoDescription';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS } from '@/constants/colors';
import { PHOTO_COLUMN_COUNT, PHOTO_GAP } from '@/constants/photos';
import { RADIUS } from '@/constants/theme';
import type { LocalDate, Photo } from '@/lib/models';

const BADGE_SIZE = 28;

interface Props {
  photos: Photo[];
  /** Limits the viewer to this day. */
  viewerDate?: LocalDate;
}

/** One row of square tiles, each of which opens the viewer. */
export function PhotoGridRow({ photos, viewerDate }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {/* Column keys let FlashList recycle the tiles. */}
      {Array.from({ length: PHOTO_COLUMN_COUNT }, (_, columnIndex) => {
        const photo = photos[columnIndex];
        return (
          <View key={columnIndex} style={styles.cell}>
            {photo && <PhotoTile photo={photo} viewerDate={viewerDate} />}
          </View>
        );
      })}
    </View>
  );
}

// Each finished upload refetches the list, and only its own tile has to render again.
const PhotoTile = memo(function PhotoTile({
  photo,
  viewerDate,
}: {
  photo: Photo;
  viewerDate?: LocalDate;
}): ReactElement {
  const navigation = useNavigation();
  const description = usePhotoDescription(photo);
  const { label, icon } = UPLOAD_STATES[photo.uploadState];
  const badgeColor = photo.uploadState === 'failed' ? OVERLAY_COLORS.warning : OVERLAY_COLORS.text;
  return (
    <Touchable
      aria-label={`${description}. ${label}`}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, date: viewerDate })}
    >
      <PhotoImage photo={photo} style={styles.image} />
      {photo.uploadState !== 'uploaded' && (
        <View style={styles.badge}>
          <Icon name={icon} size={17} style={{ color: badgeColor }} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: PHOTO_GAP },
  cell: { flex: 1 },
  image: { aspectRatio: 1, borderRadius: RADIUS.input },
  badge: {
    position: 'absolute',
    right: PHOTO_GAP,
    bottom: PHOTO_GAP,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: OVERLAY_COLORS.surface,
  },
});
