import { PROCESS_CONTENTS } from '../components';
import { WHITESPACE_RULES } from '../datatypes/whitespace';
import {
  type AttributeSyntax,
  BOOLEAN,
  COUNT,
  createDerivationSyntax,
  createKeywordSyntax,
  FORM,
  LOCAL_NAME,
  MAX_COUNT,
  NAMESPACES,
  POSITIVE_COUNT,
  QUALIFIED_NAME,
  QUALIFIED_NAMES,
  TEXT,
  URI,
} from './attributeSyntax';

/**
 * One element of the schema for schemas, in one context. A rule's name is the element's name, with
 * `.context` after it where the element has several rules.
 */
interface RuleSource {
  /** `id` is allowed everywhere. */
  readonly attributes?: Record<string, AttributeSyntax>;
  readonly requiredAttributes?: Record<string, AttributeSyntax>;
  /**
   * The children after the optional annotation, in order. Each entry lists rule names and may end in
   * `?`, `*` or `+`, or in `!` for an optional child that nothing may follow.
   */
  readonly children?: readonly string[];
}

export interface ChildSlot {
  /** Rule names by element name. */
  readonly ruleNames: ReadonlyMap<string, string>;
  readonly isRequired: boolean;
  readonly isRepeatable: boolean;
  readonly isExclusive: boolean;
}

export interface GrammarRule {
  readonly attributes: ReadonlyMap<string, AttributeSyntax>;
  readonly requiredAttributes: readonly string[];
  readonly slots: readonly ChildSlot[];
}

const TYPE_DERIVATIONS = createDerivationSyntax('extension', 'restriction');
const BLOCKS = createDerivationSyntax('extension', 'restriction', 'substitution');
const NAME = { name: LOCAL_NAME };
const REFERENCE = { ref: QUALIFIED_NAME };
const BASE = { base: QUALIFIED_NAME };
const OCCURS = { minOccurs: COUNT, maxOccurs: MAX_COUNT };
const TYPED_VALUE = { type: QUALIFIED_NAME, default: TEXT, fixed: TEXT };
const LOCAL_DECLARATION = { ...NAME, ...REFERENCE, form: FORM, targetNamespace: URI };
const ELEMENT = { ...TYPED_VALUE, nillable: BOOLEAN, block: BLOCKS };
const WILDCARD = {
  namespace: NAMESPACES,
  processContents: createKeywordSyntax(...PROCESS_CONTENTS),
};

const FACETS =
  'minExclusive minInclusive maxExclusive maxInclusive totalDigits fractionDigits ' +
  'length minLength maxLength enumeration whiteSpace pattern *';
const REDEFINITIONS =
  'simpleType.global complexType.global group.global attributeGroup.global annotation *';
const DEFINITIONS = `element.global attribute.global notation ${REDEFINITIONS}`;
const MODEL_GROUP = 'group all choice sequence ?';
const ATTRIBUTES = ['attribute attributeGroup *', 'anyAttribute ?'];
const PARTICLES = ['element group choice sequence any *'];
const ALL_PARTICLES = ['element group any *'];
const ELEMENT_CHILDREN = ['simpleType complexType ?', 'unique key keyref *'];
const COMPLEX_TYPE_CHILDREN = ['simpleContent complexContent !', MODEL_GROUP, ...ATTRIBUTES];
const SIMPLE_TYPE_CHILDREN = ['restriction list union'];
const IDENTITY_CHILDREN = ['selector', 'field +'];

function createFacetRule(value: AttributeSyntax): RuleSource {
  return { requiredAttributes: { value }, attributes: { fixed: BOOLEAN } };
}

