import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { usePhotoSource, usePhotoState, useRetryUploads } from '@/hooks/usePhotos';
import type { Photo } from '@/lib/models';

const UNREACHABLE_TEXTS = {
  available: 'The full-size photo didn’t download.',
  offline: 'The full-size photo will download when you’re online.',
  tokenRejected: 'The full-size photo can’t download while this phone is signed out.',
};

/** Explains why the full-size photo is not on the phone or on the server, if that is so. */
export function OriginalNotice({ photo }: { photo: Photo }): ReactElement | null {
  const { status, retry } = usePhotoSource(photo.id, 'original');
  const serverAccess = usePhotoState((state) => state.serverAccess);
  const retryUploads = useRetryUploads();
  const retryAction = { label: 'Try again', onPress: retry };

  switch (status) {
    case 'loading':
      if (photo.localPath) return null;
      return <Notice icon="cloud-download-outline" text="Downloading the full-size photo…" />;
    case 'unreachable':
      return (
        <Notice
          icon="cloud-offline-outline"
          text={UNREACHABLE_TEXTS[serverAccess]}
          action={serverAccess === 'available' ? retryAction : undefined}
        />
      );
    case 'error':
      return (
        <Notice
          tone="warning"
          text="The full-size photo couldn’t be saved. Free up some space on your phone."
          action={retryAction}
        />
      );
    case 'lost':
      return (
        <Notice
          tone="warning"
          text="This photo’s file isn’t on this phone or in your account. You can delete it."
        />
      );
    case 'stored':
      if (photo.uploadState !== 'failed') return null;
      return (
        <Notice
          tone="warning"
          text="This photo is only on this phone."
          action={{ label: 'Retry upload', onPress: retryUploads }}
        />
      );
  }
}
