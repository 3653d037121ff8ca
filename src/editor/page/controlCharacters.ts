import type { Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars } from '@codemirror/view';
import { describeCharacter, formatCodePointHex } from '../../xml/characters';
import { getColor } from './theme';

/** Characters that would be invisible, or would reorder the text around them. */
export const CONTROL_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- Control characters are what it has to find.
  /[\0-\x08\x0b-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u2028-\u202e\u2066-\u2069\ufeff\ufff9-\ufffc\ufffe\uffff]/g;

/** Shows the character's code, since many fonts lack Unicode's pictures of control characters. */
export function renderControlCharacter(character: string): HTMLElement {
  const element = document.createElement('span');
  element.className = 'xml-control-character';
  element.textContent = formatCodePointHex(character).padStart(2, '0');
  element.title = describeCharacter(character);
  return element;
}

export const controlCharacters: Extension = [
  highlightSpecialChars({
    specialChars: CONTROL_CHARACTERS,
    render: codePoint => renderControlCharacter(String.fromCodePoint(codePoint)),
  }),
  EditorView.theme({
    '.xml-control-character': {
      margin: '0 1px',
      padding: '0 3px',
      borderRadius: '3px',
      fontSize: '0.75em',
      verticalAlign: '0.1em',
      color: getColor('background'),
      backgroundColor: getColor('error'),
    },
  }),
];
