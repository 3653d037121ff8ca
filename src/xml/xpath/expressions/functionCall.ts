import type { CallSyntax } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import type { Converter } from './converter';
import { type Dependency, type Evaluator, mergeDependencies, NO_DEPENDENCY } from './dependency';
import { type Expression, type NodeSetExpression, requireNodeSet } from './expression';

/** Gives a function its arguments, converted, and types its result. */
export class FunctionCall {
  readonly document: XPathDocument;

  constructor(
    readonly converter: Converter,
    private readonly syntax: CallSyntax,
    readonly operands: readonly Expression[],
  ) {
    this.document = converter.document;
  }

  /** The combined dependency of the arguments from `startIndex` on. */
  getDependency(startIndex: number = 0): Dependency {
    return this.operands
      .slice(startIndex)
      .reduce((merged, operand) => mergeDependencies(merged, operand.dependency), NO_DEPENDENCY);
  }

  getBoolean(index: number): Evaluator<boolean> {
    return this.converter.convertToBoolean(this.operands[index]);
  }

  getNumber(index: number): Evaluator<number> {
    return this.converter.convertToNumber(this.operands[index]);
  }

  getString(index: number): Evaluator<string> {
    return this.converter.convertToString(this.operands[index]);
  }

  getNodeSet(index: number): NodeSetExpression {
    const { name, operands } = this.syntax;
    return requireNodeSet(this.operands[index], `${name}()`, operands[index]);
  }

  returnBoolean(evaluate: Evaluator<boolean>): Expression {
    return { type: 'boolean', dependency: this.getDependency(), evaluate };
  }

  returnNumber(evaluate: Evaluator<number>): Expression {
    return { type: 'number', dependency: this.getDependency(), evaluate };
  }

  returnString(evaluate: Evaluator<string>): Expression {
    return { type: 'string', dependency: this.getDependency(), evaluate };
  }
}
