import type { CameraView, CameraViewProps } from 'expo-camera';
import { useCallback, useRef, useState, type Ref } from 'react';

import type { ShowStatusMessage } from './useStatusMessage';

import { useUserServices } from '@/contexts/ServicesContext';
import { useSelectedPet } from '@/hooks/usePets';
import { logError, runInBackground } from '@/services/logger';

const JPEG_QUALITY = 0.85;

interface Camera {
  previewProps: CameraViewProps & { ref: Ref<CameraView> };
  hasMountError: boolean;
  /** Unmounting the preview now would lose the photo. */
  isCapturing: boolean;
  /**
   * Captures and saves a photo, and reports the result. It is ignored during another capture, and
   * restarts the camera after a mount error.
   */
  takePhoto: () => void;
}

export function useCamera(showMessage: ShowStatusMessage): Camera {
  const { photos } = useUserServices();
  const [pet] = useSelectedPet();
  const [hasMountError, setHasMountError] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const cameraView = useRef<CameraView | null>(null);
  // A ref, because a second press can arrive before the next render.
  const captureState = useRef<'starting' | 'ready' | 'capturing'>('starting');

  const attachCameraView = useCallback((view: CameraView | null) => {
    cameraView.current = view;
    captureState.current = 'starting';
  }, []);

  function finishCapture(): void {
    if (captureState.current === 'capturing') captureState.current = 'ready';
    setIsCapturing(false);
  }

  async function capturePhoto(view: CameraView): Promise<void> {
    captureState.current = 'capturing';
    setIsCapturing(true);
    try {
      const { uri } = await view.takePictureAsync({ quality: JPEG_QUALITY }).finally(finishCapture);
      await savePhoto(uri);
    } catch (error) {
      logError('Capturing a photo', error);
      showMessage('Couldn’t take the photo. Try again.', 'warning');
    }
  }

  async function savePhoto(sourceUri: string): Promise<void> {
    try {
      await photos.savePhoto({ sourceUri, petId: pet?.id ?? null });
      showMessage('Photo saved', 'success');
    } catch (error) {
      logError('Saving a photo', error);
      showMessage('Couldn’t save the photo. Check your phone’s free space.', 'warning');
    }
  }

  function takePhoto(): void {
    if (hasMountError) {
      setHasMountError(false);
      showMessage('Restarting the camera…', 'warning');
    } else if (!cameraView.current || captureState.current === 'starting') {
      // On Android, a capture before `onCameraReady` never settles.
      showMessage('The camera is starting. Try again in a moment.', 'warning');
    } else if (captureState.current === 'ready') {
      runInBackground('Taking a photo', capturePhoto(cameraView.current));
    }
  }

  return {
    previewProps: {
      ref: attachCameraView,
      onCameraReady() {
        captureState.current = 'ready';
      },
      onMountError({ message }) {
        logError('Starting the camera', message);
        setHasMountError(true);
      },
    },
    hasMountError,
    isCapturing,
    takePhoto,
  };
}
