import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { MemoryDevice } from '../../test/support/memoryDevice';
import { listDrafts, readDraftData } from './draftStorage';
import { readRecentFiles } from './recentsStorage';
import { DEFAULT_SETTINGS, readSettings } from './settingsStorage';

// What version 1 stored. Every later release must read it, so these files never change.
const DIRECTORY = 'test/fixtures/storage-v1';

function loadVersion1(damageRecord = record => record) {
  const device = new MemoryDevice();
  const readRecord = path => damageRecord(readFileSync(`${DIRECTORY}/${path}`, 'utf8'));
  for (const key of ['settings', 'recents'])
    device.storedValues.set(key, readRecord(`${key}.json`));
  for (const name of readdirSync(`${DIRECTORY}/drafts`))
    device.privateFiles.set(name, Buffer.from(readRecord(`drafts/${name}`)));
  return device.createPlatform();
}

describe('version 1', () => {
  it('has readable settings', async () => {
    expect(await readSettings(loadVersion1().keyValueStorage)).toEqual({
      indent: 4,
      wrap: true,
      fontSize: 18,
    });
  });

  it('has recent files that are read whole', async () => {
    const { files } = JSON.parse(readFileSync(`${DIRECTORY}/recents.json`, 'utf8'));
    expect(await readRecentFiles(loadVersion1().keyValueStorage)).toEqual(files);
  });

  it('has a readable draft', async () => {
    const { privateFiles } = loadVersion1();
    const [draft] = await listDrafts(privateFiles);
    expect(draft).toMatchObject({
      uri: 'memory:/a.xml',
      fileFormat: { encoding: 'iso-8859-1', lineEnding: '\r\n' },
    });
    expect(String(await readDraftData(privateFiles, draft.id))).toBe('<r>\nnew é</r>');
  });
});

describe('damage', () => {
  it('to one setting costs only that setting', async () => {
    const { keyValueStorage } = loadVersion1(record =>
      record.replace('"fontSize":18', '"fontSize":99'),
    );
    expect(await readSettings(keyValueStorage)).toEqual({ indent: 4, wrap: true, fontSize: 14 });
  });

  it('to the whole settings record gives the defaults', async () => {
    expect(await readSettings(loadVersion1(record => record.slice(0, 9)).keyValueStorage)).toEqual(
      DEFAULT_SETTINGS,
    );
  });

  it('to one recent file costs only that file', async () => {
    const { keyValueStorage } = loadVersion1(record =>
      record.replace('"name":"a.xml"', '"name":7'),
    );
    expect(await readRecentFiles(keyValueStorage)).toMatchObject([{ handle: { name: 'b.xml' } }]);
  });

  it('to the metadata of a draft leaves its text within reach', async () => {
    const { privateFiles } = loadVersion1(record => record.replace('{"version"', ''));
    expect(await listDrafts(privateFiles)).toMatchObject([{ name: 'Recovered.xml', uri: null }]);
  });
});
