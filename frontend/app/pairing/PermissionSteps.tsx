import type { ReactElement } from 'react';

import { PairingStep } from './PairingStep';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';

const PERMISSIONS = {
  bluetooth: {
    name: 'Bluetooth',
    icon: 'bluetooth',
    reason: 'Pouncer uses Bluetooth to find your robot, start play and hear how it went.',
    settingsHint: 'In Settings, allow Bluetooth or Nearby devices for Pouncer, then come back.',
  },
  location: {
    name: 'Location',
    icon: 'location',
    reason:
      'This version of Android needs location access to find Bluetooth devices. Pouncer never reads where you are.',
    settingsHint: 'In Settings, open Permissions and allow Location, then come back.',
  },
} as const;

interface Props {
  permissionKind: keyof typeof PERMISSIONS;
}

/** Explains the permission before the system prompt. */
export function PermissionNeededStep({
  permissionKind,
  onContinue,
}: Props & { onContinue: () => void }): ReactElement {
  const { icon, reason } = PERMISSIONS[permissionKind];
  return (
    <PairingStep
      badge={{ icon, tone: 'accent' }}
      title="Let’s find your robot"
      message={reason}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Notice text="Switch your robot on and keep it close. Your phone asks for permission next." />
    </PairingStep>
  );
}

export function PermissionDeniedStep({ permissionKind }: Props): ReactElement {
  const { name, reason, settingsHint } = PERMISSIONS[permissionKind];
  const openSystemSettings = useOpenSystemSettings();
  return (
    <PairingStep
      face="worried"
      badge={{ icon: 'lock-closed', tone: 'warning' }}
      title={`${name} access is off`}
      message={reason}
      footer={<Button label="Open settings" icon="settings" onPress={openSystemSettings} />}
    >
      <Notice text={settingsHint} />
    </PairingStep>
  );
}
