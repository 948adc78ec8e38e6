import type { LocalDate, Photo } from './models';

import { PHOTO_COLUMN_COUNT } from '@/constants/photos';

/** Whether photo requests can be sent, or the reason why they wait. */
export type ServerAccess = 'available' | 'offline' | 'tokenRejected';

export type PhotoVariant = 'thumbnail' | 'original';

/** `lost` is on neither the phone nor the server. `unreachable` may succeed later. */
export type PhotoFile = { status: 'stored'; path: string } | { status: 'unreachable' | 'lost' };

export interface UploadCounts {
  pendingCount: number;
  /** The pending photos that have failed before, and wait for a retry. */
  retryingCount: number;
  failedCount: number;
  /** The pending or failed photos that the server last refused for the account's storage limit. */
  overQuotaCount: number;
}

export interface PhotoRow {
  key: string;
  /** Set on the first row of a day. */
  headingDate: LocalDate | null;
  photos: Photo[];
}

/** Splits `photos` into grid rows, and starts a new row on each day. Keeps the order. */
export function groupPhotoRows(photos: Photo[]): PhotoRow[] {
  const rows: PhotoRow[] = [];
  for (const photo of photos) {
    const rowPhotos = rows.at(-1)?.photos ?? [];
    const isSameDay = rowPhotos[0]?.takenDate === photo.takenDate;
    if (isSameDay && rowPhotos.length < PHOTO_COLUMN_COUNT) rowPhotos.push(photo);
    else
      rows.push({
        key: photo.id,
        headingDate: isSameDay ? null : photo.takenDate,
        photos: [photo],
      });
  }
  return rows;
}
