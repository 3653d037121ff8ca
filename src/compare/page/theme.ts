import { EditorView } from '@codemirror/view';
import { getColor, LINE_PADDING } from '../../editor/page/theme';

export const comparisonTheme = EditorView.theme({
  '&.cm-merge-b .cm-changedLine, .xml-row-inserted': {
    '--change-color': getColor('attributeValue'),
    backgroundColor: getColor('insertedBackground'),
  },
  '.xml-deleted-line, .xml-row-deleted': {
    '--change-color': getColor('error'),
    backgroundColor: getColor('deletedBackground'),
  },
  '&.cm-editor .cm-content': { paddingTop: '0' },
  '.cm-deletedChunk > *': { display: 'none' },
  '.xml-deleted-line': {
    display: 'block',
    minHeight: '1.5em',
    padding: LINE_PADDING,
    textDecoration: 'none',
  },
  '.xml-changed-text': {
    fontWeight: 'bold',
    boxShadow: 'inset 0 -2px var(--change-color)',
  },
  '&.cm-editor .cm-collapsedLines, .xml-more-lines': {
    boxSizing: 'border-box',
    width: '100%',
    padding: '0 8px',
    border: 'none',
    font: '500 0.9em / 48px system-ui, sans-serif',
    textAlign: 'left',
    whiteSpace: 'nowrap',
    color: getColor('cursor'),
    background: getColor('gutterBackground'),
  },
  '.xml-more-lines': { display: 'block', cursor: 'pointer' },
  '.cm-collapsedLines::before, .xml-more-lines::before': { content: '"···"', marginRight: '8px' },
  '.cm-collapsedLines::after': { content: 'none' },
  '.xml-row-gutter .cm-gutterElement': {
    paddingLeft: '8px',
    textAlign: 'right',
    whiteSpace: 'pre',
  },
  '.xml-row-gutter small': { fontSize: '0.8em', lineHeight: '1' },
  '.xml-row-gutter b': {
    display: 'inline-block',
    width: '2ch',
    textAlign: 'center',
    color: 'var(--change-color)',
  },
  '.xml-row-current': { boxShadow: `inset 4px 0 ${getColor('cursor')}` },
});
