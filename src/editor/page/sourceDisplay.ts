import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { controlCharacters } from './controlCharacters';
import { syntaxColoring } from './syntaxColoring';
import { sourceTheme } from './theme';

/** How XML source looks, in the editor and in the comparison. */
export function createSourceDisplay(accessibleName: string): Extension {
  return [
    sourceTheme,
    syntaxColoring,
    controlCharacters,
    EditorView.contentAttributes.of({ 'aria-label': accessibleName, tabindex: '0' }),
  ];
}
