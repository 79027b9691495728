import {createReadStream} from 'node:fs';
import {basename} from 'node:path';

import {PLACE_CATEGORIES} from '@townbell/domain/content/place';
import {ROUTE_TYPES} from '@townbell/domain/content/route';
import {
  type ImportKind,
  importOptionsSchema,
  PLACE_COLUMN_FIELDS,
} from '@townbell/domain/imports/importRequest';
import {type Command, InvalidArgumentError, Option} from 'commander';

import {ApiError, parseInput} from '../http/ApiError';
import {importFeed} from '../modules/imports/feeds/importFeed';
import {importFile, readLimitedBytes} from '../modules/imports/importFile';
import {getErrorMessage, ImportError} from '../modules/imports/importIssues';
import type {ImportFile} from '../modules/imports/parsing/parsedFile';
import {
  createProgressPrinter,
  formatFileIssue,
  formatImportResult,
} from './importOutput';
import {runCommand} from './runCommand';

const CALENDAR_URL = /^(https?|webcal):\/\//i;

interface CommandOptions {
  dryRun?: boolean;
  category?: string;
  type?: string;
  column?: Record<string, string>;
}

function collectColumn(
  argument: string,
  columns: Record<string, string> = {},
): Record<string, string> {
  const [, field = '', header] = /^(\w+)=(.+)$/.exec(argument) ?? [];
  if (header !== undefined && PLACE_COLUMN_FIELDS.some(name => name === field))
    return {...columns, [field]: header};
  throw new InvalidArgumentError(
    `Expected FIELD=HEADER, where FIELD is one of ${PLACE_COLUMN_FIELDS.join(', ')}.`,
  );
}

async function readImportFile(path: string): Promise<ImportFile> {
  try {
    return {
      bytes: await readLimitedBytes(createReadStream(path)),
      fileName: basename(path),
    };
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ApiError(
      'invalid_file',
      `file (${path}) cannot be read: ${getErrorMessage(error)}`,
    );
  }
}

function createImportAction(kind: ImportKind) {
  return (
    source: string,
    {dryRun, column, ...otherOptions}: CommandOptions,
    command: Command,
  ) => {
    const options = parseInput(importOptionsSchema, {
      ...otherOptions,
      kind,
      isDryRun: dryRun,
      columns: column,
    });
    const onProgress = createProgressPrinter();
    return runCommand(command, async context => {
      try {
        const result =
          options.kind === 'events' && CALENDAR_URL.test(source)
            ? await importFeed(
                context,
                {
                  url: source.replace(/^webcal/i, 'https'),
                  category: options.category,
                },
                {isDryRun: options.isDryRun, onProgress},
              )
            : await importFile(
                context,
                await readImportFile(source),
                options,
                onProgress,
              );
        return {
          json: result,
          text: formatImportResult(result, options.isDryRun),
        };
      } catch (error) {
        throw error instanceof ImportError
          ? new ApiError('invalid_file', formatFileIssue(error.issue))
          : error;
      }
    });
  };
}

export function addImportCommand(program: Command): void {
  const importCommand = program
    .command('import')
    .description('import content; a repeated import updates it');

  function addKindCommand(kind: ImportKind, description: string): Command {
    return importCommand
      .command(kind)
      .description(description)
      .option('--dry-run', 'report what would change, and save nothing')
      .action(createImportAction(kind));
  }

  addKindCommand('places', 'import places from CSV or GeoJSON')
    .argument('<file>')
    .addOption(
      new Option(
        '--category <category>',
        'for places that name no known category',
      ).choices(PLACE_CATEGORIES),
    )
    .option(
      '--column <field=header>',
      'read a field from this column; repeatable',
      collectColumn,
    );
  addKindCommand('events', 'import upcoming events from iCalendar')
    .argument('<file-or-url>')
    .option('--category <category>', "replace the calendar's categories");
  addKindCommand('routes', 'import one route from GPX')
    .argument('<file>')
    .addOption(
      new Option('--type <type>').choices(ROUTE_TYPES).makeOptionMandatory(),
    );
}
