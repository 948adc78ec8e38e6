import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptic } from '@/hooks/useHaptic';
import { getDragInput, getDragOrigin, type Point, type TrackSize } from '@/lib/driveGeometry';
import type { DriveInput } from '@/lib/driveMixing';
import type { ControlId, DriveController } from '@/services/robot/drive/driveController';

const RETURN_SPRING = { duration: 250, dampingRatio: 0.6 };

export interface DriveControlProps {
  controller: DriveController;
  isLocked: boolean;
}

interface Options extends DriveControlProps, TrackSize {
  controlId: ControlId;
  /** Replaces the drag's input, for a control that has no knob. */
  fixedInput?: DriveInput;
}

interface DriveControl {
  gesture: PanGesture;
  throttle: SharedValue<number>;
  steering: SharedValue<number>;
  isPressed: SharedValue<boolean>;
}

/** Tracks a thumb on the UI thread, and passes its input to the controller with no render. */
export function useDriveControl(options: Options): DriveControl {
  const { controller, controlId, isLocked, width, height, fixedInput } = options;
  const triggerHaptic = useHaptic();
  const throttle = useSharedValue(0);
  const steering = useSharedValue(0);
  const isPressed = useSharedValue(false);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });

  const gesture = useMemo(() => {
    // A worklet cannot capture a class instance, so it schedules these functions instead.
    const moveControl = (input: DriveInput): void => controller.moveControl(controlId, input);
    const releaseControl = (): void => controller.releaseControl(controlId);
    const pressControl = (input: DriveInput): void => {
      controller.pressControl(controlId, input);
      triggerHaptic();
    };

    const moveKnob = (touch: Point): DriveInput => {
      'worklet';
      const input = fixedInput ?? getDragInput(touch, origin.get(), { width, height });
      throttle.set(input.throttle);
      steering.set(input.steering);
      return input;
    };
    const releaseKnob = (): void => {
      'worklet';
      isPressed.set(false);
      throttle.set(withSpring(0, RETURN_SPRING));
      steering.set(withSpring(0, RETURN_SPRING));
      scheduleOnRN(releaseControl);
    };

    return (
      Gesture.Pan()
        .withTestId(controlId)
        .enabled(!isLocked)
        .minDistance(0)
        // iOS activates a pan only when the thumb moves, so `onStart` would miss a still hold.
        .onBegin((event) => {
          'worklet';
          isPressed.set(true);
          origin.set(getDragOrigin(event, { width, height }));
          scheduleOnRN(pressControl, moveKnob(event));
        })
        .onUpdate((event) => {
          'worklet';
          if (isPressed.get()) scheduleOnRN(moveControl, moveKnob(event));
        })
        // iOS finalizes a still hold only when UIKit resets the recognizer, which can be later.
        .onTouchesUp((event) => {
          'worklet';
          if (event.numberOfTouches === 0) releaseKnob();
        })
        .onFinalize(releaseKnob)
    );
  }, [
    controller,
    controlId,
    isLocked,
    width,
    height,
    fixedInput,
    triggerHaptic,
    throttle,
    steering,
    isPressed,
    origin,
  ]);

  return { gesture, throttle, steering, isPressed };
}
