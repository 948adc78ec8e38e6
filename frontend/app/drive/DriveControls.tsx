import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ForwardButton } from './ForwardButton';
import { StickControl } from './StickControl';
import type { DriveControlProps } from './useDriveControl';

import { TRACK_THICKNESS } from '@/constants/drive';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSetting } from '@/hooks/useSetting';

// The regular sizes fit a 360 pt screen, and the compact sizes a 320 pt screen.
const REGULAR_SIZES = { height: 256, joystick: 196, steering: 192, button: 120 };
const COMPACT_SIZES = { height: 236, joystick: 176, steering: 168, button: 104 };

interface Props extends DriveControlProps {
  photoBar: ReactNode;
  shutter: ReactNode;
}

/** Puts the speed control under the left thumb, and the steering and the shutter under the right. */
export function DriveControls({ photoBar, shutter, ...controlProps }: Props): ReactElement {
  const [layout] = useSetting('controlLayout');
  const sizes = useIsCompact() ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View style={[styles.controls, { height: sizes.height }]}>
      {layout === 'joystick' && (
        <StickControl
          {...controlProps}
          controlId="joystick"
          width={sizes.joystick}
          height={sizes.joystick}
        />
      )}
      {layout === 'throttle' && (
        <StickControl
          {...controlProps}
          controlId="throttle"
          width={TRACK_THICKNESS}
          height={sizes.height}
        />
      )}
      {layout === 'button' && <ForwardButton {...controlProps} size={sizes.button} />}
      <View style={styles.rightColumn}>
        {photoBar}
        <View style={styles.shutter}>{shutter}</View>
        {layout !== 'joystick' && (
          <StickControl
            {...controlProps}
            controlId="steering"
            width={sizes.steering}
            height={TRACK_THICKNESS}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  rightColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  shutter: { flex: 1, justifyContent: 'center', marginRight: SPACING.xs },
});
