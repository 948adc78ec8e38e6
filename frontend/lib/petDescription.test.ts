import { buildPet } from '@dev/testing/testDatabase';

import { describePet } from './petDescription';

const TODAY = '2026-01-10';

it('joins the breed, age and weight', () => {
  const pet = buildPet({ breed: 'Beagle', birthDate: '2022-06-01', weightKg: 11.5 });

  expect(describePet(pet, TODAY)).toBe('Beagle · 3 years · 11.5 kg');
});

it.each([
  ['2025-12-11', 'Cat · Under a month'],
  ['2025-12-10', 'Cat · 1 month'],
  ['2025-01-11', 'Cat · 11 months'],
  ['2025-01-10', 'Cat · 1 year'],
])('describes a pet born on %s as "%s"', (birthDate, expected) => {
  expect(describePet(buildPet({ birthDate }), TODAY)).toBe(expected);
});
