import { useCallback, useState } from 'react';

import type { Photo } from '@/lib/models';

interface Position {
  /** Null after a move by the user, until the next render reads it from `index`. */
  photoId: string | null | undefined;
  index: number;
  /** Changes when the index changes without a swipe, so that the pager mounts at the new index. */
  pagerKey: number;
}

interface ViewerPosition extends Omit<Position, 'photoId'> {
  /** Records a swipe. */
  trackIndex(index: number): void;
  jumpToIndex(index: number): void;
}

/** Stays on the same photo when `photos` changes. After its deletion, moves to its neighbour. */
export function useViewerPosition(photos: Photo[], initialPhotoId: string): ViewerPosition {
  const [position, setPosition] = useState<Position>(() =>
    locatePhoto(photos, { photoId: initialPhotoId, index: 0, pagerKey: 0 }),
  );
  if (photos[position.index]?.id !== position.photoId) setPosition(locatePhoto(photos, position));

  // The pager keeps its first callback, so this one must not close over `photos`.
  const trackIndex = useCallback(
    (index: number) => setPosition((previous) => ({ ...previous, index, photoId: null })),
    [],
  );

  return {
    index: position.index,
    pagerKey: position.pagerKey,
    trackIndex,
    jumpToIndex: (index) => setPosition({ index, photoId: null, pagerKey: position.pagerKey + 1 }),
  };
}

function locatePhoto(photos: Photo[], { photoId, index, pagerKey }: Position): Position {
  const foundIndex = photos.findIndex(({ id }) => id === photoId);
  const nextIndex = foundIndex >= 0 ? foundIndex : Math.min(index, photos.length - 1);
  return {
    photoId: photos[nextIndex]?.id,
    index: nextIndex,
    pagerKey: photoId === null && nextIndex === index ? pagerKey : pagerKey + 1,
  };
}
