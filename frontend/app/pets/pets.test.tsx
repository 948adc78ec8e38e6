import { enterText, launchApp, pressButton } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

import { createPetRepository } from '@/services/database/petRepository';

const listPets = (phone) => createPetRepository(phone.database, phone.userId).listPets();

describe('Pet setup', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone({ pets: [] });
    await launchApp(phone);
  });

  it('stores the normalized values', async () => {
    await enterText('Name', ' もち ');
    await enterText(/Weight/, '4,2');
    await pressButton('Save');

    expect(await listPets(phone)).toMatchObject([{ name: 'もち', weightKg: 4.2 }]);
  });

  it('shows an error for a missing name', async () => {
    await pressButton('Save');

    expect(screen.getByText('Enter your pet’s name')).toBeOnTheScreen();
  });

  it('opens Home after the save', async () => {
    await enterText('Name', 'Mochi');
    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
