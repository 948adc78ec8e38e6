import { Image, type ImageProps } from 'expo-image';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { usePhotoDescription } from '@/components/photos/usePhotoDescription';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/usePhotos';
import type { Photo } from '@/lib/models';

const DISMISS_DISTANCE = 160;
const MAX_SCALE = 5;
/** The current photo and one on each side are mounted, and so downloaded. */
const MOUNTED_PHOTO_COUNT = 3;
const DEFAULT_ASPECT_RATIO = 3 / 4;

// Zoom needs the full resolution, but Android crashes when it draws a bitmap above 100 MB (26
// megapixels). With `fill`, expo-image on Android downscales only to that limit.
const FULL_RESOLUTION_PROPS: ImageProps =
  Platform.OS === 'android'
    ? { contentFit: 'fill' }
    : { contentFit: 'contain', allowDownscaling: false };

interface Size {
  width: number;
  height: number;
}

interface Props {
  photos: Photo[];
  /** Positions the pager only when it mounts. */
  currentIndex: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  /** Called on each frame while the photo is dragged far up or down. */
  onDismiss: () => void;
}

/** Swipes between photos, and zooms on a pinch or a double tap. */
export function PhotoPager({
  photos,
  currentIndex,
  onDismiss,
  ...galleryProps
}: Props): ReactElement {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();

  const handleVerticalPull = useCallback(
    ({ translateY }: VerticalPullOptions) => {
      'worklet';
      // The release is not awaited: with Reduce Motion, the library never reports it.
      if (Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    },
    [onDismiss],
  );

  return (
    <View style={styles.pager} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo, index) => (
          <View aria-hidden={index !== currentIndex}>
            <PhotoPage photo={photo} pagerSize={measuredSize ?? windowSize} />
          </View>
        )}
        initialIndex={currentIndex}
        gap={SPACING.lg}
        maxScale={MAX_SCALE}
        windowSize={MOUNTED_PHOTO_COUNT}
        tapOnEdgeToItem={false}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}

/** Shows the thumbnail until the original is on the phone. */
function PhotoPage({ photo, pagerSize }: { photo: Photo; pagerSize: Size }): ReactElement {
  const description = usePhotoDescription(photo);
  const original = usePhotoSource(photo.id, 'original');
  const thumbnail = usePhotoSource(photo.id, 'thumbnail');
  // The view has the picture's proportions, so that panning stops at the picture's edges.
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, pagerSize);

  const uri = original.uri ?? thumbnail.uri;
  if (!uri) {
    return (
      <View style={[styles.placeholder, size]}>
        {original.status === 'loading' ? (
          <LoadingState />
        ) : (
          <Icon name="image-outline" size={72} color="inputBorder" />
        )}
      </View>
    );
  }
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={description}
      {...FULL_RESOLUTION_PROPS}
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={size}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
