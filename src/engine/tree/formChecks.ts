import { describeCharacter, findIllegalCharacter, isQualifiedName } from '../../xml/characters';
import { type ParseResult, parseXml } from '../../xml/parser/parseXml';
import { applyTextChanges, type TextChange } from '../../xml/textChange';

/** Input that cannot go into the document. The form shows `message` beside `field`. */
export class FormError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

export function checkName(
  field: string,
  name: string,
  isPrefixBound: (prefix: string) => boolean,
): void {
  if (name === '') throw new FormError(field, 'Enter a name.');
  if (!isQualifiedName(name) || findIllegalCharacter(name) >= 0) {
    throw new FormError(
      field,
      'A name starts with a letter or "_", and has no spaces or signs but "-", "." and "_".',
    );
  }
  const [prefix, localName] = name.split(':');
  if (localName !== undefined && !isPrefixBound(prefix)) {
    throw new FormError(field, `The prefix "${prefix}" is not declared here.`);
  }
}

export function checkValue(field: string, value: string): void {
  const offset = findIllegalCharacter(value);
  if (offset >= 0)
    throw new FormError(
      field,
      `XML cannot hold the character ${describeCharacter(value[offset])}.`,
    );
}

/** Refuses `changes` if they cause a kind of error that the document does not have yet. */
export function checkWellFormedness(
  { table, diagnostics }: ParseResult,
  changes: readonly TextChange[],
): void {
  const knownCodes = new Set(diagnostics.map(({ code }) => code));
  const error = parseXml(applyTextChanges(table.text, changes)).diagnostics.find(
    ({ code, severity }) => severity === 'error' && !knownCodes.has(code),
  );
  if (error)
    throw new FormError(
      'form',
      `Nothing was changed, because that would break the XML. ${error.message}`,
    );
}
