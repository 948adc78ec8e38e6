import { App } from '@/app/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

const SETTLE_DURATION_MS = 50;

// Screen tests run on fake timers, so that a five-minute play takes no real time.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Advances the fake timers, and renders the updates that follow. */
export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `phone`, and waits for its first screen. */
export async function launchApp(phone) {
  render(<App adapters={phone.adapters} />);
  await screen.findAllByRole('heading');
  await advanceTime();
}

export async function restartApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl('tab', name);

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
