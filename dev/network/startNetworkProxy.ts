import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';

import {CONNECTIVITY_PATH} from './paths';
import {startListening, type RunningServer} from './startListening';

function allowCrossOriginUse(
  request: IncomingMessage,
  response: ServerResponse,
) {
  response.setHeader('access-control-allow-origin', '*');
  response.setHeader('access-control-expose-headers', '*');
  response.setHeader('access-control-allow-methods', '*');
  response.setHeader(
    'access-control-allow-headers',
    request.headers['access-control-request-headers'] ?? '',
  );
  response.setHeader('access-control-max-age', '600');
}

function forwardRequest(
  apiUrl: string,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const {method, headers, url: path} = request;
  const upstreamRequest = sendRequest(
    apiUrl,
    {method, headers, path, agent: false},
    upstream => {
      response.writeHead(upstream.statusCode ?? 502, {
        ...upstream.headers,
        'cross-origin-resource-policy': 'cross-origin',
      });
      upstream.on('error', () => response.destroy()).pipe(response);
    },
  );
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

/**
 * Starts the network between one browser phone and the API. It adds the CORS headers that only a browser needs.
 * After `POST CONNECTIVITY_PATH/offline` it drops open and new connections, until `POST CONNECTIVITY_PATH/online`.
 */
export function startNetworkProxy({
  apiUrl,
  port,
}: {
  apiUrl: string;
  port: number;
}): Promise<RunningServer> {
  let isConnected = true;
  const openResponses = new Set<ServerResponse>();

  const server = createServer((request, response) => {
    allowCrossOriginUse(request, response);
    if (request.url?.startsWith(CONNECTIVITY_PATH)) {
      isConnected = request.url === `${CONNECTIVITY_PATH}/online`;
      if (!isConnected)
        for (const openResponse of openResponses) openResponse.destroy();
      response.writeHead(204).end();
    } else if (!isConnected) {
      response.destroy();
    } else if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else {
      openResponses.add(response);
      response.on('close', () => openResponses.delete(response));
      forwardRequest(apiUrl, request, response);
    }
  });
  return startListening(server, port);
}
