import { LineIndex } from '../../xml/lineIndex';
import { NO_ATTRIBUTE, type NodeTable } from '../../xml/nodeTable';
import type { TextRange } from '../../xml/textChange';
import type { Schema } from '../components';
import { formatTag, getValueRange } from '../tableQueries';
import { type Assessment, RuleCache } from './elementRules';
import { type Explanation, FaultCollector, type ValueLocation } from './faults';

/** A namespace in which a wildcard admitted elements or attributes without checking them. */
export interface UncheckedNamespace {
  /** Empty for no namespace. */
  readonly namespace: string;
  /** The name of the first such element or attribute. */
  readonly range: TextRange;
  /**
   * `no-schema`: adding a schema for the namespace would check it. `undeclared`: its schema is
   * loaded but lacks the name. `skipped`: the wildcard says not to check.
   */
  readonly reason: 'no-schema' | 'undeclared' | 'skipped';
}

/** The inputs and the accumulating results of validating one document. */
export class ValidationContext {
  readonly rules: RuleCache;
  readonly faults = new FaultCollector();
  readonly uncheckedNamespaces = new Map<string, UncheckedNamespace>();
  /** The elements with a reported fault that can also explain why a key field is absent. */
  readonly incompleteElements = new Set<number>();
  private readonly lineIndex: LineIndex;

  constructor(
    readonly schema: Schema,
    readonly table: NodeTable,
  ) {
    this.rules = new RuleCache(schema);
    this.lineIndex = new LineIndex(table.text);
  }

  /** Reports an error on the name of `element`. `explain` receives that name in angle brackets. */
  reportElement(element: number, explain: (tag: string) => Explanation): void {
    this.faults.addError(this.table.getNameRange(element), () =>
      explain(formatTag(this.table, element)),
    );
  }

  recordUnchecked(namespace: string, range: TextRange, assessment: Assessment): void {
    if (this.uncheckedNamespaces.has(namespace)) return;
    const lookupResult = this.schema.targetNamespaces.has(namespace) ? 'undeclared' : 'no-schema';
    const reason = assessment === 'skip' ? 'skipped' : lookupResult;
    this.uncheckedNamespaces.set(namespace, { namespace, range, reason });
  }

  /** Whether a name without a declaration is an error, and not the effect of a missing file. */
  requiresDeclaration(namespace: string, assessment: Assessment): boolean {
    return assessment === 'strict' && !this.schema.incompleteNamespaces.has(namespace);
  }

  getLine(node: number): number {
    return this.lineIndex.getPosition(this.table.getStart(node)).line;
  }

  getRange({ element, attribute }: ValueLocation): TextRange {
    if (attribute === NO_ATTRIBUTE) return getValueRange(this.table, element);
    return this.table.getAttributeValueRange(attribute);
  }

  describeLocation({ element, attribute }: ValueLocation): string {
    if (attribute === NO_ATTRIBUTE) return formatTag(this.table, element);
    return `the attribute ${this.table.getAttributeName(attribute).qualifiedName}`;
  }
}
