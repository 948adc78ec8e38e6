import type { FetchQueryOptions } from '@tanstack/react-query';

import type { UserScope } from './userScope';

import type { Pet } from '@/lib/models';
import { createPetRepository } from '@/services/database/petRepository';
import { resizePetPhoto } from '@/services/pets/petPhotoPicker';
import { createPetService, type PetService } from '@/services/pets/petService';

export interface PetServices extends PetService {
  listQuery: Pick<FetchQueryOptions<Pet[]>, 'queryKey' | 'meta'> & { queryFn(): Promise<Pet[]> };
}

export function createPetServices({ userId, database, adapters }: UserScope): PetServices {
  const repository = createPetRepository(database, userId);
  return {
    ...createPetService({ userId, repository, files: adapters.files, resizePhoto: resizePetPhoto }),
    listQuery: { queryKey: ['pets'], queryFn: repository.listPets, meta: { tables: ['pets'] } },
  };
}
