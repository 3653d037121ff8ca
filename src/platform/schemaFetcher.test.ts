import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  ID_SCHEMA,
  MAX_SCHEMA_BYTES,
  redirectTo,
  startSchemaServer,
} from '../../test/support/schemaServer';
import { createSchemaFetcher } from './schemaFetcher';

const TOO_LARGE_MESSAGE =
  'Schema fetch failed: the schema is larger than 2 MB. Download it and pick the file instead.';
const SCHEME_MESSAGE = 'Schema fetch failed: only http and https addresses can be fetched.';
const TIMEOUT_MESSAGE = 'Schema fetch failed: timed out after 15 seconds.';

async function startServer(routes = {}) {
  const server = await startSchemaServer(routes);
  onTestFinished(() => server.close());
  return server;
}

function fetchSchema(url, signal = new AbortController().signal) {
  return createSchemaFetcher('no response.').fetchSchema(url, signal);
}

/** Routes from /0 to /schema.xsd through `redirectCount` redirects. */
function createRedirectChain(redirectCount) {
  return Object.fromEntries(
    Array.from({ length: redirectCount }, (_, index) => [
      `/${index}`,
      redirectTo(index === redirectCount - 1 ? '/schema.xsd' : `/${index + 1}`),
    ]),
  );
}

/** A route that the test answers itself, through the `response` promise. */
function createManualRoute() {
  let handler;
  const response = new Promise(resolve => (handler = resolve));
  return { handler, response };
}

// In Node, axios would send loopback requests through a proxy that the environment names.
beforeEach(() => void vi.stubEnv('no_proxy', '*'));
afterEach(() => void vi.useRealTimers());

describe('the request', () => {
  it('returns the body and the URL', async () => {
    const url = (await startServer()).getUrl('/schema.xsd');
    expect(await fetchSchema(url)).toEqual({
      finalUrl: url,
      bytes: new TextEncoder().encode(ID_SCHEMA),
    });
  });

  it('leaves the bytes of a UTF-16 schema undecoded', async () => {
    const bytes = new Uint8Array(Buffer.from(`\uFEFF${ID_SCHEMA}`, 'utf16le'));
    const server = await startServer({ '/utf16.xsd': bytes });
    expect((await fetchSchema(server.getUrl('/utf16.xsd'))).bytes).toEqual(bytes);
  });

  it('asks for XML', async () => {
    const server = await startServer();
    await fetchSchema(server.getUrl('/schema.xsd'));
    expect(server.requests[0].headers.accept).toBe('application/xml, text/xml');
  });

  it('reports a status outside 2xx', async () => {
    const server = await startServer();
    await expect(fetchSchema(server.getUrl('/missing.xsd'))).rejects.toThrow(
      /^Schema fetch failed: HTTP 404$/,
    );
  });

  it('gives the caller’s reason for a failure without a status', async () => {
    const server = await startServer({ '/reset.xsd': response => response.destroy() });
    await expect(fetchSchema(server.getUrl('/reset.xsd'))).rejects.toThrow(
      'Schema fetch failed: no response.',
    );
  });

  it.each([import.meta.url, 'data:text/xml,<a/>', 'schema.xsd', ''])(
    'refuses a URL that is not http or https (%#)',
    async url => {
      await expect(fetchSchema(url)).rejects.toThrow(SCHEME_MESSAGE);
    },
  );
});

