import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { Permission, PermissionStatus } from '@/services/adapters/types';
import { subscribeToForeground } from '@/services/foreground';
import { runInBackground } from '@/services/logger';
import type { DriveController } from '@/services/robot/drive/driveController';

interface CameraPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** Prompts for the camera and then the photo library, unless a control is held. */
  requestPermissions: () => void;
}

/** Prompts on mount, so that no later photo needs a prompt in the middle of a drive. */
export function useCameraPermission(controller: DriveController): CameraPermission {
  const { cameraPermission, photoLibrary } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestPermissions = useCallback(() => {
    async function promptIfIdle(permission: Permission): Promise<PermissionStatus> {
      const currentStatus = await permission.getStatus();
      const canPrompt = currentStatus === 'undetermined' && !controller.hasHeldControl();
      return canPrompt ? permission.request() : currentStatus;
    }

    runInBackground(
      'Requesting the photo permissions',
      promptIfIdle(cameraPermission).then(async (cameraStatus) => {
        setStatus(cameraStatus);
        if (cameraStatus === 'granted') await promptIfIdle(photoLibrary.permission);
      }),
    );
  }, [cameraPermission, photoLibrary, controller]);

  useEffect(requestPermissions, [requestPermissions]);

  // The user may return from the system settings with another status.
  useEffect(
    () =>
      subscribeToForeground((isForeground) => {
        if (!isForeground) return;
        runInBackground(
          'Reading the camera permission',
          cameraPermission.getStatus().then(setStatus),
        );
      }),
    [cameraPermission],
  );

  return { status, requestPermissions };
}
