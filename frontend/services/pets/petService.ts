import { randomUUID } from 'expo-crypto';

import { createPetPhotoPath, deletePetPhoto } from './petPhotoFiles';

import type { Pet } from '@/lib/models';
import type { PetDetails, PetPhoto } from '@/lib/petForm';
import type { FileStorage } from '@/services/adapters/types';
import type { PetRepository } from '@/services/database/petRepository';

export interface PetService {
  /** Updates `existingPet`, or creates a pet without it. */
  savePet(details: PetDetails, existingPet?: Pet): Promise<Pet>;
  deletePet(pet: Pet): Promise<void>;
}

interface Dependencies {
  userId: string;
  repository: PetRepository;
  files: FileStorage;
  /** Writes a reduced copy of a picked photo to the cache, and returns its URI. */
  resizePhoto(sourceUri: string): Promise<string>;
}

export function createPetService({
  userId,
  repository,
  files,
  resizePhoto,
}: Dependencies): PetService {
  async function storePhoto(photo: PetPhoto): Promise<string | null> {
    if (photo.kind === 'none') return null;
    if (photo.kind === 'stored') return photo.path;
    const path = createPetPhotoPath(userId);
    await files.importFile(await resizePhoto(photo.uri), path);
    return path;
  }

  return {
    async savePet({ photo, ...fields }, existingPet) {
      const now = Date.now();
      const pet: Pet = {
        ...fields,
        id: existingPet?.id ?? randomUUID(),
        photoPath: await storePhoto(photo),
        createdAt: existingPet?.createdAt ?? now,
        updatedAt: now,
      };
      try {
        await repository.savePet(pet);
      } catch (error) {
        if (photo.kind === 'picked') deletePetPhoto(files, pet.photoPath);
        throw error;
      }
      if (photo.kind !== 'stored') deletePetPhoto(files, existingPet?.photoPath);
      return pet;
    },

    async deletePet(pet) {
      await repository.deletePet(pet.id);
      deletePetPhoto(files, pet.photoPath);
    },
  };
}
