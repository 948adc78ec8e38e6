import { loadSampleHistory } from '@dev/sampleHistory';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPetRepository } from '@/services/database/petRepository';

let phone;

const listPets = () => createPetRepository(phone.database, phone.userId).listPets();

/** Opens the date picker, and picks the result of `getDate` for the picker's initial value. */
async function pickBirthDate(getDate) {
  await pressButton(/Birth date/);
  const isAndroid = Platform.OS === 'android';
  const { value, onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByProps({ display: 'spinner' }).props;
  act(() => onValueChange({}, getDate(value)));
  if (!isAndroid) await pressButton('Done');
}

async function deleteMochi() {
  await pressButton('Edit Mochi');
  await pressButton('Delete pet');
  await pressButton('Delete');
}

describe('Pet setup', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone({ pets: [] });
    await launchApp(phone);
  });

  it('stores the normalized values', async () => {
    await enterText('Name', ' もち ');
    await enterText(/Weight/, '4,2');
    await pressButton('Save');

    expect(await listPets()).toMatchObject([{ name: 'もち', weightKg: 4.2 }]);
  });

  it('stores the local day of the picked birth date', async () => {
    await enterText('Name', 'Mochi');
    await pickBirthDate(() => new Date(2023, 2, 4, 23, 59));
    await pressButton('Save');

    expect(await listPets()).toMatchObject([{ birthDate: '2023-03-04' }]);
  });

  it('keeps the birth date when the picker’s UTC offset differs by an hour', async () => {
    await enterText('Name', 'Mochi');
    await pickBirthDate(() => new Date(2015, 2, 4, 12));
    await pickBirthDate((value) => new Date(value.getTime() - 3_600_000));
    await pressButton('Save');

    expect(await listPets()).toMatchObject([{ birthDate: '2015-03-04' }]);
  });

  it('shows an error for a missing name', async () => {
    await pressButton('Save');

    expect(screen.getByText('Enter your pet’s name')).toBeOnTheScreen();
  });

  it('offers a sign-out', async () => {
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});

describe('with two pets', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone({ pets: [buildPet(), buildPet({ name: 'Biscuit' })] });
    await loadSampleHistory(phone.database, phone.userId, { dayCount: 3 });
    await launchApp(phone);
  });

  it('keeps the selected pet after a restart', async () => {
    await pressButton('Mochi, switch pet');
    await pressControl('radio', 'Biscuit');
    await restartApp(phone);

    expect(screen.getByRole('button', { name: 'Biscuit, switch pet' })).toBeOnTheScreen();
  });

  it('selects a pet that was just added', async () => {
    await pressButton('Add a pet');
    await enterText('Name', 'Clover');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Clover, switch pet' })).toBeOnTheScreen();
  });

  it('shows an edit on Home', async () => {
    await pressButton('Edit Mochi');
    await enterText('Name', 'Mochi II');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Mochi II, switch pet' })).toBeOnTheScreen();
  });

  it('asks before it leaves a changed form', async () => {
    await pressButton('Edit Mochi');
    await enterText('Name', 'Mochi II');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('acceptance check 12: asks before it deletes a pet', async () => {
    await pressButton('Edit Mochi');
    await pressButton('Delete pet');

    expect(screen.getByText('Delete Mochi?')).toBeOnTheScreen();
    expect(await listPets()).toHaveLength(2);
  });

  it('acceptance check 12: removes a deleted pet’s entries from the diary', async () => {
    await pressTab('Diary');
    const entryCount = screen.getAllByText(/\d min$/).length;
    const mochiEntryCount = screen.getAllByRole('button', { name: /Mochi/ }).length;
    await pressTab('Home');

    await deleteMochi();
    await pressTab('Diary');

    expect(screen.queryByText('Mochi')).toBeNull();
    expect(screen.getAllByText(/\d min$/)).toHaveLength(entryCount - mochiEntryCount);
  });
});

it('opens Pet setup after the last pet is deleted', async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);

  await deleteMochi();

  expect(screen.getByText('Meet your pet')).toBeOnTheScreen();
});

it('stops the robot before it deletes the playing pet', async () => {
  phone = await createPairedPhone();
  await launchApp(phone);
  await pressButton('Play mode');
  await pressButton('Start playing');
  await pressButton('Close and keep playing');

  await deleteMochi();
  await advanceTime(1000);

  expect(phone.robot.getSnapshot().summaries).toMatchObject([{ outcome: 'stopped' }]);
});
