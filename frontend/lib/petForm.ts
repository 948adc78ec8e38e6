import { z } from 'zod/v3';

import { toLocalDate } from './dates';
import { SPECIES, type Pet, type Species } from './models';
import { parseDecimal } from './text';
import { createLineSchema } from './textSchemas';

import {
  DAILY_GOAL_DEFAULT_MIN,
  PET_BREED_MAX_LENGTH,
  PET_NAME_MAX_LENGTH,
  PET_WEIGHT_MAX_KG,
  PET_WEIGHT_MIN_KG,
} from '@/constants/limits';

export const SPECIES_LABELS: Record<Species, string> = { dog: 'Dog', cat: 'Cat', other: 'Other' };

const WEIGHT_RANGE_MESSAGE = `Enter ${PET_WEIGHT_MIN_KG} to ${PET_WEIGHT_MAX_KG} kg`;

const weightSchema = z
  .string()
  .transform((text) => text.replace(/kg\s*$/i, '').trim())
  .transform((text) => (text === '' ? null : parseDecimal(text)))
  .pipe(
    z
      .number({ message: 'Enter a number, such as 4.2' })
      .min(PET_WEIGHT_MIN_KG, WEIGHT_RANGE_MESSAGE)
      .max(PET_WEIGHT_MAX_KG, WEIGHT_RANGE_MESSAGE)
      .nullable(),
  );

const petPhotoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('stored'), path: z.string() }),
  z.object({ kind: z.literal('picked'), uri: z.string() }),
]);

export const petFormSchema = z.object({
  name: createLineSchema(PET_NAME_MAX_LENGTH).refine(
    (name) => name !== '',
    'Enter your pet’s name',
  ),
  species: z.enum(SPECIES),
  breed: createLineSchema(PET_BREED_MAX_LENGTH).transform((breed) => breed || null),
  birthDate: z
    .string()
    .date()
    .refine((date) => date <= toLocalDate(Date.now()), 'Birth date can’t be in the future')
    .nullable(),
  weightKg: weightSchema,
  dailyGoalMin: z.number().int().positive(),
  photo: petPhotoSchema,
});

export type PetFormInput = z.input<typeof petFormSchema>;
export type PetDetails = z.output<typeof petFormSchema>;
export type PetPhoto = PetDetails['photo'];

/** Returns the form's initial values for `pet`, or for a new pet. */
export function toPetFormInput(pet?: Pet): PetFormInput {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'cat',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? null,
    weightKg: pet?.weightKg?.toString() ?? '',
    dailyGoalMin: pet?.dailyGoalMin ?? DAILY_GOAL_DEFAULT_MIN,
    photo: pet?.photoPath ? { kind: 'stored', path: pet.photoPath } : { kind: 'none' },
  };
}
