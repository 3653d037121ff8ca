/** Engines refuse to compile a regular expression that is very much longer. */
export const MAX_QUERY_LENGTH = 1000;

const SYNTAX_CHARACTER = /[$()*+.?[\\\]^{|}]/g;

/** A global pattern that matches `query` literally. */
export function createQueryPattern(query: string, matchCase: boolean): RegExp {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`query.length is ${query.length}; the limit is ${MAX_QUERY_LENGTH}.`);
  }
  const literal = query.replace(SYNTAX_CHARACTER, '\\$&');
  if (matchCase) return new RegExp(literal, 'gu');
  // The `iu` flags apply Unicode's simple case folding, which leaves out ß and the Turkish İ and ı.
  return new RegExp(literal.replace(/ss|ß/giu, '(?:ss|ß)').replace(/[iİı]/giu, '[iİı]'), 'giu');
}
