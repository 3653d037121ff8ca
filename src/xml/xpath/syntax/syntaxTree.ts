import type { TextRange } from '../../textChange';

export const AXES = [
  'ancestor',
  'ancestor-or-self',
  'attribute',
  'child',
  'descendant',
  'descendant-or-self',
  'following',
  'following-sibling',
  'parent',
  'preceding',
  'preceding-sibling',
  'self',
] as const;
export const NODE_TYPES = ['node', 'text', 'comment', 'processing-instruction'] as const;

export type Axis = (typeof AXES)[number];
export type NodeType = (typeof NODE_TYPES)[number];
export type ComparisonOperator = '=' | '!=' | '<' | '<=' | '>' | '>=';
export type ArithmeticOperator = '+' | '-' | '*' | 'div' | 'mod';
export type BinaryOperator = 'or' | 'and' | '|' | ComparisonOperator | ArithmeticOperator;

export interface NameTest {
  readonly kind: 'name';
  readonly prefix: string;
  /** `*` matches any name. */
  readonly localName: string;
  /** The offset in the expression. */
  readonly start: number;
}

export type NodeTest = NameTest | { readonly kind: NodeType; readonly target?: string };

export interface StepSyntax {
  readonly axis: Axis;
  readonly nodeTest: NodeTest;
  readonly predicates: readonly Syntax[];
}

export interface BinarySyntax extends TextRange {
  readonly kind: 'binary';
  readonly operator: BinaryOperator;
  readonly left: Syntax;
  readonly right: Syntax;
}

export interface CallSyntax extends TextRange {
  readonly kind: 'call';
  readonly name: string;
  readonly operands: readonly Syntax[];
}

export interface PathSyntax extends TextRange {
  readonly kind: 'path';
  readonly origin: 'root' | 'context' | Syntax;
  readonly steps: readonly StepSyntax[];
}

interface FilterSyntax extends TextRange {
  readonly kind: 'filter';
  readonly operand: Syntax;
  readonly predicates: readonly Syntax[];
}

interface NegationSyntax extends TextRange {
  readonly kind: 'negation';
  readonly operand: Syntax;
}

interface LiteralSyntax extends TextRange {
  readonly kind: 'literal';
  readonly value: string | number;
}

export type Syntax =
  BinarySyntax | CallSyntax | PathSyntax | FilterSyntax | NegationSyntax | LiteralSyntax;
