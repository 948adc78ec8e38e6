import { runInBackground } from '@/services/logger';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { BluetoothControls, DeviceControls } from './PhoneControls';
import { DriveFrames, RobotControls } from './RobotControls';
import { PanelButton, PanelSection } from './controls';

import type { DevTools } from '@dev/DevApp';

export function ControlPanel({ tools }: { tools: DevTools }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RobotControls robot={tools.robot} />
      <DriveFrames robot={tools.robot} />
      <PanelSection title="Sample data (add a pet first)">
        <PanelButton
          label="Load sample history"
          onPress={() => runInBackground('Loading the sample history', tools.loadSampleHistory())}
        />
        {Platform.OS === 'web' && (
          <PanelButton
            label="Load sample photos"
            onPress={() => runInBackground('Loading the sample photos', tools.loadSamplePhotos())}
          />
        )}
      </PanelSection>
      <BluetoothControls bluetooth={tools.bluetooth} />
      {Platform.OS === 'web' && <DeviceControls device={tools.device} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, gap: 20 },
});
