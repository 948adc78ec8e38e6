import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/services/adapters/types';

type GetResponse = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

/** Adapts an Expo module's pair of permission functions. */
export function createPermission(
  getResponse: GetResponse,
  requestResponse: GetResponse,
): Permission {
  return {
    getStatus: () => readStatus(getResponse),
    request: () => readStatus(requestResponse),
  };
}

async function readStatus(getResponse: GetResponse): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await getResponse();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
