import { getApiUrl } from './environment';

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

it('drops a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});
