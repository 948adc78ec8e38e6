import { setAppState } from '@dev/testing/appState';
import { createPlayRecorder } from '@dev/testing/playHistory';
import { advanceTime, launchApp, pressControl, pressTab } from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { act, fireEvent, screen } from '@testing-library/react-native';

const CHART_WIDTH = 340;

let phone, addPlay;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T20:00'));
  phone = await createSignedInPhone({ pets: [buildPet(), buildPet({ name: 'Biscuit' })] });
  addPlay = await createPlayRecorder(phone);
});

async function openStats() {
  await launchApp(phone);
  await pressTab('Stats');
}

/** Lays the chart out, which Jest does not do, and returns it. */
function getChart() {
  const layout = { width: CHART_WIDTH };
  fireEvent(screen.getByTestId('minutes-chart'), 'layout', { nativeEvent: { layout } });
  return screen.getByLabelText(/^Play per/);
}

async function tapChart(locationX, locationY) {
  const [touchTarget] = getChart().findAll((node) => node.props.onResponderRelease);
  const event = { preventDefault: () => {}, nativeEvent: { locationX, locationY } };
  act(() => touchTarget.props.onResponderRelease(event));
  await advanceTime();
}

describe('with three play sessions', () => {
  beforeEach(async () => {
    await addPlay('2027-01-08T09:00', { activeSec: 1200, interactions: 30 });
    await addPlay('2027-01-10T09:00', { activeSec: 620, interactions: 10 });
    await addPlay('2027-01-10T18:00', { activeSec: 320, interactions: 2 });
  });

  it('acceptance check 10: each bar equals its day’s sum of activeSec / 60', async () => {
    await openStats();

    expect(getChart()).toHaveAccessibleName(
      'Play per day. Fri 8 Jan: 20 min. Sun 10 Jan: 16 min. 5 days with 0 min.',
    );
  });

  it('shows the minutes of today’s bar on Home', async () => {
    await launchApp(phone);

    expect(screen.getByText('16 of 30 min today')).toBeOnTheScreen();
  });

  it('draws the bars in proportion to their minutes', async () => {
    await openStats();

    const rects = getChart().findAll((node) => node.type === 'RNSVGRect' && node.props.rx === 5);
    const [fridayHeight, sundayHeight] = rects
      .map(({ props }) => props.height)
      .filter((h) => h > 2);
    expect(sundayHeight / fridayHeight).toBeCloseTo(16 / 20);
  });

  it('acceptance check 9: renders offline', async () => {
    phone.device.setState({ isOnline: false });
    await openStats();

    expect(screen.getByText('36 min of play')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the total pounces and the average session', async () => {
    await openStats();

    expect(screen.getByText('42')).toBeOnTheScreen();
    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  it('shows a bar’s value on a tap anywhere in its column', async () => {
    await openStats();
    await tapChart(CHART_WIDTH - 35, 25);

    expect(screen.getByText('Sun 10 Jan: 16 min')).toBeOnTheScreen();
  });

  it('clears the tapped bar when the range changes', async () => {
    await openStats();
    await tapChart(CHART_WIDTH - 35, 25);
    await pressTab('30 days');
    getChart();

    expect(screen.queryByText(/: \d+ min$/)).toBeNull();
  });

  it('shows one bar a month for 12 months', async () => {
    await openStats();
    await pressTab('12 months');

    expect(getChart()).toHaveAccessibleName(
      'Play per month. Jan 2027: 36 min. 11 months with 0 min.',
    );
  });

  it.each([
    ['30 days', 1],
    ['12 months', 0],
  ])('for %s shows %i goal line', async (rangeLabel, lineCount) => {
    await openStats();
    await pressTab(rangeLabel);

    expect(screen.queryAllByText('30 min goal')).toHaveLength(lineCount);
  });

  it.each([
    [1800, '+20%'],
    [4320, '−50%'],
    [2160, '0%'],
  ])('compares with %i s in the previous period', async (activeSec, label) => {
    await addPlay('2027-01-01T09:00', { activeSec });
    await openStats();

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('shows no change when the previous period has no minutes', async () => {
    await openStats();

    expect(screen.queryByText(/^vs /)).toBeNull();
  });

  it('shows the empty state for a pet with no play', async () => {
    await openStats();
    await pressControl('radio', 'Biscuit');

    expect(screen.getByText('No play in these 7 days')).toBeOnTheScreen();
  });
});

it('says when a figure includes a provisional play session', async () => {
  await addPlay('2027-01-10T09:00', { interruptionReason: 'linkLost' });
  await openStats();

  expect(screen.getByText(/^Includes 1 session counted only until/)).toBeOnTheScreen();
});

it('shows the streak and the minutes that keep it going', async () => {
  await addPlay('2027-01-08T09:00', { activeSec: 1800 });
  await addPlay('2027-01-09T09:00', { activeSec: 1800 });
  await addPlay('2027-01-10T09:00', { activeSec: 1080 });
  await openStats();

  expect(screen.getByRole('button', { name: /2-day streak/ })).toHaveTextContent(/12 min to go/);
});

it('moves the range when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:30'));
  await openStats();
  await advanceTime(60_000);
  await advanceTime();

  expect(screen.getByText('5 – 11 Jan 2027')).toBeOnTheScreen();
});

it('moves the range when the app returns on a later day', async () => {
  await openStats();
  act(() => setAppState('background'));
  jest.setSystemTime(new Date('2027-01-12T08:00'));
  act(() => setAppState('active'));
  await advanceTime();

  expect(screen.getByText('6 – 12 Jan 2027')).toBeOnTheScreen();
});
