import { robotNicknameSchema } from './robotNickname';

it('normalizes whitespace', () => {
  expect(robotNicknameSchema.parse('  Mr \n Zippy ')).toBe('Mr Zippy');
});

it('counts an emoji as one character', () => {
  expect(robotNicknameSchema.safeParse('🤖'.repeat(20)).success).toBe(true);
});

it.each([
  ['   ', 'Give your robot a name'],
  ['a'.repeat(21), 'Use 20 characters or fewer'],
])('refuses %j', (nickname, message) => {
  expect(robotNicknameSchema.safeParse(nickname).error.issues).toMatchObject([{ message }]);
});
