import { getBuiltInType } from '../datatypes/builtInTypes';
import { findValueFault } from '../datatypes/checkValue';
import { resolveQualifiedName } from '../datatypes/textual';
import { splitList } from '../datatypes/whitespace';
import type { NamespaceLookup } from '../names';
import { formatList } from '../wording';

/** The values that an attribute of a schema element may have. */
export interface AttributeSyntax {
  /** Completes "Use …". */
  readonly description: string;
  accepts(collapsedValue: string, lookupNamespace: NamespaceLookup): boolean;
}

/** The one syntax whose whitespace is kept. */
export const TEXT: AttributeSyntax = { description: 'text', accepts: () => true };
export const BOOLEAN = createTypeSyntax('boolean', 'true or false');
export const LOCAL_NAME = createTypeSyntax('NCName', 'a name without spaces or colons');
export const QUALIFIED_NAME: AttributeSyntax = {
  description: 'a name whose prefix is declared',
  accepts: (value, lookup) => resolveQualifiedName(value, lookup) !== null,
};
export const QUALIFIED_NAMES = createListSyntax(QUALIFIED_NAME);
export const URI = createTypeSyntax('anyURI', 'a URI');
export const LANGUAGE = createTypeSyntax('language', 'a language code such as en');
export const COUNT = createTypeSyntax('nonNegativeInteger', 'a whole number from 0');
export const POSITIVE_COUNT = createTypeSyntax('positiveInteger', 'a whole number from 1');
export const MAX_COUNT = createUnionSyntax(COUNT, createKeywordSyntax('unbounded'));
export const FORM = createKeywordSyntax('qualified', 'unqualified');
export const NAMESPACES = createUnionSyntax(
  createKeywordSyntax('##any', '##other'),
  createListSyntax(createUnionSyntax(createKeywordSyntax('##targetNamespace', '##local'), URI)),
);

export function createKeywordSyntax(...keywords: string[]): AttributeSyntax {
  return { description: formatList(keywords, 'or'), accepts: value => keywords.includes(value) };
}

export function createDerivationSyntax(...keywords: string[]): AttributeSyntax {
  return createUnionSyntax(
    createKeywordSyntax('#all'),
    createListSyntax(createKeywordSyntax(...keywords)),
  );
}

function createTypeSyntax(typeName: string, description: string): AttributeSyntax {
  const type = getBuiltInType(typeName);
  return { description, accepts: (value, lookup) => !findValueFault(type, value, lookup) };
}

function createListSyntax(item: AttributeSyntax): AttributeSyntax {
  return {
    description: `a list in which each item is ${item.description}`,
    accepts: (value, lookup) => splitList(value).every(each => item.accepts(each, lookup)),
  };
}

function createUnionSyntax(first: AttributeSyntax, second: AttributeSyntax): AttributeSyntax {
  return {
    description: `${first.description}, or ${second.description}`,
    accepts: (value, lookup) => first.accepts(value, lookup) || second.accepts(value, lookup),
  };
}
