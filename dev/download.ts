import type { OutputFile } from '../src/platform/files';

const URL_LIFETIME_MS = 10_000;

export function createBrowserFile({ name, mimeType, bytes }: OutputFile): File {
  return new File([bytes.slice()], name, { type: mimeType });
}

export function downloadFile(name: string, bytes: Uint8Array): void {
  const link = document.createElement('a');
  // With a specific type, the browser would change an extension that it does not expect.
  link.href = URL.createObjectURL(
    createBrowserFile({ name, bytes, mimeType: 'application/octet-stream' }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
