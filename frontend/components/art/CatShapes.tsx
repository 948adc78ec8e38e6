import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Eyes } from './Eyes';

import type { Mood } from '@/lib/models';

export function CatShapes({ mood }: { mood: Mood }): ReactElement {
  return (
    <>
      <Path
        d="M138 176c30 4 46-14 40-40-2-9-8-14-8-22"
        fill="none"
        stroke="#E8914A"
        strokeWidth="15"
        strokeLinecap="round"
      />
      <Path
        d="M100 96c-30 0-48 34-48 64 0 18 10 28 26 28h44c16 0 26-10 26-28 0-30-18-64-48-64z"
        fill="#F6A65C"
      />
      <Path
        d="M100 116c-15 0-22 18-22 36 0 16 8 28 22 28s22-12 22-28c0-18-7-36-22-36z"
        fill="#FFF3E2"
      />
      <Rect x="72" y="168" width="26" height="22" rx="11" fill="#FFFAF2" />
      <Rect x="102" y="168" width="26" height="22" rx="11" fill="#FFFAF2" />
      <Path
        d="M81 183v6M89 183v6M111 183v6M119 183v6"
        stroke="#EBCBA8"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M70 116c18 13 42 13 60 0"
        fill="none"
        stroke="#17506E"
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Circle cx="100" cy="134" r="7" fill="#FFD257" />
      <Path
        d="M48 62c-4-16-4-32 0-44 1-4 5-5 8-3 12 6 22 14 30 24zM152 62c4-16 4-32 0-44-1-4-5-5-8-3-12 6-22 14-30 24z"
        fill="#F6A65C"
      />
      <Path
        d="M57 48c-1-7-1-14 0-21 7 3 12 8 17 13zM143 48c1-7 1-14 0-21-7 3-12 8-17 13z"
        fill="#FBC9C0"
      />
      <Path
        d="M100 33c-36 0-58 21-58 48 0 26 25 40 58 40s58-14 58-40c0-27-22-48-58-48z"
        fill="#F9B26E"
      />
      <Path
        d="M100 36v15M87 38l2 10M113 38l-2 10"
        stroke="#E8914A"
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path
        d="M100 82c-14 0-26 10-26 21 0 12 12 18 26 18s26-6 26-18c0-11-12-21-26-21z"
        fill="#FFF3E2"
      />
      <Eyes mood={mood} offsetX={24} y={78} />
      <Ellipse cx="62" cy="94" rx="8" ry="5" fill="#F58F7C" opacity=".55" />
      <Ellipse cx="138" cy="94" rx="8" ry="5" fill="#F58F7C" opacity=".55" />
      <Path d="M95 90h10c2 0 2 2 1 3l-4 4c-1 1-3 1-4 0l-4-4c-1-1-1-3 1-3z" fill="#E5766B" />
      <Path
        d="M88 102c3 5 10 4 12-3 2 7 9 8 12 3"
        fill="none"
        stroke="#12303F"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M50 86l-19-3M51 96l-18 4M150 86l19-3M149 96l18 4"
        stroke="#C9773A"
        strokeWidth="2"
        strokeLinecap="round"
      />
    </>
  );
}
