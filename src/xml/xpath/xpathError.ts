import { findNearMisses } from '../suggestions';
import type { TextRange } from '../textChange';

/** A fault in an expression. `message` is for the user, and `range` is in the expression. */
export class XPathError extends Error {
  readonly range: TextRange;

  constructor(message: string, { start, end }: TextRange) {
    super(message);
    this.name = 'XPathError';
    this.range = { start, end };
  }
}

/** An error about an unknown name, which suggests the nearest of `candidates`. */
export function createUnknownNameError(
  message: string,
  name: string,
  candidates: Iterable<string>,
  start: number,
): XPathError {
  const [suggestion] = findNearMisses(name, candidates);
  return new XPathError(suggestion ? `${message} Did you mean "${suggestion}"?` : message, {
    start,
    end: start + name.length,
  });
}
