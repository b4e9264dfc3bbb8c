export const SERVER_PORT = process.env.E2E_PORT ?? '8180';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5273';
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const PHONE_VIEWPORT = {width: 390, height: 844};
