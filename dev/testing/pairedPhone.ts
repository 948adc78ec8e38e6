import { createRobotRepository } from '@/services/database/robotRepository';

import { createSignedInPhone } from './testPhone';

/** Stores the phone's simulated robot as paired with `userId`, and returns its record. */
export function storePairedRobot(phone, userId) {
  const { serialNumber, deviceId, firmware, batteryPct } = phone.robot.getSnapshot();
  return createRobotRepository(phone.database, userId).pairRobot(
    { serialNumber, deviceId, firmware, lastBatteryPct: batteryPct, lastSeenAt: Date.now() },
    'Zippy',
  );
}

/** Returns a signed-in phone that is paired with "Zippy". It connects when the app launches. */
export async function createPairedPhone(options = {}) {
  const phone = await createSignedInPhone(options);
  return { ...phone, robotRecord: await storePairedRobot(phone, phone.userId) };
}
