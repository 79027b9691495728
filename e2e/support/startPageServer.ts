import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';

import {
  startListening,
  type RunningServer,
} from '../../dev/network/startListening';
import {BUILD_DIRECTORY} from './buildPhonePage';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.bundle': 'text/javascript; charset=utf-8',
};

/** Serves the built phone page on a free port. */
export function startPageServer(): Promise<RunningServer> {
  const server = createServer((request, response) => {
    const {pathname} = new URL(request.url ?? '/', 'http://localhost');
    readFile(path.join(BUILD_DIRECTORY, pathname)).then(
      content =>
        response
          .writeHead(200, {
            'content-type':
              CONTENT_TYPES[path.extname(pathname)] ??
              'application/octet-stream',
            'cache-control': 'max-age=3600',
          })
          .end(content),
      () => response.writeHead(404).end(),
    );
  });
  return startListening(server, 0);
}
