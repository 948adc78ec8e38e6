import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const FACES = {
  awake: { eyes: 'M72 126c3-12 15-12 18 0M110 126c3-12 15-12 18 0', mouth: 'M95 135c3 4 7 4 10 0' },
  asleep: { eyes: 'M72 121c4 7 14 7 18 0M110 121c4 7 14 7 18 0', mouth: 'M97 137h6' },
  worried: { eyes: 'M73 124l15-7M127 124l-15-7', mouth: 'M93 138c4-5 10-5 14 0' },
};

interface Props {
  size: number;
  face?: keyof typeof FACES;
}

export function RobotArt({ size, face = 'awake' }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path
          d="M100 84c0-22 8-38 24-48"
          fill="none"
          stroke="#35607A"
          strokeWidth="4"
          strokeLinecap="round"
        />
        <Path d="M121 39c2-20 20-30 42-27-2 20-18 34-42 27z" fill="#FF8A70" />
        <Path d="M124 36l26-17" stroke="#FFD9CF" strokeWidth="2.5" strokeLinecap="round" />
        <Rect x="16" y="112" width="34" height="76" rx="17" fill="#35607A" />
        <Rect x="150" y="112" width="34" height="76" rx="17" fill="#35607A" />
        <Path
          d="M22 134h12M22 150h12M22 166h12M166 134h12M166 150h12M166 166h12"
          stroke="#6C93A9"
          strokeWidth="4"
          strokeLinecap="round"
        />
        <Rect x="36" y="78" width="128" height="100" rx="46" fill="#D9E8F0" />
        <Rect
          x="36"
          y="78"
          width="128"
          height="91"
          rx="44"
          fill="#FBFDFE"
          stroke="#D9E8F0"
          strokeWidth="2"
        />
        <Rect x="88" y="72" width="24" height="10" rx="5" fill="#FFD257" />
        <Rect x="53" y="99" width="94" height="50" rx="25" fill="#12303F" />
        <Path
          d={FACES[face].eyes}
          fill="none"
          stroke="#7FDBFF"
          strokeWidth="6"
          strokeLinecap="round"
        />
        <Path
          d={FACES[face].mouth}
          fill="none"
          stroke="#7FDBFF"
          strokeWidth="3"
          strokeLinecap="round"
        />
        {face === 'asleep' && (
          <Path
            d="M56 52h14l-14 16h14M26 22h20l-20 23h20"
            fill="none"
            stroke="#6C93A9"
            strokeWidth="5"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
