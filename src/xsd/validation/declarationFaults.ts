import type { ElementDeclaration, Schema } from '../components';
import { listConcreteElements } from '../contentModel/leaves';
import { describeName } from '../documentNames';
import { type ExpandedName, findSimilarNames } from '../names';
import { formatTag } from '../tableQueries';
import { describeNamespace, formatList } from '../wording';
import type { Explanation } from './faults';
import type { ValidationContext } from './validationContext';

/** Completes a sentence whose subject is an element or attribute that a strict wildcard matched. */
export function describeMissingDeclaration(schema: Schema, { namespaceUri }: ExpandedName): string {
  return schema.targetNamespaces.has(namespaceUri)
    ? 'is not declared in the schema.'
    : `must be checked against a schema for ${describeNamespace(namespaceUri)}, and none is loaded.`;
}

export function reportUndeclaredElement(context: ValidationContext, element: number): void {
  const { schema, table } = context;
  context.reportElement(element, tag => {
    const name = table.getName(element);
    const neighbors = schema.rootCandidates.filter(each => each.namespaceUri === name.namespaceUri);
    const candidates = findSimilarNames(name, neighbors);
    const advice = candidates[0]
      ? ` Did you mean ${describeName(table, element, candidates[0], 'element')}?`
      : '';
    return {
      code: 'undeclared-element',
      message: `${tag} ${describeMissingDeclaration(schema, name)}${advice}`,
      repair: { kind: 'rename-element', element, candidates },
    };
  });
}

export function reportAbstractElement(
  context: ValidationContext,
  element: number,
  declaration: ElementDeclaration,
): void {
  context.reportElement(element, tag => {
    const candidates = listConcreteElements([declaration]);
    const names = candidates.map(candidate =>
      describeName(context.table, element, candidate, 'element'),
    );
    const advice = names.length > 0 ? ` Use ${formatList(names, 'or')}.` : '';
    return {
      code: 'abstract-element',
      message: `${tag} is abstract and cannot appear in a document.${advice}`,
      repair: { kind: 'rename-element', element, candidates },
    };
  });
}

/** @param declaredElements The outermost descendants of `root` that the schema declares. */
export function explainUndeclaredRoot(
  { schema, table }: ValidationContext,
  root: number,
  declaredElements: readonly number[],
): Explanation {
  const name = table.getName(root);
  const tag = formatTag(table, root);
  const globalElements = schema.rootCandidates;
  const candidates = findSimilarNames(name, globalElements);
  const repair = { kind: 'rename-element', element: root, candidates } as const;
  if (candidates[0]?.localName === name.localName) {
    const namespaces = candidates.map(({ namespaceUri }) =>
      namespaceUri ? `"${namespaceUri}"` : 'no namespace',
    );
    const message = `${tag} is in ${describeNamespace(name.namespaceUri)}, but the schema is for ${formatList(namespaces, 'or')}.`;
    return { code: 'wrong-namespace', message, repair };
  }
  const describeElement = (element: ExpandedName): string =>
    describeName(table, root, element, 'element');
  let advice = `It declares ${
    formatList(
      globalElements.map(({ localName }) => `<${localName}>`),
      'and',
    ) || 'no elements'
  }.`;
  if (candidates.length > 0) {
    advice = `Did you mean ${describeElement(candidates[0])}?`;
  } else if (declaredElements.length > 0) {
    advice = `It declares ${formatTag(table, declaredElements[0])} inside it, which can be validated on its own.`;
  }
  return {
    code: 'undeclared-root',
    message: `The schema does not declare ${tag}. ${advice}`,
    repair,
  };
}
