import type { UserScope } from './userScope';

export type HistoryServices = object;

export function createHistoryServices(_scope: UserScope): HistoryServices {
  return {};
}
