import { DOCUMENT_NODE } from '../../nodeTable';
import { NodeMatcher } from '../steps/nodeMatcher';
import type { Predicate } from '../steps/predicate';
import { Step } from '../steps/step';
import type {
  Axis,
  BinarySyntax,
  CallSyntax,
  NodeTest,
  PathSyntax,
  StepSyntax,
  Syntax,
} from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import { createUnknownNameError, XPathError } from '../xpathError';
import { isComparisonOperator } from './comparison';
import { Converter } from './converter';
import { CORE_FUNCTIONS, type CoreFunction, OPTIONAL_ARGUMENT } from './coreFunctions';
import { NO_DEPENDENCY, NODE_DEPENDENCY } from './dependency';
import {
  createNodeSetExpression,
  type Expression,
  type NodeSetExpression,
  requireNodeSet,
} from './expression';
import { FunctionCall } from './functionCall';
import { createRelativePath, extendPath } from './locationPath';
import { createNegation, createOperation, createUnion } from './operators';
import { createFilterExpression, createPositionPredicate, createPredicate } from './predicates';

/** Each operator of a chain adds a level to the tree, over which compiling and evaluating recurse. */
const MAX_TREE_DEPTH = 256;

const ROOT_EXPRESSION = createNodeSetExpression(NO_DEPENDENCY, () => [DOCUMENT_NODE]);
const ANY_ELEMENT: NodeTest = { kind: 'name', prefix: '', localName: '*', start: 0 };

/** Whether `step` is `axis::node()` with no predicate. */
function selectsWholeAxis(step: StepSyntax | undefined, axis: Axis): boolean {
  return step?.axis === axis && step.nodeTest.kind === 'node' && step.predicates.length === 0;
}

/** How many levels `steps` go up before anything else about the context node matters. */
function getAncestorLevel(steps: readonly StepSyntax[]): number {
  let level = 0;
  while (selectsWholeAxis(steps[level], 'parent')) level++;
  return steps[level]?.axis === 'parent' ? level + 1 : level;
}

function createLiteral(value: string | number): Expression {
  return typeof value === 'string'
    ? { type: 'string', dependency: NO_DEPENDENCY, evaluate: () => value }
    : { type: 'number', dependency: NO_DEPENDENCY, evaluate: () => value };
}

function describeArity([minimum, maximum]: CoreFunction['arity']): string {
  if (maximum === 0) return 'no arguments';
  if (maximum === 1) return minimum === 0 ? 'one argument or none' : 'one argument';
  if (maximum === minimum) return `${minimum} arguments`;
  return `${minimum} or ${maximum === Infinity ? 'more' : maximum} arguments`;
}

function resolveFunction(syntax: CallSyntax): CoreFunction {
  const { name, operands, start } = syntax;
  const definition = CORE_FUNCTIONS.get(name);
  if (!definition) {
    const message = `XPath 1.0 has no function "${name}".`;
    throw createUnknownNameError(message, name, CORE_FUNCTIONS.keys(), start);
  }
  const [minimum, maximum] = definition.arity;
  if (operands.length >= minimum && operands.length <= maximum) return definition;
  throw new XPathError(`${name}() takes ${describeArity(definition.arity)}.`, syntax);
}

class Compiler {
  private readonly converter: Converter;
  private depth = 0;

  constructor(private readonly document: XPathDocument) {
    this.converter = new Converter(document);
  }

  compileExpression(syntax: Syntax): Expression {
    if (++this.depth > MAX_TREE_DEPTH) {
      const message = `The expression passes the limit of ${MAX_TREE_DEPTH} chained operations.`;
      throw new XPathError(message, syntax);
    }
    const expression = this.compileByKind(syntax);
    this.depth--;
    return expression;
  }

  private compileByKind(syntax: Syntax): Expression {
    switch (syntax.kind) {
      case 'literal':
        return createLiteral(syntax.value);
      case 'negation':
        return createNegation(this.converter, this.compileExpression(syntax.operand));
      case 'binary':
        return this.compileBinary(syntax);
      case 'call':
        return this.compileCall(syntax);
      case 'path':
        return this.compilePath(syntax);
      case 'filter':
        return createFilterExpression(
          this.document,
          this.compileNodeSet(syntax.operand, '"[…]"'),
          syntax.predicates.map(predicate => this.compilePredicate(predicate)),
        );
    }
  }

