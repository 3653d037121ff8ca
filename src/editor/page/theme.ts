import { EditorState, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorColors, EditorOptions } from '../protocol';
import { lineWrapping } from './lineWrapping';

export const LINE_PADDING = '0 6px 0 calc(8px + var(--hanging-indent, 0px))';

/** A CSS value for one of the app's colours. */
export function getColor(name: keyof EditorColors): string {
  return `var(--${name})`;
}

/** The styles that do not depend on the options. */
export const sourceTheme = EditorView.theme({
  '&': { height: '100%', color: getColor('text'), backgroundColor: getColor('background') },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    fontFamily: 'Menlo, monospace',
    fontVariantLigatures: 'none',
    lineHeight: '1.5',
    overflow: 'auto',
    overscrollBehavior: 'contain',
    // iOS would enlarge the text in landscape.
    WebkitTextSizeAdjust: '100%',
  },
  '.cm-content': { padding: '6px 0 24px', caretColor: getColor('cursor') },
  '.cm-line': { padding: LINE_PADDING },
  '.cm-content ::selection': { backgroundColor: getColor('selection') },
  '.cm-gutters': {
    border: 'none',
    color: getColor('gutterText'),
    backgroundColor: getColor('gutterBackground'),
    userSelect: 'none',
    WebkitUserSelect: 'none',
  },
  // The line height equals that of the text: 0.8 × 1.875 = 1.5.
  '.cm-lineNumbers .cm-gutterElement': {
    minWidth: '2ch',
    padding: '0.05em 0 0',
    fontSize: '0.8em',
    lineHeight: '1.875',
  },
});

export function createAppearance({
  colors,
  isDark,
  fontSize,
  wrap,
  indent,
}: EditorOptions): Extension {
  const declarations = [
    ...Object.entries(colors).map(([name, value]) => `--${name}: ${value}`),
    `color-scheme: ${isDark ? 'dark' : 'light'}`,
    `font-size: ${fontSize}px`,
  ];
  return [
    EditorView.editorAttributes.of({ style: declarations.join('; ') }),
    EditorView.darkTheme.of(isDark),
    EditorState.tabSize.of(indent),
    wrap ? lineWrapping : [],
  ];
}

/** Adds the element in which a view fills the page. The page itself never scrolls. */
export function createPageContainer(): HTMLElement {
  const container = document.body.appendChild(document.createElement('div'));
  // CodeMirror postpones scrolling while it has no height. `max-height` extends that to no width.
  container.style.cssText = 'position: fixed; inset: 0; max-height: 10000vw';
  return container;
}
