/** Returns the server's address, which Expo inlines at build time, with no trailing slash. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server');
  return apiUrl.replace(/\/+$/, '');
}
