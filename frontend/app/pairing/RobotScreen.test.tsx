import { createPairedPhone } from '@dev/testing/pairedPhone';
import { listPlaySessions, MINUTE_MS, startPlay, updateRobot } from '@dev/testing/playActions';
import { advanceTime, enterText, launchApp, pressButton, restartApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

let phone;

beforeEach(async () => {
  phone = await createPairedPhone();
  await launchApp(phone);
});

const openRobot = () => pressButton(/^Zippy$/);

describe('with an idle robot', () => {
  beforeEach(openRobot);

  it.each(['1.4.2', 'PNC1-00007F3A', '82%', 'Now'])('shows %s', (value) => {
    expect(screen.getByText(value)).toBeOnTheScreen();
  });

  it('shows when a disconnected robot was last seen', async () => {
    await updateRobot(phone, { isInRange: false });
    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('5 minutes ago')).toBeOnTheScreen();
  });

  it('keeps a new name after a restart', async () => {
    await enterText('Robot name', 'Rolo');
    await pressButton('Save name');
    await restartApp(phone);

    expect(screen.getByText('Rolo')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await enterText('Robot name', '  ');
    await pressButton('Save name');

    expect(screen.getByText('Give your robot a name')).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the typed name', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await phone.database.write([], (sql) =>
      sql.execAsync(`CREATE TRIGGER fail_rename BEFORE UPDATE OF nickname ON robots
                     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
    );

    await enterText('Robot name', 'Rolo');
    await pressButton('Save name');
    warn.mockRestore();

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Robot name')).toHaveDisplayValue('Rolo');
  });

  it('asks before discarding a typed name', async () => {
    await enterText('Robot name', 'Rolo');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns to Home after unpairing, even with a typed name', async () => {
    await enterText('Robot name', 'Rolo');
    await pressButton('Unpair robot');
    await pressButton('Unpair');

    expect(screen.getByRole('button', { name: 'Pair robot' })).toBeOnTheScreen();
  });
});

describe('unpairing during a play', () => {
  beforeEach(async () => {
    await startPlay();
    await pressButton('Close and keep playing');
    await openRobot();
    await pressButton('Unpair robot');
  });

  it('warns that the play will stop', () => {
    expect(screen.getByText(/playing right now and will be stopped/)).toBeOnTheScreen();
  });

  it('stops the robot and keeps the play session', async () => {
    await pressButton('Unpair');

    expect(phone.robot.getSnapshot().play).toBeNull();
    expect(await listPlaySessions(phone)).toMatchObject([{ state: 'ended' }]);
  });
});
