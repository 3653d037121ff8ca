import type { Frame, Page } from '@playwright/test';
import axe from 'axe-core';
import { createRpcEndpoint, READY_MESSAGE, type Remote } from '../../../src/bridge/rpc';
import type { EditorOptions } from '../../../src/editor/protocol';

export const DEFAULT_OPTIONS: EditorOptions = {
  isDark: false,
  fontSize: 14,
  wrap: false,
  indent: 2,
  colors: {
    background: 'white',
    text: 'black',
    gutterBackground: 'whitesmoke',
    gutterText: 'darkslategray',
    cursor: 'blue',
    selection: 'lavender',
    activeLine: 'transparent',
    matchingTag: 'aliceblue',
    error: 'firebrick',
    warning: 'saddlebrown',
    insertedBackground: 'honeydew',
    deletedBackground: 'mistyrose',
    tag: 'rgb(0, 0, 140)',
    attributeName: 'rgb(110, 40, 0)',
    attributeValue: 'rgb(0, 80, 0)',
    comment: 'rgb(70, 70, 70)',
    cdata: 'rgb(0, 80, 90)',
    declaration: 'rgb(110, 0, 110)',
  },
};

/** Precedes the page's content security policy, which would block it. */
const CHANNEL_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: text => parent.postMessage(text, '*') }</script>";

interface HostedPage<Api> {
  readonly api: Remote<Api>;
  readonly frame: Frame;
}

/** Runs a generated page in a sandboxed iframe that fills the viewport, and connects to it. */
export async function hostPage<Api>(
  page: Page,
  html: string,
  events: object = {},
): Promise<HostedPage<Api>> {
  const getFrame = () => page.frames()[1];
  const endpoint = createRpcEndpoint<Api>(events, message => {
    getFrame()
      .evaluate(data => window.dispatchEvent(new MessageEvent('message', { data })), message)
      .catch(() => endpoint.close());
  });
  let resolveReady = () => {};
  const ready = new Promise<void>(resolve => (resolveReady = resolve));
  await page.exposeFunction('postToHost', (message: string) =>
    message === READY_MESSAGE ? resolveReady() : endpoint.receiveMessage(message),
  );
  await page.setContent(`<!doctype html><html lang="en"><title>Host</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>iframe { position: fixed; inset: 0; width: 100%; height: 100%; border: 0 }</style>
    <script>addEventListener('message', event => postToHost(event.data))</script>
    <main><button>After the page</button></main>`);
  await page.evaluate(
    srcdoc => {
      const iframe = Object.assign(document.createElement('iframe'), { title: 'Page', srcdoc });
      iframe.sandbox.add('allow-scripts');
      document.querySelector('main')?.prepend(iframe);
    },
    html.replace('<head>', `<head>${CHANNEL_SCRIPT}`),
  );
  await ready;
  return { api: endpoint.call, frame: getFrame() };
}

export async function findAccessibilityViolations(frame: Frame): Promise<axe.Result[]> {
  await frame.evaluate(axe.source);
  const { violations } = await frame.evaluate<axe.AxeResults>('axe.run()');
  return violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
}

/** A pretty-printed document of about 100 bytes a record. */
export function createRecords(recordCount: number): string {
  const records = Array.from(
    { length: recordCount },
    (_, index) =>
      `  <item id="${index}">\n    <name>Product ${index}</name>\n` +
      `    <price currency="EUR">${index % 97}.50</price>\n  </item>\n`,
  );
  return `<catalog>\n${records.join('')}</catalog>`;
}

export function minify(text: string): string {
  return text.replace(/>\s+</g, '><');
}

/** Makes `createRecords` produce just under 5 MB. */
export const LARGE_RECORD_COUNT = 50_000;
