import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraSettingsPrompt } from './CameraSettingsPrompt';
import { DriveBackground } from './DriveBackground';
import { DriveControls } from './DriveControls';
import { DriveDialog, type DriveDialogName } from './DriveDialog';
import { DriveHeader } from './DriveHeader';
import { DriveStage, type CameraProblem } from './DriveStage';
import { LayoutToggle } from './LayoutToggle';
import { OverlayTheme } from './OverlayTheme';
import { PhotoBar } from './PhotoBar';
import { Shutter } from './Shutter';
import { useCamera } from './useCamera';
import { useCameraPermission } from './useCameraPermission';
import { useDeferredClose } from './useDeferredClose';
import { useDriveController } from './useDriveController';
import { useStatusMessage } from './useStatusMessage';

import { SPACING } from '@/constants/theme';
import { useRobotStore } from '@/hooks/useRobot';
import { getDriveLock } from '@/lib/driveLock';
import type { PermissionStatus } from '@/services/adapters/types';

export function DriveScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [dialogName, setDialogName] = useState<DriveDialogName | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const [message, showMessage] = useStatusMessage();

  const lock = useRobotStore(({ connection, telemetry }) => getDriveLock(connection, telemetry));
  const isLocked = lock !== null || dialogName !== null || !isFocused;
  const controller = useDriveController(isLocked);

  const permission = useCameraPermission(controller);
  const { previewProps, hasMountError, isCapturing, takePhoto } = useCamera(showMessage);
  useDeferredClose(isCapturing);
  const hasPreview =
    (isFocused || isCapturing) && permission.status === 'granted' && !hasMountError;

  function handleShutterPress(): void {
    if (permission.status === 'granted') takePhoto();
    else if (controller.hasHeldControl())
      showMessage('Let go of the controls to turn on the camera.', 'warning');
    else if (permission.status === 'denied') setIsPromptOpen(true);
    else permission.requestPermissions();
  }

  return (
    <>
      <OverlayTheme>
        {isFocused && <FocusedScreenEffects />}
        <DriveBackground isDimmed={lock !== null}>
          {hasPreview && <CameraView {...previewProps} style={StyleSheet.absoluteFill} />}
        </DriveBackground>
        <View style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <DriveHeader onEditSpeedLimit={() => setDialogName('speedLimit')} />
          <LayoutToggle />
          <DriveStage
            lock={lock}
            cameraProblem={getCameraProblem(permission.status, hasMountError)}
            message={message}
            prompt={
              isPromptOpen && permission.status === 'denied' ? (
                <CameraSettingsPrompt onClose={() => setIsPromptOpen(false)} />
              ) : null
            }
          />
          <DriveControls
            controller={controller}
            isLocked={isLocked}
            photoBar={<PhotoBar onChangePet={() => setDialogName('pet')} />}
            shutter={<Shutter onPress={handleShutterPress} />}
          />
        </View>
      </OverlayTheme>
      {dialogName && <DriveDialog name={dialogName} onClose={() => setDialogName(null)} />}
    </>
  );
}

/** Drive stays mounted under Gallery, where neither effect should last. */
function FocusedScreenEffects(): ReactElement {
  // Deactivation rejects if the activation failed, or if Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

function getCameraProblem(
  status: PermissionStatus | null,
  hasMountError: boolean,
): CameraProblem | null {
  if (status === 'denied' || status === 'undetermined') return 'off';
  return hasMountError ? 'unavailable' : null;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
