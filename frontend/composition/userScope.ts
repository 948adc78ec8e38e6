import type { Adapters } from '@/services/adapters/types';
import type { Database } from '@/services/database/database';

/** The dependencies of the services that live from sign-in to sign-out. */
export interface UserScope {
  userId: string;
  adapters: Adapters;
  database: Database;
}
