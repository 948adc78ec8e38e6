import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { CatShapes } from './CatShapes';
import { DogShapes } from './DogShapes';
import { RabbitShapes } from './RabbitShapes';

import type { Mood, Species } from '@/lib/models';

const BODY_VIEW_BOX = '0 0 200 200';

const DRAWINGS = {
  cat: { Shapes: CatShapes, faceViewBox: '26 2 148 148' },
  dog: { Shapes: DogShapes, faceViewBox: '20 0 160 160' },
  other: { Shapes: RabbitShapes, faceViewBox: '24 2 152 152' },
} satisfies Record<Species, unknown>;

interface Props {
  species: Species;
  size: number;
  mood?: Mood;
  crop?: 'body' | 'face';
}

export function PetArt({ species, size, mood = 'happy', crop = 'body' }: Props): ReactElement {
  const { Shapes, faceViewBox } = DRAWINGS[species];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={crop === 'face' ? faceViewBox : BODY_VIEW_BOX}>
        <Shapes mood={mood} />
      </Svg>
    </View>
  );
}
