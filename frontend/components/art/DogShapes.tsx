import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Eyes } from './Eyes';

import type { Mood } from '@/lib/models';

export function DogShapes({ mood }: { mood: Mood }): ReactElement {
  return (
    <>
      <Path
        d="M140 170c20 0 32-12 32-32"
        fill="none"
        stroke="#8C5A3C"
        strokeWidth="15"
        strokeLinecap="round"
      />
      <Path
        d="M100 96c-30 0-48 34-48 64 0 18 10 28 26 28h44c16 0 26-10 26-28 0-30-18-64-48-64z"
        fill="#CE9462"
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
        stroke="#D9534F"
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Circle cx="100" cy="134" r="7" fill="#FFD257" />
      <Path
        d="M100 24c-32 0-51 22-51 52 0 29 21 45 51 45s51-16 51-45c0-30-19-52-51-52z"
        fill="#DBA573"
      />
      <Path
        d="M100 24c-7 0-8 10-8 24 0 22-20 32-20 52 0 14 13 21 28 21s28-7 28-21c0-20-20-30-20-52 0-14-1-24-8-24z"
        fill="#FFF3E2"
      />
      <Path
        d="M68 30C46 26 26 52 26 82c0 16 14 22 22 10 8-13 10-40 20-62zM132 30c22-4 42 22 42 52 0 16-14 22-22 10-8-13-10-40-20-62z"
        fill="#8C5A3C"
      />
      <Eyes mood={mood} offsetX={23} y={70} />
      <Path d="M93 102h14v7a7 7 0 0 1-14 0z" fill="#F08080" />
      <Path d="M100 81c-7 0-11 3-11 6 0 5 7 9 11 9s11-4 11-9c0-3-4-6-11-6z" fill="#12303F" />
      <Path
        d="M85 99c4 6 12 5 15-3 3 8 11 9 15 3"
        fill="none"
        stroke="#12303F"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
