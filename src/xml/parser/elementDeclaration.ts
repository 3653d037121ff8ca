import type { Scanner } from './scanner';

const CODE = 'invalid-doctype';

function skipOccurrence(scanner: Scanner): void {
  if (['?', '*', '+'].some(token => scanner.isAtToken(token))) scanner.offset++;
}

/** Production [51], after `#PCDATA`. */
function skipMixedContent(scanner: Scanner): void {
  let hasElementNames = false;
  scanner.skipWhitespace();
  while (scanner.skipToken('|')) {
    hasElementNames = true;
    scanner.skipWhitespace();
    scanner.readName(CODE);
    scanner.skipWhitespace();
  }
  scanner.expectToken(')', CODE);
  if (hasElementNames) scanner.expectToken('*', CODE);
  else scanner.skipToken('*');
}

/** Productions [47] to [50], after the first `(`. */
function skipElementContent(scanner: Scanner): void {
  // The separators that each open group still allows: it cannot mix the two.
  const openGroups = [[',', '|']];
  while (true) {
    scanner.skipWhitespace();
    if (scanner.skipToken('(')) {
      openGroups.push([',', '|']);
      continue;
    }
    scanner.readName(CODE);
    skipOccurrence(scanner);
    scanner.skipWhitespace();
    while (scanner.skipToken(')')) {
      skipOccurrence(scanner);
      openGroups.pop();
      if (openGroups.length === 0) return;
      scanner.skipWhitespace();
    }
    const separators = openGroups[openGroups.length - 1];
    const separator = separators.find(token => scanner.isAtToken(token));
    if (separator === undefined) {
      throw scanner.createExpectedError(CODE, `"${separators.join('", "')}" or ")"`);
    }
    scanner.offset++;
    openGroups[openGroups.length - 1] = [separator];
  }
}

/** Production [45], from the name. Only the syntax is checked: the DTD is not used to validate. */
export function skipElementDeclaration(scanner: Scanner): void {
  scanner.readName(CODE);
  scanner.expectWhitespace(CODE);
  if (scanner.skipToken('EMPTY') || scanner.skipToken('ANY')) return;
  if (!scanner.skipToken('(')) throw scanner.createExpectedError(CODE, 'EMPTY, ANY or "("');
  scanner.skipWhitespace();
  if (scanner.skipToken('#PCDATA')) skipMixedContent(scanner);
  else skipElementContent(scanner);
}
