import type { Diagnostic, Severity } from '../../xml/diagnostic';
import type { TextRange } from '../../xml/textChange';
import type { AttributeUse, ElementDeclaration } from '../components';
import type { SimpleType } from '../datatypes/simpleType';
import type { ValueFaultCode } from '../datatypes/valueFault';
import type { ExpandedName } from '../names';

const MAX_DIAGNOSTICS = 200;

export type ValidationCode =
  | ValueFaultCode
  | 'undeclared-root'
  | 'undeclared-element'
  | 'undeclared-attribute'
  | 'wrong-namespace'
  | 'unexpected-element'
  | 'missing-element'
  | 'element-out-of-order'
  | 'too-many-elements'
  | 'unexpected-text'
  | 'unexpected-attribute'
  | 'missing-attribute'
  | 'fixed-value-mismatch'
  | 'abstract-element'
  | 'abstract-type'
  | 'invalid-xsi-type'
  | 'invalid-nil'
  | 'duplicate-id'
  | 'unresolved-idref'
  | 'undeclared-entity-name'
  | 'duplicate-key'
  | 'invalid-key-field'
  | 'unresolved-keyref';

/** An attribute, or the text of `element` when `attribute` is NO_ATTRIBUTE. */
export interface ValueLocation {
  readonly element: number;
  readonly attribute: number;
}

/** What would correct a fault. Quick fixes turn it into text edits. NO_NODE stands for the end. */
export type Repair =
  | { kind: 'rename-element'; element: number; candidates: readonly ExpandedName[] }
  | { kind: 'move-element'; element: number; nextSibling: number }
  | { kind: 'replace-or-delete-element'; element: number; candidates: readonly ExpandedName[] }
  | {
      kind: 'insert-element';
      element: number;
      nextSibling: number;
      candidates: readonly ElementDeclaration[];
      count: number;
    }
  | {
      kind: 'replace-or-delete-attribute';
      element: number;
      attribute: number;
      candidates: readonly ExpandedName[];
    }
  | { kind: 'add-attribute'; element: number; use: AttributeUse }
  | { kind: 'choose-value'; element: number; attribute: number; type: SimpleType; text: string }
  | { kind: 'set-value'; element: number; attribute: number; value: string };

export interface Explanation {
  readonly code: ValidationCode;
  readonly message: string;
  readonly repair?: Repair;
}

interface ExplainedFault {
  readonly diagnostic: Diagnostic<ValidationCode>;
  readonly repair: Repair | undefined;
}

interface PendingFault {
  readonly range: TextRange;
  readonly severity: Severity;
  readonly explain: () => Explanation;
}

/** Counts faults, which arrive in any order, and explains only the first ones in the document. */
export class FaultCollector {
  errorCount = 0;
  warningCount = 0;
  private faults: PendingFault[] = [];
  /** No fault at or after this offset can be among the first. */
  private cutoffOffset = Infinity;

  addError(range: TextRange, explain: () => Explanation): void {
    this.errorCount++;
    this.keepFault(range, 'error', explain);
  }

  addWarning(range: TextRange, explain: () => Explanation): void {
    this.warningCount++;
    this.keepFault(range, 'warning', explain);
  }

  explainFaults(): ExplainedFault[] {
    this.discardLaterFaults();
    return this.faults.map(({ range: { start, end }, severity, explain }) => {
      const { code, message, repair } = explain();
      return { diagnostic: { kind: 'schema', severity, code, message, start, end }, repair };
    });
  }

  private keepFault(range: TextRange, severity: Severity, explain: () => Explanation): void {
    if (range.start >= this.cutoffOffset) return;
    this.faults.push({ range, severity, explain });
    if (this.faults.length < 2 * MAX_DIAGNOSTICS) return;
    this.discardLaterFaults();
    this.cutoffOffset = this.faults[MAX_DIAGNOSTICS - 1].range.start;
  }

  private discardLaterFaults(): void {
    this.faults = this.faults
      .sort((left, right) => left.range.start - right.range.start)
      .slice(0, MAX_DIAGNOSTICS);
  }
}
