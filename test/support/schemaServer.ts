import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const ID_SCHEMA =
  '<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema"><xs:element name="id" type="xs:string"/></xs:schema>';
export const MAX_SCHEMA_BYTES = 2 * 1024 * 1024;

type RouteHandler = (response: ServerResponse) => void;

/** A response body, which is served as XML with status 200, or a handler. */
type Route = string | Uint8Array | RouteHandler;

export interface SchemaServer {
  /** Every request received, in order. */
  readonly requests: { readonly path: string; readonly headers: IncomingHttpHeaders }[];
  getUrl(path: string): string;
  close(): Promise<void>;
}

export function redirectTo(location: string, status = 302): RouteHandler {
  return response => response.writeHead(status, { Location: location }).end();
}

function respondAfterTimeout(response: ServerResponse) {
  const timer = setTimeout(() => response.end(ID_SCHEMA), 20_000);
  response.on('close', () => clearTimeout(timer));
}

function respondWithoutCorsHeader(response: ServerResponse) {
  response.removeHeader('Access-Control-Allow-Origin');
  response.end(ID_SCHEMA);
}

function respondWithHtmlPage(response: ServerResponse) {
  response.setHeader('Content-Type', 'text/html');
  response.end('<!doctype html><html><meta charset=utf-8><title>Sign in</title><p>Sign in</html>');
}

function respondNotFound(response: ServerResponse) {
  response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
}

const BUILT_IN_ROUTES: Record<string, Route> = {
  '/schema.xsd': ID_SCHEMA,
  '/delayed.xsd': respondAfterTimeout,
  '/redirect.xsd': redirectTo('/schema.xsd'),
  '/redirect-loop.xsd': redirectTo('/redirect-loop.xsd'),
  '/oversized.xsd': ID_SCHEMA.padEnd(MAX_SCHEMA_BYTES + 1),
  '/page.html': respondWithHtmlPage,
  '/no-cors.xsd': respondWithoutCorsHeader,
};

/** Serves `routes` and the built-in routes, by path, on a free loopback port. Other paths are 404. */
export async function startSchemaServer(routes: Record<string, Route> = {}): Promise<SchemaServer> {
  const requests: SchemaServer['requests'] = [];
  const server = createServer(({ url: path = '/', headers }, response) => {
    requests.push({ path, headers });
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Type', 'application/xml');
    const route = routes[path] ?? BUILT_IN_ROUTES[path] ?? respondNotFound;
    if (typeof route === 'function') route(response);
    else response.end(route);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    getUrl: path => `http://127.0.0.1:${port}${path}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
