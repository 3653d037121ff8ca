import type { TextEdit, TextRange } from '../../xml/textChange';
import type { EngineContext } from '../engineContext';
import { type Candidate, Completer, type CompletionKind } from './completer';

const MAX_COMPLETIONS = 80;
const MAX_PATH_LENGTH = 30;
const NEXT_VALUE_LOOKAHEAD = 5000;

export interface Completion {
  readonly kind: CompletionKind;
  readonly label: string;
  readonly isRequired: boolean;
  readonly documentation: string | null;
}

export interface PathSegment {
  readonly name: string;
  /** The name in the start tag. */
  readonly range: TextRange;
}

export interface CursorHelp {
  /** The innermost elements around the cursor, outermost first. */
  readonly path: PathSegment[];
  readonly completions: Completion[];
  /** The offset of the next empty attribute value or element, if one is near. */
  readonly nextEmptyValue: number | null;
}

export interface CompletionService {
  getCursorHelp(offset: number): CursorHelp;
  getCompletionEdit(offset: number, kind: CompletionKind, label: string): TextEdit | null;
}

/** Keeps the candidates that contain `typed`, those that start with it first. */
function filterCandidates(candidates: Candidate[], typed: string): Candidate[] {
  const query = typed.toLowerCase();
  const matches = candidates.filter(
    ({ kind, label }) => kind === 'endTag' || label.toLowerCase().includes(query),
  );
  const values = candidates.filter(({ kind }) => kind === 'value');
  // On a value that is complete, or matches nothing, the user is after a different one.
  const isBeingReplaced =
    values.some(({ label }) => label === typed) || !matches.some(({ kind }) => kind === 'value');
  if (typed !== '' && values.length > 0 && isBeingReplaced)
    return values.filter(({ label }) => label !== typed);
  const isPrefixMatch = ({ label }: Candidate): number =>
    Number(
      label
        .toLowerCase()
        .split(':')
        .some(part => part.startsWith(query)),
    );
  return matches.sort((left, right) => isPrefixMatch(right) - isPrefixMatch(left));
}

function findNextEmptyValue(text: string, offset: number): number | null {
  const lookahead = text.slice(offset, offset + NEXT_VALUE_LOOKAHEAD);
  for (const { 0: opening, index } of lookahead.matchAll(/="(?=")|='(?=')|>(?=<\/)/g)) {
    const start = offset + index;
    const isAfterElement =
      text[start - 1] === '/' || text[text.lastIndexOf('<', start) + 1] === '/';
    if (!isAfterElement) return start + opening.length;
  }
  return null;
}

export function createCompletionService(context: EngineContext): CompletionService {
  return {
    getCursorHelp(offset) {
      const { text } = context.document;
      const completer = new Completer(context.document, offset);
      const syntax = completer.context;
      const isInStartTag =
        'tag' in syntax && syntax.kind !== 'endTagName' && syntax.tag.name !== '';
      const elements = [...completer.openElements.slice(1), ...(isInStartTag ? [syntax.tag] : [])];
      const candidates = filterCandidates(
        completer.listCandidates(),
        text.slice(syntax.word.start, offset),
      );
      return {
        path: elements.slice(-MAX_PATH_LENGTH).map(({ name, start }) => ({
          name,
          range: { start: start + 1, end: start + 1 + name.length },
        })),
        completions: candidates.slice(0, MAX_COMPLETIONS).map(({ kind, label, source }) => ({
          kind,
          label,
          isRequired: source.isRequired ?? false,
          documentation: source.documentation,
        })),
        nextEmptyValue: findNextEmptyValue(text, offset),
      };
    },
    getCompletionEdit(offset, kind, label) {
      const candidates = new Completer(context.document, offset).listCandidates();
      return (
        candidates
          .find(candidate => candidate.kind === kind && candidate.label === label)
          ?.createEdit() ?? null
      );
    },
  };
}
