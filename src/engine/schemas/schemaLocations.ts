import fastUri from 'fast-uri';

/** The URI of the directory that holds the picked schema files. */
export const PICKED_DIRECTORY = 'picked:/';

export function createPickedLocation(path: string): string {
  return PICKED_DIRECTORY + path.split(/[/\\]/).map(encodeURIComponent).join('/');
}

export function isHttpUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** People write Windows paths and spaces in schema locations, though a URI allows neither. */
export function resolveLocation(base: string, reference: string): string {
  try {
    return fastUri
      .resolve(base, reference.trim().replaceAll('\\', '/').replaceAll(' ', '%20'))
      .replace(/#.*/, '');
  } catch {
    return reference;
  }
}

/** The decoded segments of the path of `location`, the file name first. */
export function getReversedSegments(location: string): string[] {
  const path = location.replace(/[?#].*/, '');
  try {
    return decodeURIComponent(path).split('/').reverse();
  } catch {
    return path.split('/').reverse();
  }
}

export function getFileName(location: string): string {
  return getReversedSegments(location)[0] || location;
}
