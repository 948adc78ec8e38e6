import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Eyes } from './Eyes';

import type { Mood } from '@/lib/models';

export function RabbitShapes({ mood }: { mood: Mood }): ReactElement {
  return (
    <>
      <Circle cx="148" cy="170" r="14" fill="#FFFAF2" />
      <Path
        d="M100 108c-28 0-45 28-45 54 0 17 10 26 25 26h40c15 0 25-9 25-26 0-26-17-54-45-54z"
        fill="#B9B2C6"
      />
      <Ellipse cx="100" cy="156" rx="21" ry="26" fill="#FFF8F0" />
      <Rect x="70" y="170" width="28" height="20" rx="10" fill="#FFFAF2" />
      <Rect x="102" y="170" width="28" height="20" rx="10" fill="#FFFAF2" />
      <Ellipse cx="76" cy="40" rx="15" ry="36" transform="rotate(-10 76 40)" fill="#B9B2C6" />
      <Ellipse cx="124" cy="40" rx="15" ry="36" transform="rotate(10 124 40)" fill="#B9B2C6" />
      <Ellipse cx="76" cy="40" rx="7" ry="25" transform="rotate(-10 76 40)" fill="#FBC9C0" />
      <Ellipse cx="124" cy="40" rx="7" ry="25" transform="rotate(10 124 40)" fill="#FBC9C0" />
      <Path
        d="M100 54c-31 0-51 21-51 46 0 23 22 35 51 35s51-12 51-35c0-25-20-46-51-46z"
        fill="#CBC5D6"
      />
      <Ellipse cx="100" cy="117" rx="23" ry="17" fill="#FFF8F0" />
      <Eyes mood={mood} offsetX={22} y={95} />
      <Ellipse cx="66" cy="110" rx="8" ry="5" fill="#F58F7C" opacity=".5" />
      <Ellipse cx="134" cy="110" rx="8" ry="5" fill="#F58F7C" opacity=".5" />
      <Ellipse cx="100" cy="109" rx="5.5" ry="4" fill="#E5766B" />
      <Path
        d="M90 118c3 4 8 3 10-4 2 7 7 8 10 4"
        fill="none"
        stroke="#12303F"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
