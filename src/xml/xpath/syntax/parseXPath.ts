import { createUnknownNameError, XPathError } from '../xpathError';
import {
  AXES,
  type Axis,
  type BinaryOperator,
  NODE_TYPES,
  type NodeTest,
  type StepSyntax,
  type Syntax,
} from './syntaxTree';
import { type Token, tokenizeXPath } from './tokenizer';

/** Bounds the recursion of the parser and the evaluator, for the small stack of a worker. */
const MAX_BRACKET_DEPTH = 64;

/** From the lowest precedence to the highest. Unary minus and `|` bind more tightly still. */
const OPERATOR_LEVELS: readonly (readonly BinaryOperator[])[] = [
  ['or'],
  ['and'],
  ['=', '!='],
  ['<', '<=', '>', '>='],
  ['+', '-'],
  ['*', 'div', 'mod'],
];
const STEP_START_SYMBOLS = ['.', '..', '@', '*'];

function createAbbreviatedStep(axis: Axis): StepSyntax {
  return { axis, nodeTest: { kind: 'node' }, predicates: [] };
}

/** Recursive descent. The production numbers are those of XPath 1.0. */
class Parser {
  private index = 0;
  private bracketDepth = 0;

  constructor(private readonly tokens: readonly Token[]) {}

  parseAll(): Syntax {
    if (this.tokens.length === 1) throw new XPathError('The expression is empty.', this.token);
    const syntax = this.parseExpression();
    const { kind, text } = this.token;
    if (kind === 'end') return syntax;
    if (text !== ')' && text !== ']') throw this.createExpectedError('an operator');
    throw new XPathError(`This "${text}" was never opened.`, this.token);
  }

  private get token(): Token {
    return this.tokens[this.index];
  }

  private get previousEnd(): number {
    return this.tokens[this.index - 1].end;
  }

  /** Productions [21] to [26]. */
  private parseExpression(level: number = 0): Syntax {
    if (level === OPERATOR_LEVELS.length) return this.parseUnary();
    return this.parseOperatorChain(OPERATOR_LEVELS[level], () => this.parseExpression(level + 1));
  }

  private parseOperatorChain(
    operators: readonly BinaryOperator[],
    parseOperand: () => Syntax,
  ): Syntax {
    const { start } = this.token;
    let left = parseOperand();
    while (true) {
      const operator = operators.find(candidate => candidate === this.token.text);
      if (!operator) return left;
      this.index++;
      const right = parseOperand();
      left = { kind: 'binary', operator, left, right, start, end: this.previousEnd };
    }
  }

  /** Productions [18] and [27]. */
  private parseUnary(): Syntax {
    const signs: Token[] = [];
    while (this.token.text === '-') signs.push(this.readToken());
    return signs.reduceRight<Syntax>(
      (operand, { start }) => ({ kind: 'negation', operand, start, end: this.previousEnd }),
      this.parseOperatorChain(['|'], () => this.parsePath()),
    );
  }

  /** Productions [1] to [3] and [19]. */
  private parsePath(): Syntax {
    const { start, text } = this.token;
    if (text === '/' || text === '//') {
      const isRootAlone = !this.isAtStep(1) && this.skipToken('/');
      const steps = isRootAlone ? [] : this.parseFollowingSteps();
      return { kind: 'path', origin: 'root', steps, start, end: this.previousEnd };
    }
    if (this.isAtStep() && !this.isAtCall()) {
      const steps = [this.parseStep(), ...this.parseFollowingSteps()];
      return { kind: 'path', origin: 'context', steps, start, end: this.previousEnd };
    }
    const origin = this.parseFilter();
    const steps = this.parseFollowingSteps();
    if (steps.length === 0) return origin;
    return { kind: 'path', origin, steps, start, end: this.previousEnd };
  }

  /** Reads each `/` or `//` with the step after it. */
  private parseFollowingSteps(): StepSyntax[] {
    const steps: StepSyntax[] = [];
    while (true) {
      if (this.skipToken('//')) steps.push(createAbbreviatedStep('descendant-or-self'));
      else if (!this.skipToken('/')) return steps;
      steps.push(this.parseStep());
    }
  }

  /** Production [4]. */
  private parseStep(): StepSyntax {
    if (this.skipToken('.')) return createAbbreviatedStep('self');
    if (this.skipToken('..')) return createAbbreviatedStep('parent');
    const axis = this.parseAxis();
    return { axis, nodeTest: this.parseNodeTest(), predicates: this.parsePredicates() };
  }

  /** Production [5]. */
  private parseAxis(): Axis {
    if (this.skipToken('@')) return 'attribute';
    if (!this.isAtNameBefore('::')) return 'child';
    const token = this.readToken();
    this.index++;
    const axis = AXES.find(candidate => candidate === token.text);
    if (axis) return axis;
    if (token.text === 'namespace') {
      throw new XPathError('The namespace axis is not supported. Use namespace-uri().', token);
    }
    const message = `There is no axis "${token.text}".`;
    throw createUnknownNameError(message, token.text, AXES, token.start);
  }