const RULE_SOURCES: Record<string, RuleSource> = {
  schema: {
    attributes: {
      targetNamespace: URI,
      version: TEXT,
      elementFormDefault: FORM,
      attributeFormDefault: FORM,
      blockDefault: BLOCKS,
      finalDefault: createDerivationSyntax('extension', 'restriction', 'list', 'union'),
    },
    children: ['include import redefine annotation *', DEFINITIONS],
  },
  include: { requiredAttributes: { schemaLocation: TEXT } },
  import: { attributes: { namespace: URI, schemaLocation: TEXT } },
  redefine: {
    requiredAttributes: { schemaLocation: TEXT },
    children: [REDEFINITIONS],
  },
  override: {
    requiredAttributes: { schemaLocation: TEXT },
    children: [DEFINITIONS],
  },
  annotation: { children: ['appinfo documentation *'] },
  appinfo: { attributes: { source: URI } },
  documentation: { attributes: { source: URI } },
  notation: { requiredAttributes: NAME, attributes: { public: TEXT, system: URI } },

  'element.global': {
    requiredAttributes: NAME,
    attributes: {
      ...ELEMENT,
      substitutionGroup: QUALIFIED_NAMES,
      abstract: BOOLEAN,
      final: TYPE_DERIVATIONS,
    },
    children: ELEMENT_CHILDREN,
  },
  element: {
    attributes: { ...ELEMENT, ...LOCAL_DECLARATION, ...OCCURS },
    children: ELEMENT_CHILDREN,
  },
  'attribute.global': {
    requiredAttributes: NAME,
    attributes: TYPED_VALUE,
    children: ['simpleType ?'],
  },
  attribute: {
    attributes: {
      ...TYPED_VALUE,
      ...LOCAL_DECLARATION,
      use: createKeywordSyntax('optional', 'required', 'prohibited'),
    },
    children: ['simpleType ?'],
  },
  'attributeGroup.global': { requiredAttributes: NAME, children: ATTRIBUTES },
  attributeGroup: { requiredAttributes: REFERENCE },
  anyAttribute: { attributes: WILDCARD },

  'group.global': { requiredAttributes: NAME, children: ['all.named choice.named sequence.named'] },
  group: { requiredAttributes: REFERENCE, attributes: OCCURS },
  all: { attributes: OCCURS, children: ALL_PARTICLES },
  choice: { attributes: OCCURS, children: PARTICLES },
  sequence: { attributes: OCCURS, children: PARTICLES },
  'all.named': { children: ALL_PARTICLES },
  'choice.named': { children: PARTICLES },
  'sequence.named': { children: PARTICLES },
  any: { attributes: { ...WILDCARD, ...OCCURS } },

  'complexType.global': {
    requiredAttributes: NAME,
    attributes: {
      mixed: BOOLEAN,
      abstract: BOOLEAN,
      block: TYPE_DERIVATIONS,
      final: TYPE_DERIVATIONS,
    },
    children: COMPLEX_TYPE_CHILDREN,
  },
  complexType: { attributes: { mixed: BOOLEAN }, children: COMPLEX_TYPE_CHILDREN },
  simpleContent: { children: ['restriction.simple extension.simple'] },
  'restriction.simple': {
    requiredAttributes: BASE,
    children: ['simpleType ?', FACETS, ...ATTRIBUTES],
  },
  'extension.simple': { requiredAttributes: BASE, children: ATTRIBUTES },
  complexContent: {
    attributes: { mixed: BOOLEAN },
    children: ['restriction.complex extension.complex'],
  },
  'restriction.complex': { requiredAttributes: BASE, children: [MODEL_GROUP, ...ATTRIBUTES] },
  'extension.complex': { requiredAttributes: BASE, children: [MODEL_GROUP, ...ATTRIBUTES] },

  'simpleType.global': {
    requiredAttributes: NAME,
    attributes: { final: createDerivationSyntax('restriction', 'list', 'union') },
    children: SIMPLE_TYPE_CHILDREN,
  },
  simpleType: { children: SIMPLE_TYPE_CHILDREN },
  restriction: { attributes: BASE, children: ['simpleType ?', FACETS] },
  list: { attributes: { itemType: QUALIFIED_NAME }, children: ['simpleType ?'] },
  union: { attributes: { memberTypes: QUALIFIED_NAMES }, children: ['simpleType *'] },
  minExclusive: createFacetRule(TEXT),
  minInclusive: createFacetRule(TEXT),
  maxExclusive: createFacetRule(TEXT),
  maxInclusive: createFacetRule(TEXT),
  totalDigits: createFacetRule(POSITIVE_COUNT),
  fractionDigits: createFacetRule(COUNT),
  length: createFacetRule(COUNT),
  minLength: createFacetRule(COUNT),
  maxLength: createFacetRule(COUNT),
  whiteSpace: createFacetRule(createKeywordSyntax(...WHITESPACE_RULES)),
  enumeration: { requiredAttributes: { value: TEXT } },
  pattern: { requiredAttributes: { value: TEXT } },

  unique: { requiredAttributes: NAME, children: IDENTITY_CHILDREN },
  key: { requiredAttributes: NAME, children: IDENTITY_CHILDREN },
  keyref: { requiredAttributes: { ...NAME, refer: QUALIFIED_NAME }, children: IDENTITY_CHILDREN },
  selector: { requiredAttributes: { xpath: TEXT } },
  field: { requiredAttributes: { xpath: TEXT } },
};

const RULES = Object.fromEntries(
  Object.entries(RULE_SOURCES).map(([name, source]) => [name, compileRule(name, source)]),
);

export function getGrammarRule(ruleName: string): GrammarRule {
  return RULES[ruleName];
}

function compileRule(name: string, source: RuleSource): GrammarRule {
  const { attributes, requiredAttributes = {}, children = [] } = source;
  return {
    attributes: new Map(Object.entries({ id: LOCAL_NAME, ...attributes, ...requiredAttributes })),
    requiredAttributes: Object.keys(requiredAttributes),
    slots: (name === 'annotation' ? children : ['annotation ?', ...children]).map(compileSlot),
  };
}

function compileSlot(source: string): ChildSlot {
  const ruleNames = source.match(/[\w.]+/g) ?? [];
  return {
    ruleNames: new Map(ruleNames.map(ruleName => [ruleName.split('.')[0], ruleName])),
    isRequired: !/[?*!]$/.test(source),
    isRepeatable: /[*+]$/.test(source),
    isExclusive: source.endsWith('!'),
  };
}
