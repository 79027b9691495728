import type {FastifyReply} from 'fastify';

interface BytesResponse {
  bytes: Buffer;
  contentType: string;
  cacheControl: string;
}

/** Sends a body that is already encoded. Fastify does not pass a Buffer through the response schema. */
export function sendBytes(
  reply: FastifyReply,
  {bytes, contentType, cacheControl}: BytesResponse,
): void {
  void reply
    .type(contentType)
    .header('cache-control', cacheControl)
    .send(bytes);
}
