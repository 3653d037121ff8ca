import type { TransactionSpec } from '@codemirror/state';
import { isNameCode } from '../../xml/characters';
import { TokenizerMode } from '../../xml/tokenizer/tokenizer';
import { clearAutoInsertion, getAutoInsertion, recordAutoInsertion } from './autoInsertions';
import type { Keystroke } from './keystroke';
import { minimizeChange } from './minimalChange';

function isQuote(character: string): boolean {
  return character === '"' || character === "'";
}

/** False if a value, or the rest of one, already follows the cursor. */
function isValueMissing(textAfter: string): boolean {
  return /^(?:$|[<>]|\/>|\s+(?![\s"']))/.test(textAfter);
}

/** `=` after an attribute name adds both quotes. */
export function addQuotesAfterEquals(keystroke: Keystroke): TransactionSpec | null {
  const { character, cursor, syntax, textBefore, textAfter } = keystroke;
  if (character !== '=' || syntax.mode !== TokenizerMode.StartTag) return null;
  const trimmedText = textBefore.trimEnd();
  const followsName = isNameCode(trimmedText.charCodeAt(trimmedText.length - 1));
  const followsTagName = trimmedText.endsWith(`<${syntax.tagName}`);
  if (!followsName || followsTagName || !isValueMissing(textAfter)) return null;
  return {
    changes: { from: cursor, insert: '=""' },
    selection: { anchor: cursor + 2 },
    effects: recordAutoInsertion('openingQuote', cursor + 1, '"'),
  };
}

/** The first quote after `=` is the opening one: it chooses the kind of both automatic quotes. */
export function typeOverOpeningQuote(keystroke: Keystroke): TransactionSpec | null {
  const { state, character, cursor, textAfter } = keystroke;
  const openingQuote = getAutoInsertion(state, 'openingQuote');
  if (!openingQuote || !isQuote(character) || !textAfter.startsWith('"')) return null;
  const typedText = state.sliceDoc(openingQuote.to, cursor);
  if (/[^ \t\n]/.test(typedText)) return null;
  const insert = typedText + character + character;
  return {
    changes: minimizeChange(state.doc, { from: openingQuote.from, to: cursor + 1, insert }),
    selection: { anchor: openingQuote.from + insert.length - 1 },
    effects: clearAutoInsertion(),
  };
}

export function addClosingQuote(keystroke: Keystroke): TransactionSpec | null {
  const { character, cursor, syntax, textAfter } = keystroke;
  if (!isQuote(character) || syntax.mode !== TokenizerMode.BeforeValue) return null;
  if (!isValueMissing(textAfter)) return null;
  return {
    changes: { from: cursor, insert: character + character },
    selection: { anchor: cursor + 1 },
  };
}

export function typeOverClosingQuote(keystroke: Keystroke): TransactionSpec | null {
  const { character, cursor, syntax, textAfter } = keystroke;
  const closesValue =
    syntax.mode === TokenizerMode.AttributeValue && character === syntax.terminator;
  if (!closesValue || !textAfter.startsWith(character)) return null;
  return { selection: { anchor: cursor + 1 }, effects: clearAutoInsertion() };
}
