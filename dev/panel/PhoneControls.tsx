import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelChoice, PanelSection, PanelSwitch, PanelText } from './controls';

import type { StandInBluetooth } from '@dev/robot/standInBluetooth';
import type { DeviceStore } from '@dev/standIns/device';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'] as const;

export function BluetoothControls({ bluetooth }: { bluetooth: StandInBluetooth }): ReactElement {
  const conditions = useSyncExternalStore(bluetooth.subscribe, bluetooth.getSnapshot);
  return (
    <PanelSection title="Bluetooth">
      <PanelChoice
        label="State"
        options={['poweredOn', 'poweredOff', 'unsupported'] as const}
        value={conditions.state}
        onChange={(state) => bluetooth.update({ state })}
      />
      <PanelChoice
        label="Permission"
        options={PERMISSION_STATUSES}
        value={conditions.permission}
        onChange={(permission) => bluetooth.update({ permission })}
      />
      <PanelChoice
        label="Permission kind (location is Android 11)"
        options={['bluetooth', 'location'] as const}
        value={conditions.permissionKind}
        onChange={(permissionKind) => bluetooth.update({ permissionKind })}
      />
      <PanelSwitch
        label="Location services"
        value={conditions.isLocationServicesOn}
        onChange={(isLocationServicesOn) => bluetooth.update({ isLocationServicesOn })}
      />
    </PanelSection>
  );
}

export function DeviceControls({ device }: { device: DeviceStore }): ReactElement {
  const state = useStore(device);
  return (
    <PanelSection title="Phone">
      <PanelSwitch
        label="Online"
        value={state.isOnline}
        onChange={(isOnline) => device.setState({ isOnline })}
      />
      <PanelChoice
        label="Camera permission"
        options={PERMISSION_STATUSES}
        value={state.cameraPermission}
        onChange={(cameraPermission) => device.setState({ cameraPermission })}
      />
      <PanelChoice
        label="Photo library permission"
        options={PERMISSION_STATUSES}
        value={state.photoLibraryPermission}
        onChange={(photoLibraryPermission) => device.setState({ photoLibraryPermission })}
      />
      <PanelText>
        {`Haptics: ${state.hapticCount}\nSystem settings opened: ${state.systemSettingsOpenCount}\nPhotos in the library: ${state.photoLibraryPaths.length}`}
      </PanelText>
    </PanelSection>
  );
}
