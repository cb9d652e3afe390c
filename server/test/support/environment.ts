export const REDIRECT_URI = 'otodana://auth/callback';
export const BROWSER_ORIGIN = 'http://localhost:8081';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://api.otodana.test',
  STORE_URL: 'https://store.otodana.test',
  URL_SIGNING_SECRET: 'test-url-signing-secret-0123456789',
  ADMIN_API_KEY: 'test-admin-api-key-0123456789abcdef',
  AUTH_REDIRECT_URIS: `${REDIRECT_URI},${BROWSER_ORIGIN}/callback.html`,
};
