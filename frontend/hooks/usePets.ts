import { useSuspenseQuery } from '@tanstack/react-query';

import { useSetting } from './useSetting';

import { useUserServices } from '@/contexts/ServicesContext';
import type { Pet } from '@/lib/models';

/** Returns the user's pets. `createUserServices` loads them, so this never suspends. */
export function usePets(): Pet[] {
  const { pets } = useUserServices();
  return useSuspenseQuery(pets.listQuery).data;
}

export function usePet(petId: string | null | undefined): Pet | undefined {
  return usePets().find((pet) => pet.id === petId);
}

/** Returns the selected pet, else the first. It is undefined only after the last pet's deletion. */
export function useSelectedPet(): [Pet | undefined, (petId: string) => void] {
  const pets = usePets();
  const [selectedPetId, selectPet] = useSetting('selectedPetId');
  return [pets.find((pet) => pet.id === selectedPetId) ?? pets[0], selectPet];
}
