import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAuthStatus } from '@/hooks/useAuth';
import { usePhotoSource, usePhotoState, useRetryUploads } from '@/hooks/usePhotos';
import type { Photo } from '@/lib/models';

/** Explains why the full-size photo is not on the phone or on the server, if that is so. */
export function OriginalNotice({ photo }: { photo: Photo }): ReactElement | null {
  const { status, retry } = usePhotoSource(photo.id, 'original');
  const retryUploads = useRetryUploads();

  switch (status) {
    case 'loading':
      if (photo.localPath) return null;
      return <Notice icon="cloud-download-outline" text="Downloading the full-size photo…" />;
    case 'unreachable':
      return <UnreachableNotice onRetry={retry} />;
    case 'error':
      return (
        <Notice
          tone="warning"
          text="The full-size photo couldn’t be saved. Free up some space on your phone."
          action={{ label: 'Try again', onPress: retry }}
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

function UnreachableNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const authStatus = useAuthStatus();
  const isOffline = usePhotoState((state) => state.serverAccess === 'offline');
  const icon = 'cloud-offline-outline';

  if (authStatus === 'accountDeleted') {
    return <Notice icon={icon} text="The full-size photo was deleted with the account." />;
  }
  if (authStatus === 'tokenRejected') {
    return (
      <Notice
        icon={icon}
        text="Your sign-in has expired, so the full-size photo can’t download."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignInAgain') }}
      />
    );
  }
  if (isOffline) {
    return <Notice icon={icon} text="The full-size photo will download when you’re online." />;
  }
  return (
    <Notice
      icon={icon}
      text="The full-size photo didn’t download."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
