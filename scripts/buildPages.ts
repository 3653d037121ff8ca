// Bundles each WebView page into a TypeScript module that exports its HTML as one string, which
// Metro and Vite import without a plugin.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'src/generated';

async function bundleScript(
  entryPoint: string,
  define: Record<string, string> = {},
): Promise<string> {
  const result = await build({
    entryPoints: [entryPoint],
    define,
    bundle: true,
    minify: true,
    write: false,
    // The oldest WebViews that the app supports.
    target: ['safari15.4', 'chrome100'],
  });
  return result.outputFiles[0].text;
}

function renderPage(title: string, bundle: string): string {
  // In an inline script, "<!--" changes how the HTML parser looks for the end of the script.
  const script = bundle.replaceAll('<!--', '\\x3C!--');
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'; worker-src blob:; base-uri 'none'; form-action 'none'`;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<title>${title}</title></head><body><script>${script}</script></body></html>`,
  ].join('');
}

async function writePage(
  name: string,
  title: string,
  define?: Record<string, string>,
): Promise<void> {
  const html = renderPage(title, await bundleScript(`src/${name}/page/main.ts`, define));
  const source = `export const ${name}PageHtml: string = ${JSON.stringify(html)};\n`;
  await writeFile(`${OUTPUT_DIRECTORY}/${name}Page.ts`, source);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const workerSource = await bundleScript('src/engine/page/worker.ts');
await Promise.all([
  writePage('engine', 'XML engine', { WORKER_SOURCE: JSON.stringify(workerSource) }),
  writePage('editor', 'XML source'),
  writePage('compare', 'Comparison'),
]);
