import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Listens on loopback until the test of `context` ends, and records each request.
 * `getResponse(request)` returns `{ status, body }`.
 */
export async function startMockServer(context, getResponse, server = createServer()) {
  const requests = [];
  server.on('request', async (incomingRequest, response) => {
    const { method, url, headers } = incomingRequest;
    const request = { method, url, headers, body: await text(incomingRequest) };
    requests.push(request);
    const { status, body } = getResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => void server.close());
  return { host: `127.0.0.1:${server.address().port}`, requests };
}
