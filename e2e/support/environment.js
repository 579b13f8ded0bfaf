const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 0);

export const PREVIEW_PORT = 8200 + PORT_OFFSET;
export const PREVIEW_URL =
  process.env.E2E_BASE_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

// The ports of dev/stack/startTestBackend.mjs.
export const API_URL = `http://127.0.0.1:${8100 + PORT_OFFSET}`;
export const INBOX_URL = `http://127.0.0.1:${1180 + PORT_OFFSET}`;
