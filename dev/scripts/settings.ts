import { existsSync } from 'node:fs';
import path from 'node:path';
import developmentPorts from '../public/ports.json';
import { ROOT_DIRECTORY } from './paths';

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

export const DATABASE_URL = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/otodana';
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH || undefined;
export const DEV_HOST = process.env.DEV_HOST || undefined;

export const ADMIN_API_KEY = 'development-only-admin-api-key-0123456789';
export const URL_SIGNING_SECRET = 'development-only-url-signing-secret-0123456789';

export type Ports = typeof developmentPorts;

export interface Endpoints {
  ports: Ports;
  bindAddress: string;
  serverUrl: string;
  storeUrl: string;
  previewUrl: string;
}

/** Without `lanHost`, only this machine can connect. */
export function createEndpoints(ports: Ports, lanHost?: string): Endpoints {
  const host = lanHost ?? 'localhost';
  return {
    ports,
    bindAddress: lanHost ? '0.0.0.0' : '127.0.0.1',
    serverUrl: `http://${host}:${ports.server}`,
    storeUrl: `http://${host}:${ports.store}`,
    // Over plain HTTP, browsers offer Web Crypto and the file system on localhost only.
    previewUrl: `http://localhost:${ports.preview}`,
  };
}

export const DEVELOPMENT_ENDPOINTS = createEndpoints(developmentPorts, DEV_HOST);
