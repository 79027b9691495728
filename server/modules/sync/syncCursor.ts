/** How far a phone has read, and the latest commit of the history that it read from. */
export interface SyncCursor {
  revision: number;
  token: string;
}

const CURSOR_PATTERN =
  /^(\d{1,15})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatSyncCursor({revision, token}: SyncCursor): string {
  return `${revision}_${token}`;
}

export function parseSyncCursor(text: string): SyncCursor | null {
  const [, revision, token] = CURSOR_PATTERN.exec(text) ?? [];
  return token === undefined ? null : {revision: Number(revision), token};
}
