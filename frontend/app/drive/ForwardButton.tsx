import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { overlayStyles } from './overlayStyles';
import { useDriveControl, type DriveControlProps } from './useDriveControl';
import { useScreenReaderDriving } from './useScreenReaderDriving';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { DIRECTION_INPUTS } from '@/lib/driveMixing';

const LABEL = 'Hold to go';

export function ForwardButton({
  size,
  ...props
}: DriveControlProps & { size: number }): ReactElement {
  const { accent, accentText } = useTheme().colors;
  const dimensions = { width: size, height: size };
  const { gesture, isPressed } = useDriveControl({
    ...props,
    ...dimensions,
    controlId: 'forwardButton',
    fixedInput: DIRECTION_INPUTS.forward,
  });
  const screenReaderProps = useScreenReaderDriving(props, 'forward');
  const faceStyle = useAnimatedStyle(() => ({
    backgroundColor: isPressed.get() ? accentText : accent,
    transform: [{ scale: isPressed.get() ? 0.94 : 1 }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...screenReaderProps}
        aria-label={LABEL}
        style={props.isLocked && overlayStyles.locked}
      >
        <Animated.View style={[overlayStyles.knob, dimensions, faceStyle]}>
          <Icon name="arrow-up" size={40} color="onAccent" />
          <Text variant="labelStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {LABEL}
          </Text>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
