import { clipboard } from '../../src/platform/phone/clipboard';
import { describeOn } from './support/describeOn';
import { device } from './support/device';

it('reads the text that it wrote', async () => {
  await clipboard.writeText('<r>é</r>');
  expect(await clipboard.readText()).toBe('<r>é</r>');
});

describeOn('android', () => {
  it('rejects an image clip instead of returning "null"', async () => {
    device.clipboardText = null;
    await expect(clipboard.readText()).rejects.toThrow('No text found to paste.');
  });
});

describeOn('ios', () => {
  it('reads the word "null" as text', async () => {
    device.clipboardText = 'null';
    expect(await clipboard.readText()).toBe('null');
  });
});
