import { build, preview } from 'vite';

/** Serves a production build of the browser entry, on a free port, while `work` runs. */
export async function withPreviewServer(work: (url: string) => Promise<void>): Promise<void> {
  await build({ logLevel: 'error' });
  const server = await preview({ preview: { port: 0 } });
  try {
    await work(server.resolvedUrls?.local[0] ?? '');
  } finally {
    await server.close();
  }
}
