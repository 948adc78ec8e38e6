import { resetConfirmationSchema, signInSchema, signUpSchema } from './authForms';

const VALID = { email: 'sam@example.com', password: 'correct-password' };

const getFirstMessage = (schema, values) =>
  schema.safeParse({ ...VALID, ...values }).error?.issues[0].message;

describe('email', () => {
  it.each([' Sam@Example.COM ', 'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ'])('normalizes %j', (email) => {
    expect(signInSchema.parse({ ...VALID, email }).email).toBe('sam@example.com');
  });

  it('drops the invisible marks of a pasted address', () => {
    const email = '\u202Asam@example.com\u200B\u202C';

    expect(signInSchema.parse({ ...VALID, email }).email).toBe('sam@example.com');
  });

  it('accepts any script', () => {
    expect(getFirstMessage(signUpSchema, { email: 'もち@例え.jp' })).toBeUndefined();
  });

  it.each(['sam', 'sam@example', 'sam @example.com', 'a@b@example.com'])('rejects %j', (email) => {
    expect(getFirstMessage(signUpSchema, { email })).toBe('Enter an email like name@example.com');
  });
});

describe('password', () => {
  it('keeps leading and trailing spaces', () => {
    expect(signUpSchema.parse({ ...VALID, password: ' pass word ' }).password).toBe(' pass word ');
  });

  it.each([
    ['a'.repeat(7), 'Use at least 8 characters'],
    ['🐱'.repeat(4), 'Use at least 8 characters'],
    ['a'.repeat(8), undefined],
    ['🐱'.repeat(128), undefined],
    ['a'.repeat(129), 'Use 128 characters or fewer'],
  ])('checks the length in code points (case %#)', (password, expectedMessage) => {
    expect(getFirstMessage(signUpSchema, { password })).toBe(expectedMessage);
  });
});

describe('reset code', () => {
  it.each(['1234 5678', ' 1234-5678\n', '١٢٣٤٥٦٧٨', '１２３４５６７８'])(
    'normalizes %j',
    (code) => {
      expect(resetConfirmationSchema.parse({ ...VALID, code }).code).toBe('12345678');
    },
  );

  it.each(['1234567', '123456789'])('rejects %j', (code) => {
    expect(getFirstMessage(resetConfirmationSchema, { code })).toBe(
      'Enter the 8 digits from the email',
    );
  });
});