describe('redirects', () => {
  it.each([301, 302, 303, 307, 308])('follows status %i to the final URL', async status => {
    const server = await startServer({ '/old.xsd': redirectTo('/schema.xsd', status) });
    const { finalUrl } = await fetchSchema(server.getUrl('/old.xsd'));
    expect(finalUrl).toBe(server.getUrl('/schema.xsd'));
  });

  it('resolves each location against the URL that redirected', async () => {
    const server = await startServer({
      '/v1/s.xsd': redirectTo('../v2/s.xsd'),
      '/v2/s.xsd': redirectTo('t.xsd'),
      '/v2/t.xsd': ID_SCHEMA,
    });
    const { finalUrl } = await fetchSchema(server.getUrl('/v1/s.xsd'));
    expect(finalUrl).toBe(server.getUrl('/v2/t.xsd'));
  });

  it('keeps the escapes of a signed location', async () => {
    const path = '/a%2Fb/http://c/d%20e.xsd?signature=x%2By%3D&scope=a%2Fb';
    const server = await startServer({ '/s.xsd': redirectTo(path), [path]: ID_SCHEMA });
    expect((await fetchSchema(server.getUrl('/s.xsd'))).finalUrl).toBe(server.getUrl(path));
  });

  it('follows 10 redirects', async () => {
    const server = await startServer(createRedirectChain(10));
    expect((await fetchSchema(server.getUrl('/0'))).finalUrl).toBe(server.getUrl('/schema.xsd'));
  });

  it('refuses the 11th redirect', async () => {
    const server = await startServer(createRedirectChain(11));
    await expect(fetchSchema(server.getUrl('/0'))).rejects.toThrow(
      'Schema fetch failed: more than 10 redirects.',
    );
  });

  it('refuses a redirect to a local file', async () => {
    const server = await startServer({ '/s.xsd': redirectTo(import.meta.url) });
    await expect(fetchSchema(server.getUrl('/s.xsd'))).rejects.toThrow(SCHEME_MESSAGE);
  });

  it('reports the status of a redirect without a location', async () => {
    const server = await startServer({ '/s.xsd': response => response.writeHead(302).end() });
    await expect(fetchSchema(server.getUrl('/s.xsd'))).rejects.toThrow('HTTP 302');
  });
});

describe('the size limit', () => {
  it('accepts exactly 2 MB', async () => {
    const server = await startServer({ '/large.xsd': ID_SCHEMA.padEnd(MAX_SCHEMA_BYTES) });
    expect((await fetchSchema(server.getUrl('/large.xsd'))).bytes.length).toBe(MAX_SCHEMA_BYTES);
  });

  it('refuses one byte more', async () => {
    const server = await startServer();
    await expect(fetchSchema(server.getUrl('/oversized.xsd'))).rejects.toThrow(TOO_LARGE_MESSAGE);
  });

  it('stops a response of unknown length without waiting for its end', async () => {
    const server = await startServer({
      '/endless.xsd': response => response.write(' '.repeat(MAX_SCHEMA_BYTES + 1)),
    });
    await expect(fetchSchema(server.getUrl('/endless.xsd'))).rejects.toThrow(TOO_LARGE_MESSAGE);
  });

  it('applies to the decompressed size', async () => {
    const body = gzipSync(' '.repeat(MAX_SCHEMA_BYTES + 1));
    const server = await startServer({
      '/gzip.xsd': response => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
    });
    await expect(fetchSchema(server.getUrl('/gzip.xsd'))).rejects.toThrow(TOO_LARGE_MESSAGE);
  });
});

describe('the timeout', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));

  it('accepts a response just before 15 seconds', async () => {
    const route = createManualRoute();
    const url = (await startServer({ '/slow.xsd': route.handler })).getUrl('/slow.xsd');
    const result = fetchSchema(url);
    const response = await route.response;
    vi.advanceTimersByTime(14_999);
    response.end(ID_SCHEMA);
    expect((await result).finalUrl).toBe(url);
  });

  it('expires 15 seconds after the first request, across redirects', async () => {
    const [first, second] = [createManualRoute(), createManualRoute()];
    const server = await startServer({ '/first': first.handler, '/second': second.handler });
    const result = fetchSchema(server.getUrl('/first'));
    const firstResponse = await first.response;
    vi.advanceTimersByTime(10_000);
    redirectTo('/second')(firstResponse);
    await second.response;
    vi.advanceTimersByTime(5_000);
    await expect(result).rejects.toThrow(TIMEOUT_MESSAGE);
  });
});

describe('cancellation', () => {
  it('rejects a pending fetch', async () => {
    const server = await startServer();
    const controller = new AbortController();
    const result = fetchSchema(server.getUrl('/delayed.xsd'), controller.signal);
    await vi.waitUntil(() => server.requests.length === 1);
    controller.abort();
    await expect(result).rejects.toThrow('Schema fetch failed: cancelled.');
  });

  it('sends nothing when the signal is already aborted', async () => {
    const server = await startServer();
    await expect(fetchSchema(server.getUrl('/schema.xsd'), AbortSignal.abort())).rejects.toThrow();
    expect(server.requests).toEqual([]);
  });
});
