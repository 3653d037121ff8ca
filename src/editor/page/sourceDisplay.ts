import type { Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars } from '@codemirror/view';
import { syntaxColoring } from './syntaxColoring';
import { sourceTheme } from './theme';

/** How XML source looks, in the editor and in the comparison. */
export function createSourceDisplay(accessibleName: string): Extension {
  return [
    sourceTheme,
    syntaxColoring,
    highlightSpecialChars({ addSpecialChars: /[\ufffe\uffff]/ }),
    EditorView.contentAttributes.of({ 'aria-label': accessibleName, tabindex: '0' }),
  ];
}
