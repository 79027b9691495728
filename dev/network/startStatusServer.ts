import {createServer} from 'node:http';

import type {TownStatus} from '../preview/panel/townStatus';
import type {TownServer} from '../startTownServer';
import {startListening, type RunningServer} from './startListening';

interface StatusServerOptions {
  isDemo: boolean;
  /** The only origin that may read the status, which contains sign-in codes. */
  previewOrigin: string;
}

/** Serves the town and its mailbox to the control panel, on a free port. */
export function startStatusServer(
  {context, mailbox}: TownServer,
  {isDemo, previewOrigin}: StatusServerOptions,
): Promise<RunningServer> {
  const {name, center, boundingBox, timeZone} = context.municipality;
  const server = createServer((_request, response) => {
    const messages = mailbox.messages.map(
      ({attachments, ...message}) => message,
    );
    const status: TownStatus = {
      name,
      center,
      boundingBox,
      timeZone,
      isDemo,
      messages,
    };
    response
      .writeHead(200, {
        'content-type': 'application/json',
        'access-control-allow-origin': previewOrigin,
      })
      .end(JSON.stringify(status));
  });
  return startListening(server, 0);
}
