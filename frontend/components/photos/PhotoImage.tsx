import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { usePhotoSource } from '@/hooks/usePhotos';
import type { Photo } from '@/lib/models';

interface Props {
  photo: Pick<Photo, 'id'>;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** A cropped thumbnail. It is decorative: the control around it carries the label. */
export function PhotoImage({ photo, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { status, uri } = usePhotoSource(photo.id, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {uri && (
        // A disk cache would keep a copy outside the gallery directory after account deletion.
        <Image
          source={uri}
          recyclingKey={photo.id}
          cachePolicy="memory"
          enforceEarlyResizing
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && status !== 'loading' && (
        <Icon
          name={status === 'unreachable' ? 'cloud-offline-outline' : 'image-outline'}
          size={26}
          color="textMuted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
