import { z } from 'zod';

import { countCharacters, normalizeLine } from './text';

import { ROBOT_NICKNAME_MAX_LENGTH } from '@/constants/limits';

/** Normalizes and validates a typed nickname. Its messages are for the user. */
export const robotNicknameSchema = z
  .string()
  .overwrite(normalizeLine)
  .min(1, 'Give your robot a name.')
  .refine(
    (nickname) => countCharacters(nickname) <= ROBOT_NICKNAME_MAX_LENGTH,
    `Use ${ROBOT_NICKNAME_MAX_LENGTH} characters or fewer.`,
  );
