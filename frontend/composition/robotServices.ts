import type { UserScope } from './userScope';

export interface RobotServices {
  dispose(): void;
}

export function createRobotServices(_scope: UserScope): RobotServices {
  return { dispose() {} };
}
