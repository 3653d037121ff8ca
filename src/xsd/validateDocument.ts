import type { Diagnostic, QuickFix } from '../xml/diagnostic';
import type { Job } from '../xml/job';
import { NodeKind, type NodeTable } from '../xml/nodeTable';
import { createQuickFixes } from './assist/quickFixes';
import { type ContentLeaf, LAX_WILDCARD, type Schema } from './components';
import { XSI_TYPE } from './names';
import { hasAttribute } from './tableQueries';
import { explainUndeclaredRoot } from './validation/declarationFaults';
import { findElementRule } from './validation/elementLookup';
import type { ValidationCode } from './validation/faults';
import { TreeValidator } from './validation/treeValidator';
import { type UncheckedNamespace, ValidationContext } from './validation/validationContext';

const NODES_PER_SLICE = 8192;

export interface ValidationResult {
  /** The first 200, in document order. */
  readonly diagnostics: readonly Diagnostic<ValidationCode>[];
  readonly errorCount: number;
  readonly warningCount: number;
  readonly checkedElementCount: number;
  /** The validated element and its descendants. */
  readonly totalElementCount: number;
  /** These are not among the diagnostics. */
  readonly uncheckedNamespaces: readonly UncheckedNamespace[];
  /** Where the validated element is undeclared: its outermost descendants that are declared. */
  readonly declaredInnerElements: readonly number[];
  /** The fixes for one of `diagnostics`, or for a copy of one, the likeliest first. */
  findQuickFixes(diagnostic: Pick<Diagnostic, 'start' | 'message'>): QuickFix[];
}

/** Validates `root` and its descendants in a well-formed document. */
export function* validateDocument(
  schema: Schema,
  table: NodeTable,
  root: number = table.rootElement,
): Job<ValidationResult> {
  const context = new ValidationContext(schema, table);
  const leaf = findRootLeaf(schema, table, root);
  if (!leaf) {
    const declaredInnerElements = findDeclaredDescendants(context, root);
    context.reportElement(root, () => explainUndeclaredRoot(context, root, declaredInnerElements));
    return { ...summarizeValidation(context, root, 0), declaredInnerElements };
  }
  const validator = new TreeValidator(context);
  const end = table.getSubtreeEnd(root);
  let node = validator.enterElement(root, leaf);
  while ((node = validator.validateNodes(node, node + NODES_PER_SLICE)) < end) {
    yield (node - root) / (end - root);
  }
  yield* validator.identities.checkScopes();
  validator.values.checkReferences();
  reportAbandonedContentModels(context, root);
  return summarizeValidation(context, root, validator.checkedElementCount);
}

function findRootLeaf(schema: Schema, table: NodeTable, root: number): ContentLeaf | null {
  const { declaration } = findElementRule(schema, table, root);
  return declaration ?? (hasAttribute(table, root, XSI_TYPE) ? LAX_WILDCARD : null);
}

function findDeclaredDescendants({ table, rules }: ValidationContext, root: number): number[] {
  const elements: number[] = [];
  for (let node = root + 1; node < table.getSubtreeEnd(root); node++) {
    if (table.getKind(node) !== NodeKind.Element || !rules.findGlobalElement(table.getName(node))) {
      continue;
    }
    elements.push(node);
    node = table.getSubtreeEnd(node) - 1;
  }
  return elements;
}

function reportAbandonedContentModels(
  { table, rules, faults }: ValidationContext,
  root: number,
): void {
  if (![...rules.contentModels.values()].some(model => model.hasExceededWorkLimit)) return;
  faults.addWarning(table.getNameRange(root), () => ({
    code: 'not-checked',
    message: 'not checked: the order of elements in a content model that is too ambiguous',
  }));
}

function countElements(table: NodeTable, root: number): number {
  const end = table.getSubtreeEnd(root);
  let count = 0;
  for (let node = root; node < end; node++) if (table.getKind(node) === NodeKind.Element) count++;
  return count;
}

function summarizeValidation(
  { schema, table, faults, uncheckedNamespaces }: ValidationContext,
  root: number,
  checkedElementCount: number,
): ValidationResult {
  const explainedFaults = faults.explainFaults();
  return {
    diagnostics: explainedFaults.map(fault => fault.diagnostic),
    errorCount: faults.errorCount,
    warningCount: faults.warningCount,
    checkedElementCount,
    totalElementCount: countElements(table, root),
    uncheckedNamespaces: [...uncheckedNamespaces.values()],
    declaredInnerElements: [],
    findQuickFixes({ start, message }) {
      const repair = explainedFaults.find(
        ({ diagnostic }) => diagnostic.start === start && diagnostic.message === message,
      )?.repair;
      return repair ? createQuickFixes(schema, table, repair) : [];
    },
  };
}
