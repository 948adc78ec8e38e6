import { getAdvertisedName } from './protocol/gatt';

import type { Robot } from '@/lib/models';
import type { RobotObservation } from '@/lib/robot';
import { robotNicknameSchema } from '@/lib/robotNickname';
import type { RobotRepository } from '@/services/database/robotRepository';
import { runInBackground } from '@/services/logger';

/** The paired robot's record, kept equal in memory and in the database. */
export class PairedRobot {
  private robot: Robot | null = null;

  constructor(
    private readonly repository: RobotRepository,
    private readonly onChange: (robot: Robot | null) => void,
  ) {}

  get(): Robot | null {
    return this.robot;
  }

  async load(): Promise<void> {
    this.publish(await this.repository.findPairedRobot());
  }

  async pair(observation: RobotObservation): Promise<void> {
    const defaultNickname = getAdvertisedName(observation.serialNumber);
    this.publish(await this.repository.pairRobot(observation, defaultNickname));
  }

  async unpair(): Promise<void> {
    await this.repository.unpairRobot();
    this.publish(null);
  }

  async rename(typedNickname: string): Promise<void> {
    if (!this.robot) throw new Error('rename requires a paired robot');
    const nickname = robotNicknameSchema.parse(typedNickname);
    await this.repository.renameRobot(this.robot.id, nickname);
    this.publish(this.robot && { ...this.robot, nickname });
  }

  recordObservation(observation: RobotObservation): void {
    if (this.robot?.serialNumber !== observation.serialNumber) return;
    runInBackground('Save robot', this.repository.saveObservation(this.robot.id, observation));
    this.publish({ ...this.robot, ...observation });
  }

  private publish(robot: Robot | null): void {
    this.robot = robot;
    this.onChange(robot);
  }
}
