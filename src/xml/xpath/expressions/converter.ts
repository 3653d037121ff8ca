import type { NodeSet } from '../nodeSet';
import type { XPathDocument } from '../xpathDocument';
import { cacheEvaluator, type Evaluator } from './dependency';
import type { Expression, NodeSetExpression } from './expression';
import { convertNumberToString, parseNumber } from './numbers';

/**
 * Converts operands between types (XPath 1.0 sections 4.2 to 4.4). Each evaluator that it returns
 * is cached, so the `count(//x)` of a predicate is computed once.
 */
export class Converter {
  constructor(readonly document: XPathDocument) {}

  convertToBoolean(operand: Expression): Evaluator<boolean> {
    return this.cacheOperand(operand, this.createBooleanEvaluator(operand));
  }

  convertToNumber(operand: Expression): Evaluator<number> {
    return this.cacheOperand(operand, this.createNumberEvaluator(operand));
  }

  convertToString(operand: Expression): Evaluator<string> {
    return this.cacheOperand(operand, this.createStringEvaluator(operand));
  }

  convertToNodeSet(operand: NodeSetExpression): Evaluator<NodeSet> {
    return this.cacheOperand(operand, operand.evaluate);
  }

  /** The string value of each node, or else the one string that `operand` converts to. */
  convertToStrings(operand: Expression): Evaluator<string[]> {
    if (operand.type === 'node-set') {
      return this.cacheOperand(operand, context =>
        operand.evaluate(context).map(node => this.document.getStringValue(node)),
      );
    }
    const getString = this.convertToString(operand);
    return context => [getString(context)];
  }

  /** Applies `readNode` to the first node in document order. An empty set gives ''. */
  readFirstNode(operand: NodeSetExpression, readNode: (node: number) => string): Evaluator<string> {
    return context => {
      const nodes = operand.evaluate(context, 1);
      return nodes.length === 0 ? '' : readNode(this.document.sortInDocumentOrder(nodes)[0]);
    };
  }

  private cacheOperand<Value>(operand: Expression, evaluate: Evaluator<Value>): Evaluator<Value> {
    return cacheEvaluator(this.document, operand.dependency, evaluate);
  }

  private createBooleanEvaluator(operand: Expression): Evaluator<boolean> {
    if (operand.type === 'boolean') return operand.evaluate;
    if (operand.type === 'node-set') return operand.createExistenceTest();
    return context => Boolean(operand.evaluate(context));
  }

  private createNumberEvaluator(operand: Expression): Evaluator<number> {
    if (operand.type === 'number') return operand.evaluate;
    if (operand.type === 'boolean') return context => Number(operand.evaluate(context));
    const getString = this.createStringEvaluator(operand);
    return context => parseNumber(getString(context));
  }

  private createStringEvaluator(operand: Expression): Evaluator<string> {
    switch (operand.type) {
      case 'string':
        return operand.evaluate;
      case 'number':
        return context => convertNumberToString(operand.evaluate(context));
      case 'boolean':
        return context => String(operand.evaluate(context));
      case 'node-set':
        return this.readFirstNode(operand, node => this.document.getStringValue(node));
    }
  }
}
