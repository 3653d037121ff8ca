import { getOrInsert } from '../../xml/collections';
import type { Job } from '../../xml/job';
import { NO_ATTRIBUTE, NO_NODE } from '../../xml/nodeTable';
import type { IdentityConstraint, IdentityField } from '../components';
import { formatTag } from '../tableQueries';
import { formatList, quoteValue } from '../wording';
import type { ElementRule } from './elementRules';
import type { Explanation } from './faults';
import { FieldReader, type FieldValue } from './identityFields';
import { selectElements } from './identityPaths';
import type { ValidationContext } from './validationContext';

/** Not a character of XML, nor of a value key. */
const FIELD_SEPARATOR = '\uffff';
const TARGETS_PER_SLICE = 4096;

/** An element whose declaration has identity constraints. */
interface Scope {
  readonly element: number;
  readonly constraint: IdentityConstraint;
}

/** The selected elements by key. NO_NODE marks a key that two inner scopes both have. */
type KeyTable = Map<string, number>;

/** Checks key, keyref and unique (Part 1, 3.11.4), once the types of all elements are known. */
export class IdentityValidator {
  private readonly scopes: Scope[] = [];
  private scopeEnd = 0;
  private readonly rules: (ElementRule | undefined)[] = [];
  private readonly fields: FieldReader;
  /** For each key that a keyref refers to, the tables that no outer scope has absorbed yet. */
  private readonly pendingTables = new Map<
    IdentityConstraint,
    { element: number; keys: KeyTable }[]
  >();

  constructor(private readonly context: ValidationContext) {
    this.fields = new FieldReader(context.table, this.rules);
  }

  addScope(element: number, constraints: readonly IdentityConstraint[]): void {
    for (const constraint of constraints) {
      this.rules.length = this.context.table.nodeCount;
      this.scopeEnd = Math.max(this.scopeEnd, this.context.table.getSubtreeEnd(element));
      this.scopes.push({ element, constraint });
      if (constraint.referencedKey) this.pendingTables.set(constraint.referencedKey, []);
    }
  }

  recordRule(element: number, rule: ElementRule): void {
    if (element < this.scopeEnd) this.rules[element] = rule;
  }

  /** Runs after the last node, so the progress that it yields is always 1. */
  *checkScopes(): Job<void> {
    let targetCount = 0;
    for (const scope of this.sortScopes()) {
      const { element, constraint } = scope;
      const targets = this.selectTargets(scope);
      const keys: KeyTable = constraint.referencedKey
        ? this.mergeTables(constraint.referencedKey, element)
        : new Map<string, number>();
      for (const target of targets) {
        this.checkTarget(scope, target, keys);
        if (++targetCount % TARGETS_PER_SLICE === 0) yield 1;
      }
      if (this.pendingTables.has(constraint)) this.mergeTables(constraint, element, keys);
    }
  }

  /** Inner scopes before outer ones, and keys before the keyrefs of the same element. */
  private sortScopes(): Scope[] {
    const { table } = this.context;
    return this.scopes.sort(
      (left, right) =>
        table.getSubtreeEnd(left.element) - table.getSubtreeEnd(right.element) ||
        right.element - left.element ||
        Number(left.constraint.category === 'keyref') -
          Number(right.constraint.category === 'keyref'),
    );
  }

  private selectTargets({ element, constraint }: Scope): number[] {
    const selections = constraint.selector.paths.map(path =>
      selectElements(this.context.table, element, path),
    );
    if (selections.length === 1) return selections[0];
    return [...new Set(selections.flat())].sort((left, right) => left - right);
  }

  /** The table of `key` at `element`: its own entries, then those of the scopes inside it. */
  private mergeTables(key: IdentityConstraint, element: number, ownKeys?: KeyTable): KeyTable {
    const tables = getOrInsert(this.pendingTables, key, () => []);
    let firstInner = tables.length;
    while (firstInner > 0 && tables[firstInner - 1].element >= element) firstInner--;
    const [keys = ownKeys ?? new Map<string, number>(), ...smallerTables] = tables
      .splice(firstInner)
      .map(table => table.keys)
      .sort((left, right) => right.size - left.size);
    for (const smallerTable of smallerTables) {
      for (const [value, target] of smallerTable) {
        keys.set(value, keys.has(value) ? NO_NODE : target);
      }
    }
    if (keys !== ownKeys) ownKeys?.forEach((target, value) => keys.set(value, target));
    tables.push({ element, keys });
    return keys;
  }

