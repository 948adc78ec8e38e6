import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton } from './renderApp';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export async function updateRobot(phone, conditions) {
  await act(async () => phone.robot.update(conditions));
  await advanceTime();
}

export async function updateBluetooth(phone, conditions) {
  await act(async () => phone.bluetooth.update(conditions));
  await advanceTime();
}

/** Advances in steps, because React renders only when an `act` scope ends. */
export async function advanceTimeInSteps(durationMs, stepMs = 10 * SECOND_MS) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await advanceTime(Math.min(stepMs, remainingMs));
  }
}

export async function selectDuration(plannedMin) {
  if (Platform.OS === 'ios') await pressButton('Duration');
  const picker = screen.UNSAFE_getByType(Picker);
  const index = picker.props.children.findIndex((item) => item.props.value === plannedMin);
  fireEvent(picker, 'valueChange', plannedMin, index);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Starts on Home and ends on the countdown. */
export async function startPlay(plannedMin = 20) {
  await pressButton('Play mode');
  await selectDuration(plannedMin);
  await pressButton('Start playing');
}

/** Returns every play session on the phone, with its diary entry's columns. */
export function listPlaySessions(phone) {
  return phone.database.read((sql) =>
    sql.getAllAsync(
      `SELECT pet_id AS petId, intensity, planned_min AS plannedMin, state, interactions,
              active_sec AS activeSec, mood, owner_note AS ownerNote
       FROM play_sessions LEFT JOIN diary_entries ON play_session_id = play_sessions.id`,
      [],
    ),
  );
}
