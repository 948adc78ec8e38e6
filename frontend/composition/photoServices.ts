import type { AuthServices } from './authServices';
import type { UserScope } from './userScope';

export interface PhotoServices {
  /** Reads the server's change feed. */
  requestSync(): void;
  dispose(): void;
}

export function createPhotoServices(_scope: UserScope, _auth: AuthServices): PhotoServices {
  return { requestSync() {}, dispose() {} };
}
