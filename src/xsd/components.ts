import { createSingleParticle, Group, type Particle } from './automaton/particle';
import type { Derivation, Documented, SimpleType } from './datatypes/simpleType';
import type { NameMap } from './nameMap';
import type { ExpandedName, NamespaceLookup } from './names';

export type TypeDefinition = SimpleType | ComplexType;
export type ContentLeaf = ElementDeclaration | Wildcard;

export interface ContentParticle extends Particle<ContentLeaf> {
  /** An element reference can have documentation of its own. */
  readonly source?: Documented;
}

/** In order of strictness. */
export const PROCESS_CONTENTS = ['skip', 'lax', 'strict'] as const;

export interface Wildcard {
  readonly kind: 'wildcard';
  /** When true, every namespace except `namespaces` is allowed. */
  readonly isNegated: boolean;
  readonly namespaces: readonly string[];
  readonly processContents: (typeof PROCESS_CONTENTS)[number];
}

/** A default or fixed value. */
export interface ValueConstraint {
  readonly text: string;
  readonly isFixed: boolean;
  /** The prefixes of the schema document, for QName values. */
  readonly lookupNamespace: NamespaceLookup;
}

/** The mutable fields are filled in last, because elements and types refer to each other. */
export interface ElementDeclaration extends ExpandedName {
  readonly kind: 'element';
  readonly source: Documented;
  readonly valueConstraint: ValueConstraint | null;
  readonly isNillable: boolean;
  readonly isAbstract: boolean;
  readonly block: readonly Derivation[];
  readonly final: readonly Derivation[];
  readonly identityConstraints: readonly IdentityConstraint[];
  readonly substitutionHeads: readonly ElementDeclaration[];
  /** The other elements that may appear in place of this one. */
  readonly substitutes: ElementDeclaration[];
  type: TypeDefinition;
}

export interface AttributeDeclaration extends ExpandedName {
  readonly source: Documented;
  readonly type: SimpleType;
  readonly valueConstraint: ValueConstraint | null;
}

export interface AttributeUse extends AttributeDeclaration {
  readonly isRequired: boolean;
}

export interface AttributeSet {
  /** By name key. */
  readonly attributeUses: ReadonlyMap<string, AttributeUse>;
  readonly attributeWildcard: Wildcard | null;
}

/** Empty content has neither a `valueType` nor a `particle`. */
export interface ContentType {
  readonly valueType: SimpleType | null;
  readonly particle: ContentParticle | null;
  readonly isMixed: boolean;
}

export interface ComplexType extends AttributeSet, ContentType {
  readonly kind: 'complex';
  readonly name: ExpandedName | null;
  readonly source: Documented | null;
  /** Null for anyType. */
  readonly base: TypeDefinition | null;
  readonly derivation: 'extension' | 'restriction';
  readonly isAbstract: boolean;
  readonly block: readonly Derivation[];
  readonly final: readonly Derivation[];
  /** True when `particle` only approximates the open content of XSD 1.1. */
  readonly hasOpenContent: boolean;
  /** True when the definition is missing, broken or needs XSD 1.1, so that anything is accepted. */
  readonly isUnknown: boolean;
}

/** A null part matches anything. */
export interface NameTest {
  readonly localName: string | null;
  readonly namespaceUri: string | null;
}

/** One alternative of a selector or a field. */
export interface IdentityPath {
  /** True when the path starts with `.//`. */
  readonly isDescendant: boolean;
  readonly steps: readonly NameTest[];
  readonly attribute: NameTest | null;
}

export interface IdentityField {
  readonly xpath: string;
  readonly paths: readonly IdentityPath[];
}

export interface IdentityConstraint {
  readonly category: 'key' | 'keyref' | 'unique';
  readonly name: string;
  readonly selector: IdentityField;
  readonly fields: readonly IdentityField[];
  /** Set for a keyref. */
  readonly referencedKey: IdentityConstraint | null;
}

/** A compiled schema set: its global components. */
export interface Schema {
  readonly elements: NameMap<ElementDeclaration>;
  readonly attributes: NameMap<AttributeDeclaration>;
  readonly types: NameMap<TypeDefinition>;
  readonly targetNamespaces: ReadonlySet<string>;
  /** The namespaces of schema documents that could not be loaded. */
  readonly incompleteNamespaces: ReadonlySet<string>;
  /** The global elements that are not abstract, the likeliest root of a document first. */
  readonly rootCandidates: readonly ElementDeclaration[];
  /** A customary prefix for each namespace. */
  readonly prefixes: ReadonlyMap<string, string>;
}

export const LAX_WILDCARD: Wildcard = {
  kind: 'wildcard',
  isNegated: true,
  namespaces: [],
  processContents: 'lax',
};

export const ANY_ELEMENTS = new Group<ContentLeaf>('sequence', [
  { term: LAX_WILDCARD, minOccurs: 0, maxOccurs: Infinity },
]);

export const NO_ELEMENTS = createSingleParticle(new Group<ContentLeaf>('sequence', []));
