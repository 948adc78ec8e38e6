import { createRequiredContext } from './requiredContext';

import type { AppServices } from '@/composition/appServices';
import type { UserServices } from '@/composition/userServices';

export const [AppServicesContext, useAppServices] =
  createRequiredContext<AppServices>('AppServicesContext');

/** Provided only while a user is signed in. */
export const [UserServicesContext, useUserServices] =
  createRequiredContext<UserServices>('UserServicesContext');
