import { BYTES_PER_MEGABYTE } from './limits';

const BYTES_PER_KILOBYTE = 1024;

/** Groups thousands. `toLocaleString` would call into the system on Hermes, on each keystroke. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 line" or "1,200 lines". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return `${sizeBytes} B`;
  const kilobytes = sizeBytes / BYTES_PER_KILOBYTE;
  return `${kilobytes < 100 ? kilobytes.toFixed(1) : formatNumber(Math.round(kilobytes))} KB`;
}

/** Rounds up, so that a size just past a limit never reads as equal to it. */
export function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 100) / 100} MB`;
}
