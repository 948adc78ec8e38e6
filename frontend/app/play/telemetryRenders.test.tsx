import { encodeTelemetry } from '@dev/robot/firmware';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import { SECOND_MS, startPlay } from '@dev/testing/playActions';
import { advanceTime, launchApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';

let phone;

beforeEach(async () => {
  phone = await createPairedPhone();
  await launchApp(phone);
  await startPlay();
  await advanceTime(10 * SECOND_MS);
  // The last periodic frame can be a second behind the robot's counters.
  await sendFrame();
});

/** Returns the elements that the frame re-rendered, in the whole app. A render creates new props. */
async function sendFrame({ batteryPct, ...playChanges } = {}) {
  const elements = screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(elements.map((element) => [element, element.props]));

  const snapshot = phone.robot.getSnapshot();
  const changedSnapshot = {
    ...snapshot,
    batteryPct: batteryPct ?? snapshot.batteryPct,
    play: { ...snapshot.play, ...playChanges },
  };
  const frame = encodeTelemetry(changedSnapshot, 'playing');
  await act(async () => phone.robot.sendNotification('telemetry', frame));
  await advanceTime(0);

  return screen.UNSAFE_root.findAll((element) => element.props !== previousProps.get(element));
}

const listTexts = (elements) =>
  elements.filter(({ type }) => type === Text).map(({ props }) => [props.children].flat().join(''));

it('re-renders nothing for a frame with no changed value', async () => {
  expect(await sendFrame()).toHaveLength(0);
});

it('re-renders nothing for a change that rounds to the same text', async () => {
  const { distanceCm } = phone.robot.getSnapshot().play;

  expect(await sendFrame({ distanceCm: distanceCm + 1 })).toHaveLength(0);
});

it('re-renders only the counter and the row on Home for a new interaction count', async () => {
  expect(listTexts(await sendFrame({ interactions: 24 }))).toEqual([
    'Mochi is playing',
    '19:50 left · 24 pounces',
    '24',
    'pounces',
  ]);
});

it('re-renders only the two battery labels for a new battery level', async () => {
  expect(listTexts(await sendFrame({ batteryPct: 70 }))).toEqual(['70%', '70%']);
});
