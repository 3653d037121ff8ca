import type { Job } from '../job';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { parseXml } from '../parser/parseXml';
import { formatMegabytes } from '../quantities';
import { applyTextChanges, type TextChange, type TextEdit, type TextRange } from '../textChange';
import type { Field } from './field';
import { replaceInField, ReplacementError } from './fieldReplacement';
import type { SearchResult } from './searchResult';

interface Replacement extends TextEdit {
  readonly status: 'replaced';
  readonly replacedCount: number;
  /** The matches left as they are, because they came from an entity or a default in the DTD. */
  readonly skippedCount: number;
}

export type ReplaceResult = Replacement | { readonly status: 'refused'; readonly message: string };

const MATCHES_PER_SLICE = 4096;

/** Collects the changes field by field, since the matches in one field can affect each other. */
class ChangeCollector {
  replacedCount = 0;
  private readonly changes: TextChange[] = [];
  private pending: { readonly field: Field; readonly ranges: TextRange[] } | null = null;

  constructor(
    private readonly result: SearchResult,
    private readonly replacement: string,
  ) {}

  addMatches(firstIndex: number, endIndex: number): void {
    for (let index = firstIndex; index < endIndex; index++) {
      const { field, range } = this.result.getMatchLocation(index);
      if (!range.isEditable) continue;
      // The caller checks the exact size. This bound keeps gigabytes of text from being built.
      if (++this.replacedCount * this.replacement.length > this.maxInsertedLength) {
        const limit = formatMegabytes(MAX_DOCUMENT_BYTES);
        throw new ReplacementError(`The document would be larger than the limit of ${limit}.`);
      }
      if (this.pending?.field !== field) {
        this.flushField();
        this.pending = { field, ranges: [] };
      }
      this.pending.ranges.push(range);
    }
  }

  finishChanges(): TextChange[] {
    this.flushField();
    // The change to an end tag was added together with the change to its start tag.
    return this.changes.sort((left, right) => left.from - right.from);
  }

  private get maxInsertedLength(): number {
    return Math.max(MAX_DOCUMENT_BYTES, this.result.table.text.length);
  }

  private flushField(): void {
    if (!this.pending) return;
    const { field, ranges } = this.pending;
    this.changes.push(...replaceInField(this.result.table, field, ranges, this.replacement));
  }
}

function findErrorMessages(text: string): Set<string> {
  const { fatalError, diagnostics } = parseXml(text);
  if (fatalError) throw createMalformedResultError(fatalError.message);
  const errors = diagnostics.filter(diagnostic => diagnostic.severity === 'error');
  return new Set(errors.map(error => error.message));
}

function createMalformedResultError(reason: string): ReplacementError {
  return new ReplacementError(`The result would not be well-formed. ${reason}`);
}

/** Finds the faults that no single field shows, such as a duplicate attribute or an unbound prefix. */
function checkWellFormedness(text: string, changes: readonly TextChange[]): void {
  const messages = findErrorMessages(applyTextChanges(text, changes));
  if (messages.size === 0) return;
  // A pasted fragment may keep its namespace errors, but must not gain any.
  const oldMessages = findErrorMessages(text);
  if (messages.size <= oldMessages.size) return;
  const [newMessage] = [...messages].filter(message => !oldMessages.has(message));
  throw createMalformedResultError(newMessage);
}

function* replaceMatchRange(
  result: SearchResult,
  firstIndex: number,
  endIndex: number,
  replacement: string,
): Job<ReplaceResult> {
  const collector = new ChangeCollector(result, replacement);
  const matchCount = endIndex - firstIndex;
  try {
    for (let index = firstIndex; index < endIndex; index += MATCHES_PER_SLICE) {
      collector.addMatches(index, Math.min(index + MATCHES_PER_SLICE, endIndex));
      yield (index - firstIndex) / matchCount;
    }
    const changes = collector.finishChanges();
    if (!result.isPlainText && changes.length > 0) checkWellFormedness(result.table.text, changes);
    const { replacedCount } = collector;
    return { status: 'replaced', changes, replacedCount, skippedCount: matchCount - replacedCount };
  } catch (error) {
    if (error instanceof ReplacementError) return { status: 'refused', message: error.message };
    throw error;
  }
}

/** `replacement` is decoded text with LF line ends. A refusal changes nothing. */
export function replaceAllMatches(result: SearchResult, replacement: string): Job<ReplaceResult> {
  return replaceMatchRange(result, 0, result.matchCount, replacement);
}

/** The `selection` of the result is the new text, or the match itself if it was skipped. */
export function* replaceMatch(
  result: SearchResult,
  index: number,
  replacement: string,
): Job<ReplaceResult> {
  const outcome = yield* replaceMatchRange(result, index, index + 1, replacement);
  if (outcome.status === 'refused') return outcome;
  const { start, end } = result.getMatchLocation(index).range;
  // Any second change is to an end tag, after the match.
  const [change] = outcome.changes;
  const addedLength = change ? change.insert.length - (change.to - change.from) : 0;
  return { ...outcome, selection: { start, end: end + addedLength } };
}
