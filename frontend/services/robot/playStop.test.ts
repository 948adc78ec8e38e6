import {
  advanceTime,
  createRobotHarness,
  MINUTE_MS,
  setUpFakeTimers,
} from '@dev/testing/robotHarness';

import { encodeCommand } from './protocol/codec';

let app, robot;

setUpFakeTimers();
beforeEach(async () => {
  app = await createRobotHarness();
  robot = app.robot;
});

const isStopPending = () => app.services.playStore.getState().isStopPending;

describe('a play from this phone', () => {
  beforeEach(async () => {
    await app.startPlay();
    await advanceTime(MINUTE_MS);
  });

  it('keeps a stop pending across a restart, and sends it on reconnection', async () => {
    await app.leaveRange(3000);
    await app.services.stopPlay();
    await app.launch();
    expect(isStopPending()).toBe(true);

    await app.returnToRange();

    expect(robot.getSnapshot().summaries).toMatchObject([{ outcome: 'stopped' }]);
  });

  it('leaves no stop pending for the next play', async () => {
    await app.services.stopPlay();
    await advanceTime(0);

    await app.startPlay();
    await advanceTime(MINUTE_MS);

    expect(app.play.status).toBe('running');
    expect(isStopPending()).toBe(false);
  });

  it.each([
    ['running', 3000],
    ['provisionally interrupted', 70_000],
  ])('stops on reconnection when its pet was deleted while %s', async (_state, awayMs) => {
    await app.leaveRange(awayMs);
    await Promise.all([app.services.stopPlayAndReconcile(app.pet.id), advanceTime(5000)]);
    await app.runSql('DELETE FROM pets');

    await app.returnToRange();

    expect(robot.getSnapshot().play).toBeNull();
  });

  describe('with a full disk', () => {
    beforeEach(() => {
      jest.spyOn(app.database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));
      jest.spyOn(console, 'warn').mockImplementation(() => {});
    });
    afterEach(() => console.warn.mockRestore());

    it('stops although the stop cannot be saved', async () => {
      await expect(app.services.stopPlay()).rejects.toThrow('SQLITE_FULL');
      await advanceTime(0);

      expect(robot.getSnapshot().play).toBeNull();
    });

    it('stops on reconnection', async () => {
      await app.leaveRange(3000);
      await expect(app.services.stopPlay()).rejects.toThrow('SQLITE_FULL');

      await app.returnToRange();

      expect(robot.getSnapshot().play).toBeNull();
    });
  });
});

describe('a play from another phone', () => {
  beforeEach(async () => {
    const command = { name: 'startPlay', playId: 77, intensity: 'gentle', durationSec: 600 };
    robot.receiveCommand(encodeCommand(command, 200));
    await advanceTime(0);
  });

  it('is shown as an unknown play', () => {
    expect(app.play).toEqual({ status: 'unknownPlay' });
  });

  it('refuses a start', async () => {
    expect(await app.startPlay()).toBe('busy');
  });

  it('stops without writing a record', async () => {
    await app.services.stopPlay();
    await advanceTime(0);

    expect(app.play.status).toBe('idle');
    expect(await app.listPlaySessions()).toEqual([]);
  });

  describe('after a stop on a dead link', () => {
    beforeEach(async () => {
      robot.update({ isInRange: false });
      await app.services.stopPlay();
      await advanceTime(10_000);
    });

    it('publishes the stop as pending', () => {
      expect(app.play.status).toBe('unknownPlay');
      expect(isStopPending()).toBe(true);
    });

    it('stops on a reconnection after a restart', async () => {
      await app.launch();

      await app.returnToRange();

      expect(robot.getSnapshot().play).toBeNull();
    });
  });
});
