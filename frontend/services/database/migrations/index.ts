import { CREATE_PETS } from './001_pets';
import { CREATE_PLAY_HISTORY } from './002_playHistory';
import { CREATE_PHOTOS } from './003_photos';

/** `PRAGMA user_version` is the number of applied migrations. Append only: never edit a released one. */
export const MIGRATIONS = [CREATE_PETS, CREATE_PLAY_HISTORY, CREATE_PHOTOS];
