import { usePet } from '@/hooks/usePets';
import { formatShortDate, formatTime } from '@/lib/dates';
import type { Photo } from '@/lib/models';

/** Returns "Photo of Mochi, 4 Mar 2026, 8:45 AM", for screen readers. */
export function usePhotoDescription({ petId, takenDate, takenAt }: Photo): string {
  const pet = usePet(petId);
  const subject = pet ? `Photo of ${pet.name}` : 'Photo';
  return `${subject}, ${formatShortDate(takenDate)}, ${formatTime(takenAt)}`;
}
