import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetArt } from './art/PetArt';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Mood, Pet } from '@/lib/models';

const HERO_ART_SCALE = 0.86;

interface Props {
  pet: Pick<Pet, 'species' | 'photoPath'>;
  size: number;
  mood?: Mood;
  /** Draws the whole animal on a disc for the header colour, in place of its face. */
  isHero?: boolean;
  /** Shown in place of `pet.photoPath`, for a photo that is not stored yet. */
  previewUri?: string;
}

/** The pet's photo in a circle, over its species' drawing, which shows while there is no photo. */
export function PetAvatar({ pet, size, mood, isHero, previewUri }: Props): ReactElement {
  const { colors } = useTheme();
  const { files } = useAdapters();
  const photoUri = previewUri ?? (pet.photoPath && files.getDisplayUri(pet.photoPath));
  const backgroundColor = isHero ? colors.headerDisc : colors.accentSurface;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <PetArt
        species={pet.species}
        mood={mood}
        size={isHero ? size * HERO_ART_SCALE : size}
        crop={isHero ? 'body' : 'face'}
      />
      {photoUri && (
        <Image
          source={photoUri}
          recyclingKey={photoUri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
