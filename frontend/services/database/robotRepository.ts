import { randomUUID } from 'expo-crypto';

import type { Database } from './database';

import type { Robot } from '@/lib/models';
import type { RobotObservation } from '@/lib/robot';
import type { SqlConnection } from '@/services/adapters/types';

export interface RobotRepository {
  findPairedRobot(): Promise<Robot | null>;
  isPairedByOtherUser(serialNumber: string): Promise<boolean>;
  /**
   * Pairs the robot with this user, and unpairs it from any other. A robot that the user has
   * paired before keeps its record and nickname.
   */
  pairRobot(observation: RobotObservation, defaultNickname: string): Promise<Robot>;
  unpairRobot(): Promise<void>;
  renameRobot(robotId: string, nickname: string): Promise<void>;
  /** Invalidates no query. */
  saveObservation(robotId: string, observation: RobotObservation): Promise<void>;
}

export function createRobotRepository(database: Database, userId: string): RobotRepository {
  return {
    findPairedRobot: () => database.read((sql) => selectPairedRobot(sql, userId)),
    async isPairedByOtherUser(serialNumber) {
      const row = await database.read((sql) =>
        sql.getFirstAsync(
          'SELECT 1 FROM robots WHERE serial_number = ? AND is_paired AND user_id <> ?',
          [serialNumber, userId],
        ),
      );
      return row !== null;
    },
    pairRobot: (observation, defaultNickname) =>
      database.write(['robots'], (sql) =>
        upsertPairedRobot(sql, userId, observation, defaultNickname),
      ),
    async unpairRobot() {
      await database.write(['robots'], (sql) =>
        sql.runAsync('UPDATE robots SET is_paired = 0 WHERE user_id = ?', [userId]),
      );
    },
    async renameRobot(robotId, nickname) {
      await database.write(['robots'], (sql) =>
        sql.runAsync('UPDATE robots SET nickname = ? WHERE id = ?', [nickname, robotId]),
      );
    },
    async saveObservation(robotId, { deviceId, firmware, lastBatteryPct, lastSeenAt }) {
      await database.write([], (sql) =>
        sql.runAsync(
          `UPDATE robots SET device_id = ?, firmware = ?, last_battery_pct = ?, last_seen_at = ?
           WHERE id = ?`,
          [deviceId, firmware, lastBatteryPct, lastSeenAt, robotId],
        ),
      );
    },
  };
}

async function selectPairedRobot(sql: SqlConnection, userId: string): Promise<Robot | null> {
  const row = await sql.getFirstAsync<Omit<Robot, 'isPaired'>>(
    `SELECT id, serial_number AS serialNumber, device_id AS deviceId, nickname, firmware,
            last_battery_pct AS lastBatteryPct, last_seen_at AS lastSeenAt
     FROM robots WHERE user_id = ? AND is_paired`,
    [userId],
  );
  return row && { ...row, isPaired: true };
}

async function upsertPairedRobot(
  sql: SqlConnection,
  userId: string,
  { serialNumber, deviceId, firmware, lastBatteryPct, lastSeenAt }: RobotObservation,
  nickname: string,
): Promise<Robot> {
  await sql.runAsync('UPDATE robots SET is_paired = 0 WHERE user_id = ? OR serial_number = ?', [
    userId,
    serialNumber,
  ]);
  await sql.runAsync(
    `INSERT INTO robots (id, user_id, serial_number, device_id, nickname, firmware,
                         last_battery_pct, last_seen_at, is_paired)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (user_id, serial_number) DO UPDATE SET
       device_id = excluded.device_id, firmware = excluded.firmware, is_paired = 1,
       last_battery_pct = excluded.last_battery_pct, last_seen_at = excluded.last_seen_at`,
    [randomUUID(), userId, serialNumber, deviceId, nickname, firmware, lastBatteryPct, lastSeenAt],
  );
  const robot = await selectPairedRobot(sql, userId);
  if (!robot) throw new Error(`Robot ${serialNumber} is not paired after the upsert`);
  return robot;
}
