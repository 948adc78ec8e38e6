import { createLineSchema } from './textSchemas';

import { ROBOT_NICKNAME_MAX_LENGTH } from '@/constants/limits';

/** Normalizes and validates a typed nickname. Its messages are for the user. */
export const robotNicknameSchema = createLineSchema(ROBOT_NICKNAME_MAX_LENGTH).refine(
  (nickname) => nickname !== '',
  'Give your robot a name',
);
