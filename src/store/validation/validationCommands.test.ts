import { zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { launchApp, launchWithFile } from '../../../test/support/headlessApp';
import { ORDER, ORDER_SCHEMA, XSI_DECLARATION } from '../../../test/support/orderFixtures';
import { applyFix } from '../check/fixCommands';
import { checkDocument } from '../check/liveCheck';
import { cancelEngineTask } from '../feedback/tasks';
import { applyRemedy, pickSchemaFiles, runValidation } from './validationCommands';
import { schemaChoiceChanged, targetChanged } from './validationSlice';

const URL = 'https://schemas.example/order.xsd';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function validateWithUrl() {
  const app = await launchWithFile(ORDER);
  app.device.schemasByUrl.set(URL, ORDER_SCHEMA);
  await app.runCommand(schemaChoiceChanged({ source: 'url', url: URL }));
  await app.runCommand(runValidation());
  return app;
}

async function validateWithFile(name, contents) {
  const app = await launchWithFile(ORDER);
  app.device.chosenNames = [app.device.putFile(name, contents).name];
  await app.runCommand(pickSchemaFiles());
  await app.runCommand(runValidation());
  return app;
}

describe('a fetched schema', () => {
  it('is cached for the next Run', async () => {
    const app = await validateWithUrl();
    await app.runCommand(runValidation());
    expect(app.device.fetchedUrls).toEqual([URL]);
  });

  it('refills a new engine without another request', async () => {
    const app = await validateWithUrl();
    app.engine.restart();
    await app.replaceText('new', 'neu');
    await app.runCommand(checkDocument());
    expect([app.state.check.verdict, app.device.fetchedUrls.length]).toEqual(['invalid', 1]);
  });

  it('stays chosen when another schema is added to it', async () => {
    const app = await validateWithUrl();
    app.device.chosenNames = [app.device.putFile('other.xsd', ORDER_SCHEMA).name];
    await app.runCommand(applyRemedy({ kind: 'addSchema' }));
    expect(app.state.validation.choice.source).toBe('url');
  });

  it('is remembered with the recent file, but waits for Run', async () => {
    const app = await launchApp((await validateWithUrl()).device);
    await app.openFile('a.xml');
    expect([app.state.validation.choice.url, app.device.fetchedUrls.length]).toEqual([URL, 1]);
  });
});

it('reads a remembered schema file again when its document is reopened', async () => {
  const app = await launchApp((await validateWithFile('order.xsd', ORDER_SCHEMA)).device);
  app.device.putFile('order.xsd', ORDER_SCHEMA.replace('"new"', '"open"'));
  await app.openFile('a.xml');
  expect(app.state.check.verdict).toBe('invalid');
});

it('reads a schema saved as UTF-16 from an archive made on macOS', async () => {
  const archive = zipSync({
    'My Schemas/ORDER.XSD': Buffer.from(`\ufeff${ORDER_SCHEMA}`, 'utf16le'),
    '__MACOSX/._ORDER.XSD': new Uint8Array(9),
  });
  expect((await validateWithFile('S.ZIP', archive)).state.validation.report.verdict).toBe('valid');
});

it.each([
  [
    'unpacks past 50 MB',
    () => zipSync({ 'a.xsd': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
    's.zip unpacks to more than the limit of 50 MB.',
  ],
  [
    'has no schemas',
    () => zipSync({ 'a.txt': new Uint8Array(1) }),
    's.zip has no .xsd or .wsdl files.',
  ],
  [
    'is cut short',
    () => zipSync({ 'a.xsd': new Uint8Array(99) }).slice(0, 40),
    's.zip cannot be unpacked. It may be damaged or have a password.',
  ],
])('names an archive that %s', async (_fault, createArchive, message) => {
  const { report } = (await validateWithFile('s.zip', createArchive())).state.validation;
  expect(report).toMatchObject({ verdict: 'schemaFailed', issues: [{ message }] });
});

describe('changing the schema choice', () => {
  async function startSlowRun() {
    const app = await validateWithFile('order.xsd', ORDER_SCHEMA.replace('"new"', '"open"'));
    let resolveRead;
    app.device.beforeOperation = operation =>
      operation === 'user.readFile' ? new Promise(resolve => (resolveRead = resolve)) : undefined;
    await app.runCommand(runValidation());
    const finishRead = () => {
      resolveRead();
      return app.waitUntilIdle();
    };
    return { app, finishRead };
  }

  it('withdraws the live verdict of the earlier schema', async () => {
    const app = await validateWithUrl();
    await app.runCommand(schemaChoiceChanged({ source: 'none' }));
    expect(app.state.check.verdict).toBe('wellFormed');
  });

  it('drops the result of a Run that was started before', async () => {
    const { app, finishRead } = await startSlowRun();
    await app.runCommand(schemaChoiceChanged({ source: 'url', url: URL }));
    await finishRead();
    expect(app.state.validation.report).toBeNull();
  });

  it('is not undone by a cancelled Run that finishes late', async () => {
    const { app, finishRead } = await startSlowRun();
    await app.runCommand(cancelEngineTask());
    app.device.schemasByUrl.set(URL, ORDER_SCHEMA);
    await app.runCommand(schemaChoiceChanged({ source: 'url', url: URL, files: [] }));
    await app.runCommand(runValidation());
    await finishRead();
    await app.runCommand(checkDocument());
    expect(app.state.check.verdict).toBe('valid');
  });
});

it('checks again when the validated element changes', async () => {
  const app = await validateWithUrl();
  await app.runCommand(targetChanged({ start: ORDER.indexOf('<id>'), ordinal: 0, name: 'id' }));
  expect(app.state.check.verdict).toBe('partlyChecked');
});

it('does not fetch a hint that is typed after a Run', async () => {
  const app = await launchWithFile(
    `<order ${XSI_DECLARATION} xsi:noNamespaceSchemaLocation="${URL}"><id/></order>`,
  );
  app.device.schemasByUrl.set(URL, ORDER_SCHEMA);
  await app.runCommand(schemaChoiceChanged({ source: 'hint' }));
  await app.runCommand(runValidation());
  await app.replaceText('<id/>', `<v xmlns="urn:t" xsi:schemaLocation="urn:t ${URL}?2"/>`);
  await app.runCommand(checkDocument());
  expect([app.state.check.verdict, app.device.fetchedUrls]).toEqual(['schemaFailed', [URL]]);
});

it('applies a fix to one issue after a double tap', async () => {
  const app = await launchWithFile('<r>a & b & c</r>');
  const issue = app.state.check.fatalIssue;
  const [title] = app.engine.page.api.listFixTitles(issue, null);
  app.startCommand(applyFix(issue, title));
  await app.runCommand(applyFix(issue, title));
  expect(app.state.history.undoSteps).toHaveLength(1);
});
