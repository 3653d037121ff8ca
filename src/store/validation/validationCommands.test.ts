import { zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { launchApp, launchWithFile } from '../../../test/support/headlessApp';
import { ORDER, ORDER_SCHEMA } from '../../../test/support/orderFixtures';
import { checkDocument } from '../check/liveCheck';
import { pickSchemaFiles, runValidation } from './validationCommands';
import { schemaChoiceChanged } from './validationSlice';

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
