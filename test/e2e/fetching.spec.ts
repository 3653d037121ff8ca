import { createSchemaText, ORDER, ORDER_SCHEMA, XSI_DECLARATION } from '../support/orderFixtures';
import { redirectTo, startSchemaServer } from '../support/schemaServer';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screenTour';

let server;

test.beforeEach(async () => {
  server = await startSchemaServer({
    '/s.xsd': redirectTo('/v2/s.xsd'),
    '/v2/s.xsd': createSchemaText('<xs:include schemaLocation="t.xsd"/>'),
    '/v2/t.xsd': ORDER_SCHEMA,
  });
});

test.afterEach(() => server.close());

const listRequestedPaths = () => server.requests.map(request => request.path);

test('an include resolves against the URL after a redirect', async ({ app }) => {
  await app.openFile(ORDER);
  await app.validateWithUrl(server.getUrl('/s.xsd'));
  await expect(app.verdict).toContainText('Matches s.xsd.');
  expect(listRequestedPaths()).toEqual(['/s.xsd', '/v2/s.xsd', '/v2/t.xsd']);
});

for (const [path, message] of [
  ['/missing.xsd', /Schema fetch failed: HTTP 404/],
  ['/delayed.xsd', /Schema fetch failed: .*15 seconds/],
  ['/redirect-loop.xsd', /Schema fetch failed: /],
  ['/oversized.xsd', /Schema fetch failed: .*2 MB.*[Pp]ick/],
  ['/page.html', /Schema fetch failed: the address gave a web page/],
  ['/no-cors.xsd', /Schema fetch failed: .*cross-origin.*pick the file/],
]) {
  test(`${path} gives a fetch issue and no verdict of valid`, async ({ app }) => {
    await app.openFile(ORDER);
    await app.validateWithUrl(server.getUrl(path));
    await expect(app.issues).toHaveText([message], { timeout: 30_000 });
    await expect(app.verdict).toContainText('A schema could not be loaded');
  });
}

test('a slow fetch shows progress and can be cancelled', async ({ app, page }) => {
  await app.openFile(ORDER);
  await app.validateWithUrl(server.getUrl('/delayed.xsd'));
  await expect(page.getByTestId('task-progress')).toContainText('Validating…');
  await app.tapButton('Cancel');
  await expect(page.getByTestId('task-progress')).toBeHidden();
  await expect(app.verdict).toBeHidden();
});

test('an address in a picked schema is fetched only after "Fetch and run"', async ({ app }) => {
  await app.openFile(ORDER);
  await app.validateWithFiles({
    'main.xsd': createSchemaText(`<xs:include schemaLocation="${server.getUrl('/v2/t.xsd')}"/>`),
  });
  expect(listRequestedPaths()).toEqual([]);
  await app.tapButton('Fetch and run');
  await expect(app.verdict).toContainText('Matches main.xsd.');
});

test('"Clear cached schemas" makes the next Run fetch again', async ({ app }) => {
  await app.openFile(ORDER);
  await app.validateWithUrl(server.getUrl('/v2/t.xsd'));
  await app.verdict.waitFor();
  await app.tapButton('Back');
  await app.chooseMenuItem('Settings');
  await app.tapButton('Clear cached schemas');
  await app.tapButton('Back');
  await app.tapButton('Validate');
  await app.tapButton('Run');
  await expect.poll(listRequestedPaths).toEqual(['/v2/t.xsd', '/v2/t.xsd']);
});

test('the only request that leaves the app is the schema GET after Run', async ({
  app,
  context,
  baseURL,
}) => {
  const url = server.getUrl('/v2/t.xsd');
  const requests = [];
  context.on('request', request => {
    const isOwnAsset =
      request.url().startsWith(`${baseURL}/assets/`) || request.url().startsWith('blob:');
    if (!isOwnAsset) requests.push([request.method(), request.url(), request.headers().accept]);
  });
  await visitEveryScreen(app, async () => expect(requests).toEqual([]));
  await app.openFile(
    ORDER.replace('>', ` ${XSI_DECLARATION} xsi:noNamespaceSchemaLocation="${url}">`),
  );
  await app.tapButton('Validate');
  await app.chooseOption('Hint');
  await app.page.getByText(url).waitFor();
  expect(requests).toEqual([]);
  await app.tapButton('Run');
  await expect(app.verdict).toContainText('Matches t.xsd.');
  expect(requests).toEqual([['GET', url, 'application/xml, text/xml']]);
});
