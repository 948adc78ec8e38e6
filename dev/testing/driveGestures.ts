import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** gesture-handler does not export its `TouchEventType`. */
const TOUCHES_UP_EVENT_TYPE = 3;

/** Far above the track, in its coordinates: full throttle, and no steering on a slider. */
export const FAR_AHEAD = { x: 98, y: -10_000 };
export const FAR_RIGHT = { x: 10_000, y: 98 };

/** Waits for the photo to be saved. */
export async function pressShutter() {
  act(() => fireGestureHandler(getByGestureTestId('shutter')));
  await advanceTime();
}

/**
 * Puts a thumb on a control, and returns functions that continue the touch. It emits the native
 * events itself, because `fireGestureHandler` always ends the gesture at once.
 */
export async function holdControl(controlId, point = FAR_AHEAD) {
  const { handlerTag } = getByGestureTestId(controlId);
  let currentState: State = State.UNDETERMINED;

  async function emitEvent(eventName, event) {
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...point, ...event }));
    await advanceTime(0);
  }

  async function changeState(state) {
    await emitEvent('onGestureHandlerStateChange', { oldState: currentState, state });
    currentState = state;
  }

  await changeState(State.BEGAN);
  return {
    async moveTo(nextPoint) {
      if (currentState === State.BEGAN) await changeState(State.ACTIVE);
      await emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...nextPoint });
    },
    // A pan that has not moved fails on iOS when the thumb lifts.
    release: () => changeState(currentState === State.ACTIVE ? State.END : State.FAILED),
    liftWithoutFinalizing: () =>
      emitEvent('onGestureHandlerEvent', {
        state: currentState,
        eventType: TOUCHES_UP_EVENT_TYPE,
        numberOfTouches: 0,
      }),
    cancel: () => changeState(State.CANCELLED),
  };
}
