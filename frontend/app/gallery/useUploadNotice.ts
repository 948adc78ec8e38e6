import type { NoticeProps } from '@/components/ui/Notice';
import { usePhotoState, useRetryUploads, useUploadCounts } from '@/hooks/usePhotos';
import { formatCount } from '@/lib/quantities';

/**
 * Returns the notice for photos that wait or have failed, or null. An upload in progress has only
 * its badge, so that the grid does not move after each shot.
 */
export function useUploadNotice(): NoticeProps | null {
  const counts = useUploadCounts();
  const serverAccess = usePhotoState((state) => state.serverAccess);
  const retryUploads = useRetryUploads();
  // The account banner explains a rejected token.
  if (!counts || serverAccess === 'tokenRejected') return null;

  const { pendingCount, retryingCount, failedCount, overQuotaCount } = counts;
  const retryAction = { label: 'Retry all', onPress: retryUploads };
  if (overQuotaCount > 0) {
    return {
      tone: 'warning',
      title: 'Your photo storage is full',
      text: `${formatCount(overQuotaCount, 'photo')} couldn’t be uploaded. Delete some older ones to make room.`,
      action: retryAction,
    };
  }
  if (failedCount > 0) {
    return {
      tone: 'warning',
      text: `${formatCount(failedCount, 'photo')} couldn’t be uploaded.`,
      action: retryAction,
    };
  }
  if (pendingCount > 0 && serverAccess === 'offline') {
    return {
      icon: 'cloud-offline-outline',
      text: `${formatCount(pendingCount, 'photo')} will upload when you’re online.`,
    };
  }
  if (retryingCount > 0) {
    return {
      icon: 'time-outline',
      text: `${formatCount(retryingCount, 'photo')} didn’t upload yet. We’ll try again soon.`,
      action: retryAction,
    };
  }
  return null;
}
