import axios, { type AxiosResponse } from 'axios';
import { resolve as resolveUrl } from 'fast-uri';
import type { SchemaFetcher, SchemaResponse } from './platform';

const TIMEOUT_SECONDS = 15;
const MAX_MEGABYTES = 2;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const MAX_REDIRECTS = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const HTTP_URL_PATTERN = /^https?:\/\//i;

const TIMEOUT_REASON = `timed out after ${TIMEOUT_SECONDS} seconds.`;
const TOO_LARGE_REASON = `the schema is larger than ${MAX_MEGABYTES} MB. Download it and pick the file instead.`;

class SchemaFetchError extends Error {
  constructor(reason: string) {
    super(`Schema fetch failed: ${reason}`);
  }
}

/** React Native's AbortController drops the argument of `abort`, so the reason is kept here. */
class FetchController {
  private readonly abortController = new AbortController();
  readonly signal = this.abortController.signal;
  abortReason: string | null = null;

  abort(reason: string): void {
    this.abortReason ??= reason;
    this.abortController.abort();
  }
}

function sendRequest(
  url: string,
  controller: FetchController,
): Promise<AxiosResponse<ArrayBuffer>> {
  // React Native's XMLHttpRequest would also read file:// and content:// URLs.
  if (!HTTP_URL_PATTERN.test(url)) {
    throw new SchemaFetchError('only http and https addresses can be fetched.');
  }
  return axios.get<ArrayBuffer>(url, {
    headers: { Accept: 'application/xml, text/xml' },
    responseType: 'arraybuffer',
    withCredentials: false,
    withXSRFToken: false,
    maxRedirects: 0,
    validateStatus: null,
    signal: controller.signal,
    // The XMLHttpRequest adapter ignores `maxContentLength`.
    onDownloadProgress: ({ loaded, total = 0 }) => {
      if (Math.max(loaded, total) > MAX_BYTES) controller.abort(TOO_LARGE_REASON);
    },
  });
}

function getRedirectLocation({ status, headers }: AxiosResponse): string | null {
  const location: unknown = headers.location;
  return REDIRECT_STATUSES.includes(status) && typeof location === 'string' ? location : null;
}

function readResponse(response: AxiosResponse<ArrayBuffer>, requestUrl: string): SchemaResponse {
  if (response.status < 200 || response.status > 299) {
    throw new SchemaFetchError(`HTTP ${response.status}`);
  }
  // Android's progress events count compressed bytes.
  if (response.data.byteLength > MAX_BYTES) throw new SchemaFetchError(TOO_LARGE_REASON);
  const { responseURL } = response.request as { responseURL?: string };
  return { finalUrl: responseURL || requestUrl, bytes: new Uint8Array(response.data) };
}

/**
 * Android returns each redirect to this loop (see MainApplication.kt). iOS and browsers follow
 * http and https redirects themselves, up to their own limit, and report `responseURL`.
 */
async function followRedirects(url: string, controller: FetchController): Promise<SchemaResponse> {
  let requestUrl = url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
    const response = await sendRequest(requestUrl, controller);
    const location = getRedirectLocation(response);
    if (location === null) return readResponse(response, requestUrl);
    requestUrl = resolveUrl(requestUrl, location);
  }
  throw new SchemaFetchError(`more than ${MAX_REDIRECTS} redirects.`);
}

/**
 * @param networkErrorReason Follows "Schema fetch failed: " when a request fails without an HTTP
 * status. The likely cause differs between a phone and a browser.
 */
export function createSchemaFetcher(networkErrorReason: string): SchemaFetcher {
  return {
    async fetchSchema(url, signal) {
      const controller = new FetchController();
      const cancelFetch = (): void => controller.abort('cancelled.');
      // The `timeout` option is per request, and on iOS it measures only idle time.
      const timer = setTimeout(() => controller.abort(TIMEOUT_REASON), TIMEOUT_SECONDS * 1000);
      if (signal.aborted) cancelFetch();
      signal.addEventListener('abort', cancelFetch);
      try {
        return await followRedirects(url, controller);
      } catch (error) {
        if (error instanceof SchemaFetchError) throw error;
        throw new SchemaFetchError(controller.abortReason ?? networkErrorReason);
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', cancelFetch);
      }
    },
  };
}
