import { createPairedPhone } from './pairedPhone';
import { advanceTime, launchApp, pressButton } from './renderApp';

const CONNECTION_DURATION_MS = 1_000;

/** Launches the app on `phone`, by default a newly paired one, and opens Drive. */
export async function openDrive(phone?) {
  const pairedPhone = phone ?? (await createPairedPhone());
  await launchApp(pairedPhone);
  await advanceTime(CONNECTION_DURATION_MS);
  await pressButton('Drive');
  return pairedPhone;
}

/** Returns the frames that the robot has received, as `left/right`, without repeats in a row. */
export function getSpeedChanges(phone) {
  return phone.robot
    .getDriveFrames()
    .map(({ left, right }) => `${left}/${right}`)
    .filter((speeds, index, allSpeeds) => speeds !== allSpeeds[index - 1]);
}
