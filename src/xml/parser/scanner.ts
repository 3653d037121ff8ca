import {
  CharCode,
  describeCharacter,
  findNameEnd,
  getCharacterAt,
  isNameStartCode,
  isQuoteCode,
} from '../characters';
import type { Severity } from '../diagnostic';
import { LineIndex } from '../lineIndex';
import type { TextRange } from '../textChange';
import { Delimiters } from './delimiterSearch';
import type {
  FatalErrorCode,
  RecoverableErrorCode,
  WarningCode,
  XmlDiagnostic,
  XmlErrorCode,
} from './errorCodes';

/** What `peekCode` returns after the last character. Not NaN, which would deoptimize callers. */
const END_OF_INPUT = -1;

export const CURLY_QUOTES = '“”„‘’‚';

const MAX_RECOVERABLE_DIAGNOSTICS = 100;

/** Unwinds the parser at the first fatal error. */
export class XmlSyntaxError extends Error {
  readonly diagnostic: XmlDiagnostic;

  constructor(diagnostic: XmlDiagnostic) {
    super(diagnostic.message);
    this.diagnostic = diagnostic;
  }
}

/** An input that is suspended while the scanner reads an entity. */
interface SuspendedInput {
  readonly text: string;
  readonly delimiters: Delimiters;
  readonly reference: TextRange;
}

/** A cursor over the document, or over the replacement text of an entity, that reports errors. */
export class Scanner {
  text: string;
  delimiters: Delimiters;
  offset = 0;
  entityDepth = 0;
  /** Keyed by message, so that a repeated mistake is listed once. */
  readonly recoverableErrors = new Map<string, XmlDiagnostic>();
  readonly warnings = new Map<string, XmlDiagnostic>();
  private readonly suspendedInputs: SuspendedInput[] = [];
  private readonly lineIndex: LineIndex;

  constructor(text: string) {
    this.text = text;
    this.delimiters = new Delimiters(text);
    this.lineIndex = new LineIndex(text);
  }

  peekCode(distance: number = 0): number {
    const offset = this.offset + distance;
    return offset < this.text.length ? this.text.charCodeAt(offset) : END_OF_INPUT;
  }

  /**
   * Skips whitespace and returns the code unit after it. It also skips the other control
   * characters, which `parseXml` has already reported.
   */
  peekCodeAfterWhitespace(): number {
    const { text } = this;
    for (let { offset } = this; offset < text.length; offset++) {
      const code = text.charCodeAt(offset);
      if (code > CharCode.Space) {
        this.offset = offset;
        return code;
      }
    }
    this.offset = text.length;
    return END_OF_INPUT;
  }

  isAtEnd(): boolean {
    return this.offset >= this.text.length;
  }

  isAtToken(token: string): boolean {
    return this.text.startsWith(token, this.offset);
  }

  skipToken(token: string): boolean {
    if (!this.isAtToken(token)) return false;
    this.offset += token.length;
    return true;
  }

  /** Returns whether there was any whitespace. */
  skipWhitespace(): boolean {
    const start = this.offset;
    this.peekCodeAfterWhitespace();
    return this.offset > start;
  }

  expectToken(token: string, code: FatalErrorCode): void {
    if (!this.skipToken(token)) throw this.createExpectedError(code, `"${token}"`);
  }

  expectWhitespace(code: FatalErrorCode): void {
    if (!this.skipWhitespace()) throw this.createExpectedError(code, 'a space');
  }

  readName(code: FatalErrorCode): string {
    if (!isNameStartCode(this.peekCode())) throw this.createExpectedError(code, 'a name');
    const start = this.offset;
    this.offset = findNameEnd(this.text, start);
    return this.text.slice(start, this.offset);
  }

  /** Reads the name of an entity, a notation or a processing instruction. */
  readNcName(code: FatalErrorCode): string {
    const start = this.offset;
    const name = this.readName(code);
    if (name.includes(':')) {
      const message = `"${name}" cannot contain a colon: only element and attribute names can.`;
      this.reportError('invalid-qualified-name', message, start, this.offset);
    }
    return name;
  }

