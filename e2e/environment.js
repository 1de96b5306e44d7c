import { createServerEnv, getScratchDatabaseUrl } from '../dev/environment';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const SERVER_ENV = createServerEnv(getScratchDatabaseUrl('e2e'), 'e2e');
