import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/PetAvatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Species } from '@/lib/models';
import type { PetPhoto } from '@/lib/petForm';
import { logError } from '@/services/logger';
import { pickPetPhoto, recoverPickedPetPhoto } from '@/services/pets/petPhotoPicker';

interface Props {
  species: Species;
  photo: PetPhoto;
  onChange: (photo: PetPhoto) => void;
}

export function PetPhotoField({ species, photo, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();
  const hasPhoto = photo.kind !== 'none';

  function acceptPhoto(pendingUri: Promise<string | null>): void {
    pendingUri.then(
      (uri) => uri && onChange({ kind: 'picked', uri }),
      (error: unknown) => {
        logError('Picking a pet photo', error);
        showSnackbar('That photo couldn’t be opened. Try another one.');
      },
    );
  }

  const recoverPhoto = useEffectEvent(() => acceptPhoto(recoverPickedPetPhoto()));
  useEffect(() => recoverPhoto(), []);

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add a photo'}
        onPress={() => acceptPhoto(pickPetPhoto())}
      >
        <PetAvatar
          pet={{ species, photoPath: photo.kind === 'stored' ? photo.path : null }}
          previewUri={photo.kind === 'picked' ? photo.uri : undefined}
          size={120}
        />
        <View
          style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]}
        >
          <Icon name="camera" size={18} color="onAccent" />
        </View>
      </Touchable>
      {hasPhoto && (
        <Button label="Remove photo" variant="text" onPress={() => onChange({ kind: 'none' })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
