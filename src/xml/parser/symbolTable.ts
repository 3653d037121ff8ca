import { isNameCode, isQualifiedName } from '../characters';
import type { AttributeList } from './dtd';

/** The namespace that a prefix currently stands for. */
export interface PrefixBinding {
  /** Undefined while the prefix is unbound. */
  namespace: Namespace | undefined;
}

/** Interned per document, so that namespaces compare by identity. */
export interface Namespace {
  readonly uri: string;
  readonly nameIds: Map<NameSymbol, number>;
}

function listCodeUnits(text: string): number[] {
  const codeUnits = new Array<number>(text.length);
  for (let index = 0; index < text.length; index++) codeUnits[index] = text.charCodeAt(index);
  return codeUnits;
}

/** A distinct name as written in the document, with what the parser caches about it. */
export class NameSymbol {
  readonly prefix: string;
  readonly localName: string;
  readonly length: number;
  readonly hasColon: boolean;
  readonly isQualifiedName: boolean;
  readonly isNamespaceDeclaration: boolean;
  /** An array reads faster than a string. It is created by the first comparison. */
  private codeUnits: number[] | undefined = undefined;

  binding: PrefixBinding | undefined = undefined;
  /** For `xmlns` and `xmlns:*`: the binding that it sets, and the last namespace that it set. */
  declaredBinding: PrefixBinding | undefined = undefined;
  declaredNamespace: Namespace | undefined = undefined;
  /** The namespace in which the symbol was last resolved, and the name that resulted. */
  resolvedNamespace: Namespace | undefined = undefined;
  resolvedNameId = 0;
  /** The last element with an attribute of this name, which makes the duplicate check O(1). */
  lastOwnerElement = 0;
  attributeList: AttributeList | undefined = undefined;
  /** Whether a namespace error has been reported for this name. */
  isReported = false;

  constructor(
    readonly text: string,
    readonly hash: number,
  ) {
    this.length = text.length;
    const colonIndex = text.indexOf(':');
    this.hasColon = colonIndex >= 0;
    this.isQualifiedName = !this.hasColon || isQualifiedName(text);
    const hasPrefix = this.hasColon && this.isQualifiedName;
    this.prefix = hasPrefix ? text.slice(0, colonIndex) : '';
    this.localName = hasPrefix ? text.slice(colonIndex + 1) : text;
    this.isNamespaceDeclaration = text === 'xmlns' || this.prefix === 'xmlns';
  }

  /** Whether `source` has the characters of this name at `start`. */
  isAtOffset(source: string, start: number): boolean {
    const codeUnits = (this.codeUnits ??= listCodeUnits(this.text));
    if (start + codeUnits.length > source.length) return false;
    for (let index = 0; index < codeUnits.length; index++) {
      if (source.charCodeAt(start + index) !== codeUnits[index]) return false;
    }
    return true;
  }
}

const FNV_OFFSET_BASIS = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;
const INITIAL_SLOT_COUNT = 128;
const PREDICTION_BUCKET_COUNT = 512;
const PREDICTIONS_PER_BUCKET = 4;

/** An open-addressing hash table, in which a name is looked up straight from the source text. */
export class SymbolTable {
  private slots = new Array<NameSymbol | undefined>(INITIAL_SLOT_COUNT).fill(undefined);
  private symbolCount = 0;
  /** The names that recently followed each pair of previous name and first code unit, newest first. */
  private readonly predictions = new Array<NameSymbol | undefined>(
    PREDICTION_BUCKET_COUNT * PREDICTIONS_PER_BUCKET,
  ).fill(undefined);

  /**
   * Like `internName`, but first tries the names that have followed the one with `previousHash`.
   * Documents repeat their sequences of names, so most names are compared and never hashed.
   */
  internPredictedName(
    source: string,
    start: number,
    firstCode: number,
    previousHash: number,
  ): NameSymbol {
    const bucketStart =
      ((previousHash ^ firstCode) & (PREDICTION_BUCKET_COUNT - 1)) * PREDICTIONS_PER_BUCKET;
    for (let slot = bucketStart; slot < bucketStart + PREDICTIONS_PER_BUCKET; slot++) {
      const symbol = this.predictions[slot];
      if (symbol === undefined) break;
      const end = start + symbol.length;
      const isWholeName = end < source.length && !isNameCode(source.charCodeAt(end));
      if (isWholeName && symbol.isAtOffset(source, start)) return symbol;
    }
    const previousCount = this.symbolCount;
    const symbol = this.internName(source, start);
    // A new name may never occur again.
    if (this.symbolCount === previousCount) this.addPrediction(bucketStart, symbol);
    return symbol;
  }

  /** Returns the symbol for the run of name characters at `start`. */
  internName(source: string, start: number): NameSymbol {
    let hash = FNV_OFFSET_BASIS;
    let end = start;
    for (; end < source.length; end++) {
      const code = source.charCodeAt(end);
      if (!isNameCode(code)) break;
      hash = Math.imul(hash ^ code, FNV_PRIME);
    }
    // 30 bits stay an unboxed integer in every JavaScript engine.
    hash = (hash ^ (hash >>> 15)) & 0x3fffffff;

    const { slots } = this;
    const mask = slots.length - 1;
    for (let slot = hash & mask; ; slot = (slot + 1) & mask) {
      const symbol = slots[slot];
      if (symbol === undefined)
        return this.addSymbol(new NameSymbol(source.slice(start, end), hash));
      if (
        symbol.hash === hash &&
        symbol.length === end - start &&
        symbol.isAtOffset(source, start)
      ) {
        return symbol;
      }
    }
  }

  private addPrediction(bucketStart: number, symbol: NameSymbol): void {
    const { predictions } = this;
    for (let slot = bucketStart + PREDICTIONS_PER_BUCKET - 1; slot > bucketStart; slot--) {
      predictions[slot] = predictions[slot - 1];
    }
    predictions[bucketStart] = symbol;
  }

  private addSymbol(symbol: NameSymbol): NameSymbol {
    if (++this.symbolCount * 2 > this.slots.length) {
      const previousSlots = this.slots;
      this.slots = new Array<NameSymbol | undefined>(previousSlots.length * 4).fill(undefined);
      for (const previous of previousSlots) if (previous) this.insertSymbol(previous);
    }
    this.insertSymbol(symbol);
    return symbol;
  }

  private insertSymbol(symbol: NameSymbol): void {
    const mask = this.slots.length - 1;
    let slot = symbol.hash & mask;
    while (this.slots[slot] !== undefined) slot = (slot + 1) & mask;
    this.slots[slot] = symbol;
  }
}