  /** Reads a quoted literal and returns the text between the quotes. */
  readLiteral(code: FatalErrorCode): string {
    if (!isQuoteCode(this.peekCode())) {
      this.rejectCurlyQuote();
      throw this.createExpectedError(code, 'a value in quotes');
    }
    const quoteOffset = this.offset;
    const end = this.text.indexOf(this.text[quoteOffset], quoteOffset + 1);
    if (end < 0) throw this.createUnclosedError('unclosed-quote', 'quote', quoteOffset, 1);
    this.offset = end + 1;
    return this.text.slice(quoteOffset + 1, end);
  }

  rejectCurlyQuote(): void {
    if (this.isAtEnd() || !CURLY_QUOTES.includes(this.text[this.offset])) return;
    const message = `${this.text[this.offset]} is a curly quote. Values need straight quotes (").`;
    throw this.createError('curly-quote', message, this.offset, this.offset + 1);
  }

  /** Continues in `replacementText`. The reference runs from `referenceStart` to the offset. */
  enterEntity(replacementText: string, referenceStart: number): void {
    const reference = { start: referenceStart, end: this.offset };
    this.suspendedInputs[this.entityDepth++] = {
      text: this.text,
      delimiters: this.delimiters,
      reference,
    };
    this.text = replacementText;
    this.delimiters = new Delimiters(replacementText);
    this.offset = 0;
  }

  leaveEntity(): void {
    const { text, delimiters, reference } = this.suspendedInputs[--this.entityDepth];
    this.text = text;
    this.delimiters = delimiters;
    this.offset = reference.end;
  }

  /** Maps a range of the current input to the document: inside an entity, to its reference. */
  getDocumentRange(start: number, end: number): TextRange {
    return this.entityDepth === 0 ? { start, end } : this.suspendedInputs[0].reference;
  }

  getLineNumber(documentOffset: number): number {
    return this.lineIndex.getPosition(documentOffset).line;
  }

  formatPosition(offset: number): string {
    const { line, column } = this.lineIndex.getPosition(
      this.getDocumentRange(offset, offset).start,
    );
    return `${line}:${column}`;
  }

  createError(code: FatalErrorCode, message: string, start: number, end: number): XmlSyntaxError {
    return new XmlSyntaxError(this.createDiagnostic('error', code, message, start, end));
  }

  /** An error on the next character, which is not the `expected` one. */
  createExpectedError(code: FatalErrorCode, expected: string): XmlSyntaxError {
    const character = getCharacterAt(this.text, this.offset);
    const actual = character === '' ? 'the text ends' : `found ${describeCharacter(character)}`;
    const message = `Expected ${expected} here, but ${actual}.`;
    return this.createError(code, message, this.offset, this.offset + character.length);
  }

  /** An error on the opening delimiter of a construct that never ends. */
  createUnclosedError(
    code: FatalErrorCode,
    construct: string,
    start: number,
    delimiterLength: number,
  ): XmlSyntaxError {
    const message = `The ${construct} opened at ${this.formatPosition(start)} is never closed.`;
    return this.createError(code, message, start, start + delimiterLength);
  }

  reportError(code: RecoverableErrorCode, message: string, start: number, end: number): void {
    addDiagnostic(
      this.recoverableErrors,
      this.createDiagnostic('error', code, message, start, end),
    );
  }

  reportWarning(code: WarningCode, message: string, start: number, end: number): void {
    addDiagnostic(this.warnings, this.createDiagnostic('warning', code, message, start, end));
  }

  private createDiagnostic(
    severity: Severity,
    code: XmlErrorCode,
    message: string,
    start: number,
    end: number,
  ): XmlDiagnostic {
    const range = this.getDocumentRange(start, end);
    return {
      kind: 'wellformed',
      severity,
      code,
      message: this.describeInput() + message,
      ...range,
    };
  }

  private describeInput(): string {
    if (this.entityDepth === 0) return '';
    const { text, reference } = this.suspendedInputs[this.entityDepth - 1];
    return `In the entity ${text.slice(reference.start, reference.end)} – `;
  }
}

function addDiagnostic(diagnostics: Map<string, XmlDiagnostic>, diagnostic: XmlDiagnostic): void {
  if (diagnostics.size < MAX_RECOVERABLE_DIAGNOSTICS && !diagnostics.has(diagnostic.message)) {
    diagnostics.set(diagnostic.message, diagnostic);
  }
}
