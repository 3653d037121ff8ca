import type { Scanner } from './scanner';

/** Production [15]. The scanner is at `<!--`. */
export function skipComment(scanner: Scanner): void {
  const { text, offset: start } = scanner;
  const hyphens = text.indexOf('--', start + '<!--'.length);
  if (hyphens >= 0 && text[hyphens + 2] === '>') {
    scanner.offset = hyphens + '-->'.length;
    return;
  }
  const reachesNextComment = hyphens >= 0 && text.startsWith('<!', hyphens - 2);
  if (hyphens < 0 || reachesNextComment || !text.includes('-->', hyphens)) {
    throw scanner.createUnclosedError('unclosed-comment', 'comment', start, '<!--'.length);
  }
  const message = `"--" is not allowed inside the comment opened at ${scanner.formatPosition(start)}.`;
  throw scanner.createError('double-hyphen-in-comment', message, hyphens, hyphens + 2);
}

/** Production [18]. The scanner is at `<![CDATA[`. */
export function skipCdata(scanner: Scanner): void {
  const start = scanner.offset;
  const end = scanner.text.indexOf(']]>', start);
  if (end < 0) {
    throw scanner.createUnclosedError('unclosed-cdata', 'CDATA section', start, '<![CDATA['.length);
  }
  scanner.offset = end + ']]>'.length;
}

/** Production [16]. The scanner is at `<?`. Returns the target. */
export function readProcessingInstruction(scanner: Scanner): string {
  const start = scanner.offset;
  scanner.offset += '<?'.length;
  const target = scanner.readNcName('invalid-processing-instruction');
  if (target === 'xml') {
    const message = 'The XML declaration must be at the very start, with nothing before it.';
    throw scanner.createError('misplaced-declaration', message, start, scanner.offset);
  }
  if (target.toLowerCase() === 'xml') {
    const message = `"<?${target}" is reserved. The XML declaration is written "<?xml".`;
    throw scanner.createError('invalid-declaration', message, start, scanner.offset);
  }
  const end = scanner.text.indexOf('?>', scanner.offset);
  if (end < 0) {
    const code = 'unclosed-processing-instruction';
    throw scanner.createUnclosedError(code, 'processing instruction', start, '<?'.length);
  }
  if (end > scanner.offset) scanner.expectWhitespace('invalid-processing-instruction');
  scanner.offset = end + '?>'.length;
  return target;
}
