import {
  IMPORT_ISSUE_TEMPLATES,
  type ImportIssue,
  type ImportIssueCode,
} from '@townbell/domain/imports/importIssue';

import {truncateText, cleanText} from './parsing/importText';

const MAX_PARAM_LENGTH = 300;

export function createImportIssue(
  code: ImportIssueCode,
  rawParams: ImportIssue['params'] = {},
): ImportIssue {
  const params = Object.fromEntries(
    Object.entries(rawParams).map(([name, value]) => [
      name,
      typeof value === 'string'
        ? truncateText(cleanText(value), MAX_PARAM_LENGTH)
        : value,
    ]),
  );
  const reason = IMPORT_ISSUE_TEMPLATES[code].replace(
    /\{\{(\w+)\}\}/g,
    (_placeholder, name: string) => String(params[name]),
  );
  return {code, params, reason};
}

/** A fault in the input. It skips the entry that is being converted, and otherwise fails the import. */
export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(
    code: ImportIssueCode,
    params?: ImportIssue['params'],
    table?: ImportIssue['table'],
  ) {
    const issue = createImportIssue(code, params);
    super(issue.reason);
    this.name = 'ImportError';
    this.issue = {...issue, ...(table && {table})};
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
