import { addLocalDays, toLocalDate } from './dates';
import { petFormSchema, toPetFormInput } from './petForm';

const parseForm = (values) =>
  petFormSchema.safeParse({ ...toPetFormInput(), name: 'Mochi', ...values });
const getErrorMessage = (values) => parseForm(values).error?.issues[0].message;

describe('name', () => {
  it.each(['', '   ', '\u200B'])('rejects the blank name %j', (name) => {
    expect(getErrorMessage({ name })).toBe('Enter your pet’s name');
  });

  it.each([
    ['  Mochi ', 'Mochi'],
    ['\u3000もち\u3000', 'もち'],
    ['Sir \n Pounce', 'Sir Pounce'],
    ['Zoe\u0308', 'Zoë'],
  ])('normalizes %j to %j', (name, expected) => {
    expect(parseForm({ name }).data.name).toBe(expected);
  });

  it('accepts 30 characters outside the BMP', () => {
    expect(parseForm({ name: '🐈'.repeat(30) }).success).toBe(true);
  });

  it('rejects 31 characters', () => {
    expect(getErrorMessage({ name: 'a'.repeat(31) })).toBe('Use 30 characters or fewer');
  });
});

describe('weight', () => {
  it.each(['4.2', '4,2', ' 4,20 ', '4.2 KG', '４．２', '٤٫٢', '४.२'])(
    'parses %j as 4.2',
    (weightKg) => {
      expect(parseForm({ weightKg }).data.weightKg).toBe(4.2);
    },
  );

  it.each(['0.1', '150'])('accepts the boundary %s', (weightKg) => {
    expect(parseForm({ weightKg }).success).toBe(true);
  });

  it.each(['0', '0.09', '150.1'])('rejects %s as out of range', (weightKg) => {
    expect(getErrorMessage({ weightKg })).toBe('Enter 0.1 to 150 kg');
  });

  it.each(['heavy', '1e2', '0x10', '4.2.1', '-4', '9 lb'])(
    'rejects %j as not a number',
    (weightKg) => {
      expect(getErrorMessage({ weightKg })).toBe('Enter a number, such as 4.2');
    },
  );

  it('parses a blank weight as null', () => {
    expect(parseForm({ weightKg: ' ' }).data.weightKg).toBeNull();
  });
});

describe('birth date', () => {
  const today = toLocalDate(Date.now());

  it('accepts today', () => {
    expect(parseForm({ birthDate: today }).data.birthDate).toBe(today);
  });

  it('rejects tomorrow', () => {
    expect(getErrorMessage({ birthDate: addLocalDays(today, 1) })).toBe(
      'Birth date can’t be in the future',
    );
  });
});
