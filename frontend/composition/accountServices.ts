import type { AuthServices } from './authServices';
import type { UserScope } from './userScope';

export interface AccountServices {
  dispose(): void;
}

export function createAccountServices(
  _scope: UserScope,
  _auth: AuthServices,
  _onPhotosChanged: () => void,
): AccountServices {
  return { dispose() {} };
}
