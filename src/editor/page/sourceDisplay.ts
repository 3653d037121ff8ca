import type { Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars } from '@codemirror/view';
import { formatCodePointHex } from '../../xml/characters';
import { syntaxColoring } from './syntaxColoring';
import { getColor, sourceTheme } from './theme';

/** Shows the character's code, since many fonts lack Unicode's pictures of control characters. */
function renderControlCharacter(codePoint: number, description: string | null): HTMLElement {
  const element = document.createElement('span');
  element.className = 'xml-control-character';
  element.textContent = formatCodePointHex(String.fromCodePoint(codePoint)).padStart(2, '0');
  element.title = description ?? '';
  return element;
}

const controlCharacters: Extension = [
  highlightSpecialChars({ addSpecialChars: /[\ufffe\uffff]/, render: renderControlCharacter }),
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

/** How XML source looks, in the editor and in the comparison. */
export function createSourceDisplay(accessibleName: string): Extension {
  return [
    sourceTheme,
    syntaxColoring,
    controlCharacters,
    EditorView.contentAttributes.of({ 'aria-label': accessibleName, tabindex: '0' }),
  ];
}
