import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useMemo, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeletePhotoDialog } from './DeletePhotoDialog';
import { PhotoPager } from './PhotoPager';
import { PhotoPetDialog } from './PhotoPetDialog';
import { ViewerControls } from './ViewerControls';
import { useViewerPosition } from './useViewerPosition';

import { createColors, OVERLAY_COLORS } from '@/constants/colors';
import { ThemeContext, type Theme } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import type { Photo } from '@/lib/models';

/** The next page loads when fewer photos than this are left to swipe to. */
const END_THRESHOLD_COUNT = 5;

interface Props {
  /** Must not be empty. */
  photos: Photo[];
  initialPhotoId: string;
  onEndReached?: () => void;
}

/** The full-size view. It is dark in both themes, and its dialogs follow the app's theme. */
export function PhotoViewer({ photos, initialPhotoId, onEndReached }: Props): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const darkTheme = useDarkTheme();
  const { index, pagerKey, trackIndex, jumpToIndex } = useViewerPosition(photos, initialPhotoId);
  const [areControlsVisible, toggleControls] = useReducer((isVisible) => !isVisible, true);
  const [dialog, setDialog] = useState<{ kind: 'pet' | 'delete'; photoId: string } | null>(null);

  const remainingCount = photos.length - 1 - index;
  useEffect(() => {
    if (remainingCount < END_THRESHOLD_COUNT) onEndReached?.();
  }, [remainingCount, onEndReached]);

  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  const photo = photos[index];
  if (!photo) return null;
  // A dialog closes if its photo is deleted, so that it never acts on the next photo.
  const dialogKind = dialog?.photoId === photo.id ? dialog.kind : null;
  const closeDialog = (): void => setDialog(null);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ThemeContext value={darkTheme}>
        <PhotoPager
          key={pagerKey}
          photos={photos}
          currentIndex={index}
          onIndexChange={trackIndex}
          onTap={toggleControls}
          onDismiss={closeViewer}
        />
        {areControlsVisible && (
          <ViewerControls
            photo={photo}
            onPrevious={index > 0 ? () => jumpToIndex(index - 1) : undefined}
            onNext={remainingCount > 0 ? () => jumpToIndex(index + 1) : undefined}
            onChangePet={() => setDialog({ kind: 'pet', photoId: photo.id })}
            onDelete={() => setDialog({ kind: 'delete', photoId: photo.id })}
          />
        )}
      </ThemeContext>
      {dialogKind === 'pet' && <PhotoPetDialog photo={photo} onClose={closeDialog} />}
      {dialogKind === 'delete' && <DeletePhotoDialog photoId={photo.id} onClose={closeDialog} />}
    </View>
  );
}

function useDarkTheme(): Theme {
  const [accent] = useSetting('accent');
  return useMemo(() => ({ scheme: 'dark', colors: createColors('dark', accent) }), [accent]);
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
});
