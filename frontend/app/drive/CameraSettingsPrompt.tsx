import type { ReactElement } from 'react';

import { StageCard } from './StageCard';

import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';

export function CameraSettingsPrompt({ onClose }: { onClose: () => void }): ReactElement {
  const openSystemSettings = useOpenSystemSettings();

  function openSettings(): void {
    onClose();
    openSystemSettings();
  }

  return (
    <StageCard
      title="Turn on the camera"
      text="To take photos, allow the camera for Pouncer in your phone’s settings."
      actions={[
        { label: 'Not now', variant: 'text', onPress: onClose },
        { label: 'Open settings', onPress: openSettings },
      ]}
    />
  );
}
