const OUTBOX_PATH = 'accounts/account-1/outbox.json';

export function readOutboxEntries({ storage }) {
  return JSON.parse(storage.readText(OUTBOX_PATH))?.state.entries ?? [];
}

export function writeOutboxEntries({ storage }, entries) {
  storage.writeText(OUTBOX_PATH, JSON.stringify({ version: 1, state: { entries } }));
}