  private checkTarget(scope: Scope, target: number, keys: KeyTable): void {
    const key = this.rules[target] ? this.readKey(scope.constraint, target) : null;
    if (key === null) return;
    const owner = keys.get(key) ?? NO_NODE;
    if (scope.constraint.referencedKey) {
      if (owner === NO_NODE) {
        this.reportUnresolvedKeyref(scope, scope.constraint.referencedKey, target, keys.has(key));
      }
    } else if (owner === NO_NODE) {
      keys.set(key, target);
    } else {
      this.reportDuplicateKey(scope, target, owner);
    }
  }

  /** Null unless every field has exactly one value. */
  private readKey(constraint: IdentityConstraint, target: number): string | null {
    let key: string | null = null;
    for (const field of constraint.fields) {
      const values = this.fields.readField(target, field);
      if (values.length === 0 && this.context.incompleteElements.has(target)) return null;
      const problem = this.findFieldProblem(constraint, values);
      if (problem) this.reportField(constraint, field, target, problem);
      if (problem || values.length === 0 || values[0].key === null) return null;
      key = key === null ? values[0].key : `${key}${FIELD_SEPARATOR}${values[0].key}`;
    }
    return key;
  }

  /** Completes "<target> has … field". */
  private findFieldProblem(
    { category }: IdentityConstraint,
    values: readonly FieldValue[],
  ): string | null {
    if (values.length === 0) return category === 'key' ? 'no' : null;
    if (values.length > 1) return 'more than one';
    const [{ element, attribute, key }] = values;
    const rule = this.rules[element];
    if (key === null && !rule?.valueRule) return 'no simple value in';
    return category === 'key' && attribute === NO_ATTRIBUTE && rule?.declaration?.isNillable
      ? 'a nillable'
      : null;
  }

  private reportField(
    constraint: IdentityConstraint,
    field: IdentityField,
    target: number,
    problem: string,
  ): void {
    this.context.reportElement(target, tag => ({
      code: 'invalid-key-field',
      message: `${tag} has ${problem} ${field.xpath}, which identifies it for the constraint ${constraint.name}.`,
    }));
  }

  private reportDuplicateKey(scope: Scope, target: number, owner: number): void {
    const { context } = this;
    this.reportKey(scope, target, description => ({
      code: 'duplicate-key',
      message: `${description} is already used on line ${context.getLine(owner)}. It must be unique in ${formatTag(context.table, scope.element)}.`,
    }));
  }

  private reportUnresolvedKeyref(
    scope: Scope,
    key: IdentityConstraint,
    target: number,
    isAmbiguous: boolean,
  ): void {
    this.reportKey(scope, target, description => {
      const fields = formatList(
        key.fields.map(field => field.xpath),
        'and',
      );
      const quantity = isAmbiguous ? 'more than one' : 'no';
      return {
        code: 'unresolved-keyref',
        message: `${description} matches the ${fields} of ${quantity} ${key.selector.xpath}.`,
      };
    });
  }

  /** Reports on the first field of `target`. `explain` receives a description of its values. */
  private reportKey(
    { constraint }: Scope,
    target: number,
    explain: (description: string) => Explanation,
  ): void {
    const { context } = this;
    const values = constraint.fields.map(field => this.fields.readField(target, field)[0]);
    context.faults.addError(context.getRange(values[0]), () => {
      const texts = formatList(
        values.map(value => quoteValue(value.text.trim())),
        'and',
      );
      const noun = values.length > 1 ? 'combination' : 'value';
      return explain(`The ${noun} ${texts} of ${formatTag(context.table, target)}`);
    });
  }
}
