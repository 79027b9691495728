import {type ChildProcess, fork} from 'node:child_process';
import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {pathToFileURL} from 'node:url';

import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import type {CoreContext} from '../../../context';
import {ImportError} from '../importIssues';
import type {ParseContext} from './parsedFile';
import type {
  ParserMessage,
  ParserOutputs,
  ParserRequest,
  ParserTask,
} from './parserProtocol';

const TIMEOUT_MS = 5 * MS_PER_MINUTE;
const MAX_HEAP_MB = 1024;
const MAX_ERROR_OUTPUT_LENGTH = 4000;

/** The parser's entry point is in this module's directory, both in the source and in the build. */
function startParserProcess(): ChildProcess {
  const extension = extname(import.meta.url);
  const loaderArguments =
    extension === '.ts'
      ? [
          '--import',
          pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
        ]
      : [];
  return fork(new URL(`./importParser${extension}`, import.meta.url), {
    execArgv: [...loaderArguments, `--max-old-space-size=${MAX_HEAP_MB}`],
    env: {...process.env, TZ: 'UTC'},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: TIMEOUT_MS,
  });
}

/**
 * Runs `task` in a child process. That keeps the event loop free, bounds time and memory, and gives the
 * opening_hours library a time zone without daylight saving, which a worker thread could not have.
 */
export function runParser<Task extends ParserTask>(
  {municipality, clock}: Pick<CoreContext, 'municipality' | 'clock'>,
  task: Task,
  onProgress?: ParseContext['onProgress'],
): Promise<ParserOutputs[Task['kind']]> {
  const {timeZone, locale, countryCode, regionName, boundingBox} = municipality;
  const request: ParserRequest = {
    task,
    town: {timeZone, locale, countryCode, regionName, boundingBox},
    now: clock.getNow(),
  };

  return new Promise((resolve, reject) => {
    const child = startParserProcess();
    const entries: unknown[] = [];
    let errorOutput = '';
    child.stderr?.on('data', (chunk: Buffer) => {
      errorOutput = (errorOutput + chunk.toString()).slice(
        -MAX_ERROR_OUTPUT_LENGTH,
      );
    });
    child.on('message', (message: ParserMessage) => {
      switch (message.type) {
        case 'progress':
          onProgress?.(message.completedCount, message.totalCount);
          break;
        case 'entries':
          entries.push(...message.entries);
          break;
        case 'succeeded':
          resolve({
            ...message.summary,
            entries,
          } as ParserOutputs[Task['kind']]);
          break;
        case 'failed':
          reject(
            new ImportError(
              message.issue.code,
              message.issue.params,
              message.issue.table,
            ),
          );
          break;
      }
    });
    child.on('error', reject);
    // After a final message the promise is settled, and this has no effect.
    child.on('close', (exitCode, signal) => {
      const hasExceededLimit = child.killed || signal === 'SIGABRT';
      reject(
        hasExceededLimit
          ? new ImportError('file_too_complex')
          : new Error(
              `parser process ended with code (${String(exitCode ?? signal)}): ${errorOutput}`,
            ),
      );
    });
    child.send(request);
  });
}
