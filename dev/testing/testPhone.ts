import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { EMPTY_AUTH_RECORD } from '@/lib/auth';
import { applySignIn } from '@/lib/authTransitions';
import { createApiClient, sendRequest } from '@/services/api/client';
import { saveAuthRecord } from '@/services/auth/authStorage';
import { createDatabase } from '@/services/database/database';
import { createPetRepository } from '@/services/database/petRepository';
import { insertUser } from '@/services/database/userRepository';

import { createSqlJsConnection } from './sqlJsConnection';
import { buildPet } from './testDatabase';

import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createStandInBluetooth } from '@dev/robot/standInBluetooth';
import { createStandInApi } from '@dev/servers/standInApi';
import { createDeviceAdapters, createDeviceStore } from '@dev/standIns/device';
import { MemoryFiles } from '@dev/standIns/memoryFiles';

function createMemorySecureStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/** Returns the adapters of a fresh install, and the stand-ins behind them. Its state outlives a render. */
export async function createTestPhone({
  api = createStandInApi(),
  robot = createSimulatedRobot(),
} = {}) {
  const connection = await createSqlJsConnection();
  const device = createDeviceStore();
  const bluetooth = createStandInBluetooth([robot]);
  const files = new MemoryFiles();
  const adapters = {
    ...createDeviceAdapters(device, (request) => api.fetch(request)),
    apiUrl: 'http://127.0.0.1',
    authRedirectUri: 'pouncer://auth/callback',
    // A socket that connects only when a test calls its handlers.
    openWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    openDatabase: async () => connection,
    bluetooth,
    secureStorage: createMemorySecureStorage(),
    files,
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    pickDocument: jest.fn(async () => null),
    DatePicker: NativeDatePicker,
  };
  // For arranging rows before a launch and reading them after it. Its commits refetch no query.
  const database = await createDatabase(connection, () => {});
  return { adapters, api, robot, bluetooth, device, files, database };
}

/** Stores a token on `phone` as sign-in does, and returns the user's id. */
export async function signInPhone(phone, email = 'owner@example.com') {
  const body = { email, password: 'correct-password' };
  const { token, user } = await sendRequest(() =>
    createApiClient(phone.adapters).POST('/auth/login', { body }),
  );
  await saveAuthRecord(phone.adapters.secureStorage, applySignIn(EMPTY_AUTH_RECORD, user, token));
  await insertUser(phone.database, user.id);
  return user.id;
}

/** Returns a test phone with a signed-in user and their pets. */
export async function createSignedInPhone({ pets = [buildPet()], ...options } = {}) {
  const phone = await createTestPhone(options);
  const userId = await signInPhone(phone);
  for (const pet of pets) await createPetRepository(phone.database, userId).savePet(pet);
  return { ...phone, userId, pets };
}
