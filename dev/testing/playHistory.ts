import { createDiaryRepository } from '@/services/database/diaryRepository';
import { createPetRepository } from '@/services/database/petRepository';
import { createStatsRepository } from '@/services/database/statsRepository';

import { buildPet, createTestDatabase, USER_ID } from './testDatabase';

import { insertFinishedPlay, replaceSampleRobot } from '@dev/sampleHistory';

/**
 * Returns `addPlay(startTime, fields)`, which stores a play session with its entry and resolves to
 * the entry's id. `startTime` is an ISO time, local unless it has an offset. The play belongs to
 * the first pet and an unpaired robot, unless `fields` says otherwise.
 */
export async function createPlayRecorder({ database, userId, pets }) {
  const robotId = await database.write([], (sql) => replaceSampleRobot(sql, userId));
  return (startTime, fields = {}) =>
    database.write([], (sql) =>
      insertFinishedPlay(sql, userId, {
        petId: pets[0].id,
        robotId,
        startedAt: new Date(startTime).getTime(),
        ...fields,
      }),
    );
}

/** Returns a test database with two pets, its history repositories and `addPlay`. */
export async function createTestHistory() {
  const database = await createTestDatabase();
  const pets = [buildPet(), buildPet({ name: 'Biscuit' })];
  for (const pet of pets) await createPetRepository(database, USER_ID).savePet(pet);
  return {
    database,
    pet: pets[0],
    otherPet: pets[1],
    diary: createDiaryRepository(database, USER_ID),
    stats: createStatsRepository(database, USER_ID),
    addPlay: await createPlayRecorder({ database, userId: USER_ID, pets }),
  };
}