  /** Production [7]. */
  private parseNodeTest(): NodeTest {
    if (this.isAtNameBefore('(')) return this.parseNodeTypeTest();
    if (this.token.kind !== 'name' && this.token.text !== '*') {
      throw this.createExpectedError('a name or "*"');
    }
    const { text, start } = this.readToken();
    const colonIndex = text.indexOf(':');
    const prefix = colonIndex < 0 ? '' : text.slice(0, colonIndex);
    return { kind: 'name', prefix, localName: text.slice(colonIndex + 1), start };
  }

  private parseNodeTypeTest(): NodeTest {
    const token = this.readToken();
    const kind = NODE_TYPES.find(candidate => candidate === token.text);
    if (!kind) {
      const message = `In XPath 1.0, ${token.text}() cannot be a step of a path.`;
      throw createUnknownNameError(message, token.text, NODE_TYPES, token.start);
    }
    return this.parseBracketed(')', () =>
      kind === 'processing-instruction' && this.token.kind === 'literal'
        ? { kind, target: this.readToken().text.slice(1, -1) }
        : { kind },
    );
  }

  /** Production [8]. */
  private parsePredicates(): Syntax[] {
    const predicates: Syntax[] = [];
    while (this.token.text === '[') {
      predicates.push(this.parseBracketed(']', () => this.parseExpression()));
    }
    return predicates;
  }

  /** Production [20]. */
  private parseFilter(): Syntax {
    const { start } = this.token;
    const operand = this.parsePrimary();
    const predicates = this.parsePredicates();
    if (predicates.length === 0) return operand;
    return { kind: 'filter', operand, predicates, start, end: this.previousEnd };
  }

  /** Production [15]. */
  private parsePrimary(): Syntax {
    const { kind, text, start, end } = this.token;
    if (text === '(') return this.parseBracketed(')', () => this.parseExpression());
    if (kind === 'name') return this.parseCall();
    if (kind !== 'literal' && kind !== 'number') {
      throw this.createExpectedError('a path or a value');
    }
    this.index++;
    const value = kind === 'number' ? Number(text) : text.slice(1, -1);
    return { kind: 'literal', value, start, end };
  }

  /** Production [16]. */
  private parseCall(): Syntax {
    const { text: name, start } = this.readToken();
    const operands = this.parseBracketed(')', () => this.parseArguments());
    return { kind: 'call', name, operands, start, end: this.previousEnd };
  }

  private parseArguments(): Syntax[] {
    if (this.token.text === ')') return [];
    const operands = [this.parseExpression()];
    while (this.skipToken(',')) operands.push(this.parseExpression());
    return operands;
  }

  /** The current token is the opening bracket. */
  private parseBracketed<Content>(closingBracket: string, parseContent: () => Content): Content {
    const opening = this.readToken();
    if (++this.bracketDepth > MAX_BRACKET_DEPTH) {
      throw new XPathError(`Brackets can be nested ${MAX_BRACKET_DEPTH} deep at most.`, opening);
    }
    const content = parseContent();
    this.bracketDepth--;
    if (this.skipToken(closingBracket)) return content;
    if (this.token.kind !== 'end') throw this.createExpectedError(`"${closingBracket}"`);
    throw new XPathError(`This "${opening.text}" is never closed.`, opening);
  }

  private isAtStep(lookahead: number = 0): boolean {
    const { kind, text } = this.tokens[this.index + lookahead];
    return kind === 'name' || STEP_START_SYMBOLS.includes(text);
  }

  private isAtCall(): boolean {
    return this.isAtNameBefore('(') && !NODE_TYPES.some(type => type === this.token.text);
  }

  private isAtNameBefore(symbol: string): boolean {
    return this.token.kind === 'name' && this.tokens[this.index + 1].text === symbol;
  }

  private readToken(): Token {
    return this.tokens[this.index++];
  }

  private skipToken(text: string): boolean {
    if (this.token.text !== text) return false;
    this.index++;
    return true;
  }

  private createExpectedError(expected: string): XPathError {
    const { kind, text } = this.token;
    if (kind === 'end') {
      const previous = this.tokens[this.index - 1];
      return new XPathError(`Expected ${expected} after "${previous.text}".`, previous);
    }
    const actual = kind === 'literal' ? text : `"${text}"`;
    return new XPathError(`Expected ${expected}, but found ${actual}.`, this.token);
  }
}

/** Throws an XPathError for a syntax error. */
export function parseXPath(source: string): Syntax {
  return new Parser(tokenizeXPath(source)).parseAll();
}
