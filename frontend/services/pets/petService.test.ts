import { MemoryFiles } from '@dev/standIns/memoryFiles';
import { createTestDatabase, OTHER_USER_ID, USER_ID } from '@dev/testing/testDatabase';

import { createPetService } from './petService';

import { petFormSchema, toPetFormInput } from '@/lib/petForm';
import { createPetRepository } from '@/services/database/petRepository';

const PICKED_PHOTO = { kind: 'picked', uri: 'file:///cache/picked.jpg' };

const buildDetails = (photo) => petFormSchema.parse({ ...toPetFormInput(), name: 'Mochi', photo });

let database;
let files;
let repository;
let service;
let pet;

const listPaths = () => [...files.contents.keys()];

beforeEach(async () => {
  database = await createTestDatabase();
  files = new MemoryFiles();
  repository = createPetRepository(database, USER_ID);
  service = createPetService({
    userId: USER_ID,
    repository,
    files,
    resizePhoto: async (uri) => uri,
  });
  pet = await service.savePet(buildDetails(PICKED_PHOTO));
});

it('stores a picked photo at the pet’s path', () => {
  expect(listPaths()).toEqual([pet.photoPath]);
});

it('keeps an unchanged photo', async () => {
  await service.savePet(buildDetails({ kind: 'stored', path: pet.photoPath }), pet);

  expect(listPaths()).toEqual([pet.photoPath]);
});

it('deletes a replaced photo', async () => {
  const updatedPet = await service.savePet(buildDetails(PICKED_PHOTO), pet);

  expect(listPaths()).toEqual([updatedPet.photoPath]);
});

it('keeps only the previous photo when the save fails', async () => {
  jest.spyOn(repository, 'savePet').mockRejectedValue(new Error('disk full'));

  await expect(service.savePet(buildDetails(PICKED_PHOTO), pet)).rejects.toThrow('disk full');

  expect(listPaths()).toEqual([pet.photoPath]);
});

it('deletes the photo with the pet', async () => {
  await service.deletePet(pet);

  expect(listPaths()).toEqual([]);
});

it('hides the pet from another account', async () => {
  expect(await createPetRepository(database, OTHER_USER_ID).listPets()).toEqual([]);
});
