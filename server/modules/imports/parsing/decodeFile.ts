import {isUtf8} from 'node:buffer';

import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

import {ImportError} from '../importIssues';

/** Decodes Unicode, or the Windows-1252 that spreadsheets write. Node 20's TextDecoder misreads the latter's bytes 0x80–0x9F. */
export function decodeFile(bytes: Uint8Array): string {
  const text = legacyHookDecode(
    bytes,
    isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  );
  if (text.trim() === '') throw new ImportError('file_empty');
  return text;
}
