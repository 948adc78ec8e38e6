import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Mood } from '@/lib/models';

const CENTER_X = 100;
const EYE_COLOR = '#12303F';

const EYE_SHAPES: Record<Mood, ReactElement> = {
  calm: (
    <Path
      d="M-8 0c4 7 12 7 16 0"
      fill="none"
      stroke={EYE_COLOR}
      strokeWidth="3.5"
      strokeLinecap="round"
    />
  ),
  happy: (
    <>
      <Ellipse rx="6.8" ry="8.3" fill={EYE_COLOR} />
      <Circle cx="2.5" cy="-3.5" r="2.5" fill="#fff" />
    </>
  ),
  excited: (
    <>
      <Ellipse rx="9.5" ry="10.5" fill={EYE_COLOR} />
      <Path d="M1.5-8l1.8 4.2 4.2 1.8-4.2 1.8-1.8 4.2-1.8-4.2-4.2-1.8 4.2-1.8z" fill="#fff" />
      <Circle cx="-3.5" cy="5" r="1.7" fill="#fff" />
    </>
  ),
};

interface Props {
  mood: Mood;
  /** Each eye's distance from the centre line, in view box units. */
  offsetX: number;
  y: number;
}

export function Eyes({ mood, offsetX, y }: Props): ReactElement {
  return (
    <>
      <G transform={`translate(${CENTER_X - offsetX} ${y})`}>{EYE_SHAPES[mood]}</G>
      <G transform={`translate(${CENTER_X + offsetX} ${y})`}>{EYE_SHAPES[mood]}</G>
    </>
  );
}
