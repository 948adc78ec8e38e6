import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForwardButton } from './ForwardButton';
import { StickControl } from './StickControl';
import type { DriveControlProps } from './useDriveControl';

import { TRACK_THICKNESS } from '@/constants/drive';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useSetting';

// The regular sizes fit a 360 pt screen, and the compact sizes a 320 pt screen.
const REGULAR_SIZES = { joystick: 200, throttle: 248, steering: 192, button: 120 };
const COMPACT_SIZES = { joystick: 176, throttle: 216, steering: 168, button: 104 };

/** Lays out the selected controls: speed under the left thumb, steering and `shutter` under the right. */
export function DriveControls({
  shutter,
  ...controlProps
}: DriveControlProps & { shutter: ReactNode }): ReactElement {
  const [layout] = useSetting('controlLayout');
  const sizes = useIsCompact() ? COMPACT_SIZES : REGULAR_SIZES;
  const hasSteering = layout !== 'joystick';

  return (
    <View style={[styles.row, { height: sizes.joystick }]}>
      {layout === 'joystick' && (
        <StickControl {...controlProps} controlId="joystick" width={sizes.joystick} height={sizes.joystick} />
      )}
      {layout === 'throttle' && (
        <StickControl {...controlProps} controlId="throttle" width={TRACK_THICKNESS} height={sizes.throttle} />
      )}
      {layout === 'button' && <ForwardButton {...controlProps} size={sizes.button} />}
      <View style={[styles.column, hasSteering && styles.columnWithSteering]}>
        {shutter}
        {hasSteering && (
          <StickControl {...controlProps} controlId="steering" width={sizes.steering} height={TRACK_THICKNESS} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  column: { alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
  columnWithSteering: { justifyContent: 'space-between' },
});
