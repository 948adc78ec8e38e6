import { differenceInMonths } from 'date-fns/differenceInMonths';

import { parseLocalDate } from './dates';
import type { LocalDate, Pet } from './models';
import { SPECIES_LABELS } from './petForm';
import { formatCount } from './quantities';

/** Returns the known facts of a pet, such as "Beagle · 3 years · 11.5 kg". */
export function describePet(pet: Pet, today: LocalDate): string {
  return [
    pet.breed ?? SPECIES_LABELS[pet.species],
    pet.birthDate && formatAge(pet.birthDate, today),
    pet.weightKg && `${pet.weightKg} kg`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const monthCount = differenceInMonths(parseLocalDate(today), parseLocalDate(birthDate));
  if (monthCount < 1) return 'Under a month';
  if (monthCount < 12) return formatCount(monthCount, 'month');
  return formatCount(Math.floor(monthCount / 12), 'year');
}