  private compileNodeSet(syntax: Syntax, consumer: string): NodeSetExpression {
    return requireNodeSet(this.compileExpression(syntax), consumer, syntax);
  }

  private compileBinary({ operator, left, right }: BinarySyntax): Expression {
    if (operator === '|') {
      const leftNodes = this.compileNodeSet(left, '"|"');
      return createUnion(this.converter, leftNodes, this.compileNodeSet(right, '"|"'));
    }
    const leftOperand = this.compileExpression(left);
    return createOperation(this.converter, operator, leftOperand, this.compileExpression(right));
  }

  private compileCall(syntax: CallSyntax): Expression {
    const { arity, compile } = resolveFunction(syntax);
    const operands = syntax.operands.map(operand => this.compileExpression(operand));
    if (arity === OPTIONAL_ARGUMENT && operands.length === 0) {
      operands.push(createRelativePath(this.document, [], NODE_DEPENDENCY));
    }
    return compile(new FunctionCall(this.converter, syntax, operands));
  }

  private compilePredicate(syntax: Syntax): Predicate {
    if (syntax.kind === 'binary' && isComparisonOperator(syntax.operator)) {
      const { operator, left, right } = syntax;
      if (left.kind === 'call' && left.name === 'position' && left.operands.length === 0) {
        return createPositionPredicate(this.converter, operator, this.compileExpression(right));
      }
    }
    return createPredicate(this.converter, this.compileExpression(syntax));
  }

  private compilePath(syntax: PathSyntax): NodeSetExpression {
    const { origin } = syntax;
    const steps = syntax.steps.filter(step => !selectsWholeAxis(step, 'self'));
    if (origin === 'context') {
      const dependency = { ...NO_DEPENDENCY, ancestorLevel: getAncestorLevel(steps) };
      return createRelativePath(this.document, this.compileSteps(steps), dependency);
    }
    const originNodes = origin === 'root' ? ROOT_EXPRESSION : this.compileNodeSet(origin, '"/"');
    return extendPath(originNodes, this.compileSteps(steps));
  }

  private compileSteps(syntaxes: readonly StepSyntax[]): Step[] {
    const steps: Step[] = [];
    syntaxes.forEach((syntax, index) => {
      const { axis, nodeTest } = syntax;
      const predicates = syntax.predicates.map(predicate => this.compilePredicate(predicate));
      const followsDoubleSlash = selectsWholeAxis(syntaxes[index - 1], 'descendant-or-self');
      if (followsDoubleSlash && (axis === 'child' || axis === 'attribute')) {
        steps.splice(-1, 1, ...this.createDoubleSlashSteps(axis, nodeTest, predicates));
      } else {
        steps.push(this.createStep(axis, nodeTest, predicates));
      }
    });
    return steps;
  }

  /** Equivalent steps for `//axis::nodeTest[predicates]` that avoid listing every descendant. */
  private createDoubleSlashSteps(axis: Axis, nodeTest: NodeTest, predicates: Predicate[]): Step[] {
    if (axis === 'child' && predicates.every(predicate => predicate.kind === 'node')) {
      return [this.createStep('descendant', nodeTest, predicates)];
    }
    const originSteps =
      axis === 'attribute'
        ? [this.createStep('descendant-or-self', ANY_ELEMENT)]
        : [this.createStep('descendant', nodeTest), this.createStep('parent', { kind: 'node' })];
    return [...originSteps, this.createStep(axis, nodeTest, predicates)];
  }

  private createStep(axis: Axis, nodeTest: NodeTest, predicates: Predicate[] = []): Step {
    const matcher = new NodeMatcher(this.document.table, axis, nodeTest);
    return new Step(this.document, axis, matcher, predicates);
  }
}

/** Turns a syntax tree into closures over `document`. Throws an XPathError for a static error. */
export function compileXPath(document: XPathDocument, syntax: Syntax): Expression {
  return new Compiler(document).compileExpression(syntax);
}
