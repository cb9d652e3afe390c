export const AUTH_CALLBACK_PATH = '/auth-callback.html';
