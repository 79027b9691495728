// The entry point of the child process that runParser starts. It answers one request and exits.

import {once} from 'node:events';

import {ImportError} from '../importIssues';
import type {ParseContext} from './parsedFile';
import type {ParserMessage, ParserRequest, ParserTask} from './parserProtocol';
import {splitIntoBatches} from './splitIntoBatches';

function sendMessage(message: ParserMessage): Promise<unknown> {
  return new Promise(resolve => process.send?.(message, resolve));
}

/** Loads only the parser that the task needs, because their libraries are large. */
async function runTask(
  task: ParserTask,
  context: ParseContext,
): Promise<{entries: unknown[]}> {
  switch (task.kind) {
    case 'places': {
      const {parsePlaces} = await import('../places/parsePlaces');
      return parsePlaces(task.file.bytes, task, context);
    }
    case 'events': {
      const {parseEvents} = await import('../events/parseEvents');
      return parseEvents(task.file.bytes, task.category, context);
    }
    case 'routes': {
      const {parseRoutes} = await import('../routes/parseGpx');
      return parseRoutes(task.file, task.type, context);
    }
    case 'gpx': {
      const {parseGpx} = await import('../routes/parseGpx');
      return {entries: [], ...parseGpx(task.file, context)};
    }
    case 'hours': {
      const {createHoursConverter} = await import('../hours/hoursConverter');
      const convertHours = createHoursConverter(context);
      return {
        entries: task.expressions.map(expression => ({
          expression,
          ...convertHours(expression),
        })),
      };
    }
  }
}

const [{task, town, now}] = (await once(process, 'message')) as [ParserRequest];
try {
  const {entries, ...summary} = await runTask(task, {
    town,
    now,
    onProgress: (completedCount, totalCount) =>
      void sendMessage({type: 'progress', completedCount, totalCount}),
  });
  for (const batch of splitIntoBatches(entries))
    await sendMessage({type: 'entries', entries: batch});
  await sendMessage({type: 'succeeded', summary});
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  await sendMessage({type: 'failed', issue: error.issue});
}
