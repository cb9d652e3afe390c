import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
export const AUDIO_DIRECTORY = path.join(DATA_DIRECTORY, 'audio');
