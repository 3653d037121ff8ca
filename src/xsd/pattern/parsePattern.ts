import { createSingleParticle, Group, type Particle } from '../automaton/particle';
import {
  type CharacterSet,
  createComplement,
  createDifference,
  createRange,
  createUnion,
  findClassEscape,
  findProperty,
  isWildcardCharacter,
} from './characterSets';

const MAX_PATTERN_DEPTH = 100;
const CONTROL_ESCAPES: Partial<Record<string, string>> = { n: '\n', r: '\r', t: '\t' };
const SELF_ESCAPES = new Set('\\|.?*+(){}-[]^');
const QUANTIFIERS: Partial<Record<string, readonly [number, number]>> = {
  '?': [0, 1],
  '*': [0, Infinity],
  '+': [1, Infinity],
};
const COUNT_QUANTIFIER = /\{(\d+)(,(\d*))?\}/y;
const PROPERTY_NAME = /\{([^}]*)\}/y;

/** `message` completes the sentence "The pattern is not valid: …". */
export class PatternSyntaxError extends Error {}

/** Parses the regular expression dialect of XML Schema Part 2, appendix F. */
export function parsePattern(source: string): Particle<CharacterSet> {
  return new PatternParser(source).parsePattern();
}

class PatternParser {
  private offset = 0;

  constructor(private readonly source: string) {}

  parsePattern(): Particle<CharacterSet> {
    const expression = this.parseBranches(0);
    if (this.offset < this.source.length) throw new PatternSyntaxError('a ")" has no "("');
    return createSingleParticle(expression);
  }

  private parseBranches(depth: number): Group<CharacterSet> {
    assertDepth(depth);
    const branches = [this.parseBranch(depth)];
    while (this.consumeText('|')) branches.push(this.parseBranch(depth));
    if (branches.length === 1) return branches[0];
    return new Group('choice', branches.map(createSingleParticle<CharacterSet>));
  }

  private parseBranch(depth: number): Group<CharacterSet> {
    const pieces: Particle<CharacterSet>[] = [];
    while (this.offset < this.source.length && !this.isAt('|') && !this.isAt(')')) {
      const term = this.parseAtom(depth);
      const [minOccurs, maxOccurs] = this.parseQuantifier();
      pieces.push({ term, minOccurs, maxOccurs });
    }
    return new Group('sequence', pieces);
  }

  private parseAtom(depth: number): CharacterSet | Group<CharacterSet> {
    const character = this.readCharacter();
    if (character === '(') {
      const group = this.parseBranches(depth + 1);
      if (!this.consumeText(')')) throw new PatternSyntaxError('a "(" is not closed');
      return group;
    }
    if (character === '[') return this.parseClass(depth + 1);
    if (character === '.') return isWildcardCharacter;
    if (character === '\\') return convertToSet(this.parseEscape());
    if ('?*+{'.includes(character)) {
      throw new PatternSyntaxError(`"${character}" has nothing to repeat`);
    }
    if (']}'.includes(character)) throw createUnescapedError(character);
    return convertToSet(character);
  }

  private parseQuantifier(): readonly [number, number] {
    const quantifier = QUANTIFIERS[this.source.charAt(this.offset)];
    if (quantifier) {
      this.offset++;
      return quantifier;
    }
    if (!this.isAt('{')) return [1, 1];
    const match = this.consumeMatch(COUNT_QUANTIFIER);
    if (!match) throw new PatternSyntaxError('a count must look like {2}, {2,} or {2,5}');
    const [count, minimum, , maximum = minimum] = match;
    const range = [Number(minimum), maximum === '' ? Infinity : Number(maximum)] as const;
    if (range[0] > range[1]) throw new PatternSyntaxError(`the count ${count} runs backwards`);
    return range;
  }

  /** Parses a character class after its opening bracket. */
  private parseClass(depth: number): CharacterSet {
    assertDepth(depth);
    const isNegated = this.consumeText('^');
    const members: CharacterSet[] = [];
    while (!this.isAt(']') && !this.isAt('-[')) {
      members.push(this.parseClassMember(members.length === 0));
    }
    if (members.length === 0) throw new PatternSyntaxError('a character class is empty');
    let set = isNegated ? createComplement(createUnion(members)) : createUnion(members);
    if (this.consumeText('-[')) set = createDifference(set, this.parseClass(depth + 1));
    if (!this.consumeText(']')) throw new PatternSyntaxError('a "[" is not closed');
    return set;
  }

  private parseClassMember(isFirst: boolean): CharacterSet {
    if (this.consumeText('-')) {
      if (!isFirst && !this.isAt(']') && !this.isAt('-[')) throw createUnescapedError('-');
      return convertToSet('-');
    }
    const first = this.parseClassCharacter();
    const isRange = this.isAt('-') && !this.isAt('-]') && !this.isAt('-[') && !this.isAt('--[');
    if (!isRange || typeof first !== 'string') return convertToSet(first);
    this.offset++;
    if (this.isAt('-')) throw createUnescapedError('-');
    const last = this.parseClassCharacter();
    if (typeof last !== 'string') throw new PatternSyntaxError('a range must end in one character');
    if (getCodePoint(first) > getCodePoint(last)) {
      throw new PatternSyntaxError(`the range ${first}-${last} runs backwards`);
    }
    return createRange(getCodePoint(first), getCodePoint(last));
  }

  private parseClassCharacter(): string | CharacterSet {
    const character = this.readCharacter();
    if (character === '[') throw createUnescapedError(character);
    return character === '\\' ? this.parseEscape() : character;
  }

  /** Parses an escape after its backslash: one character, or a set of them. */
  private parseEscape(): string | CharacterSet {
    const letter = this.readCharacter();
    if (SELF_ESCAPES.has(letter)) return letter;
    if (letter === 'p') return this.parseProperty();
    if (letter === 'P') return createComplement(this.parseProperty());
    const escaped = CONTROL_ESCAPES[letter] ?? findClassEscape(letter);
    if (!escaped) throw new PatternSyntaxError(`XSD has no escape \\${letter}`);
    return escaped;
  }

  private parseProperty(): CharacterSet {
    const name = this.consumeMatch(PROPERTY_NAME)?.[1] ?? '';
    const set = findProperty(name);
    if (!set) throw new PatternSyntaxError(`{${name}} is not a Unicode category or block`);
    return set;
  }

  private isAt(text: string): boolean {
    return this.source.startsWith(text, this.offset);
  }

  private consumeText(text: string): boolean {
    const isPresent = this.isAt(text);
    if (isPresent) this.offset += text.length;
    return isPresent;
  }

  private consumeMatch(stickyExpression: RegExp): RegExpExecArray | null {
    stickyExpression.lastIndex = this.offset;
    const match = stickyExpression.exec(this.source);
    if (match) this.offset = stickyExpression.lastIndex;
    return match;
  }

  private readCharacter(): string {
    const codePoint = this.source.codePointAt(this.offset);
    if (codePoint === undefined) throw new PatternSyntaxError('it ends too early');
    const character = String.fromCodePoint(codePoint);
    this.offset += character.length;
    return character;
  }
}

function assertDepth(depth: number): void {
  if (depth > MAX_PATTERN_DEPTH) {
    throw new PatternSyntaxError(`it nests more than ${MAX_PATTERN_DEPTH} levels deep`);
  }
}

function createUnescapedError(character: string): PatternSyntaxError {
  return new PatternSyntaxError(`"${character}" must be written as \\${character}`);
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

function convertToSet(member: string | CharacterSet): CharacterSet {
  if (typeof member !== 'string') return member;
  return createRange(getCodePoint(member), getCodePoint(member));
}
