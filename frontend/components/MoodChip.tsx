import type { ReactElement } from 'react';

import { Chip, type ChipProps } from './ui/Chip';

import { isProvisional, type DiaryEntryDetails } from '@/lib/diary';
import type { Mood } from '@/lib/models';

const MOOD_CHIPS: Record<Mood, ChipProps> = {
  calm: { label: 'Calm', icon: 'moon', tone: 'calm' },
  happy: { label: 'Happy', icon: 'happy', tone: 'success' },
  excited: { label: 'Excited', icon: 'flash', tone: 'warning' },
};

export function MoodChip({ mood }: { mood: Mood }): ReactElement {
  return <Chip {...MOOD_CHIPS[mood]} />;
}

/** An entry's mood, or "Cut short". A provisional entry is no failure, so its chip is neutral. */
export function EntryChip({ entry }: { entry: DiaryEntryDetails }): ReactElement {
  if (isProvisional(entry)) return <Chip label="Cut short" icon="time" tone="neutral" />;
  if (entry.interruptionReason) return <Chip label="Cut short" icon="cut" tone="danger" />;
  return <MoodChip mood={entry.mood} />;
}
