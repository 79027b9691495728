/**
 * The API serves data and images, never a document that a browser should run or frame. These are constants because
 * @fastify/helmet rebuilds its middleware for each request, which is a large part of the cost of a cached response.
 */
export const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};
