import { getOrInsert } from '../../xml/collections';
import {
  type AttributeUse,
  type ComplexType,
  type ContentLeaf,
  type ContentParticle,
  type ElementDeclaration,
  NO_ELEMENTS,
  type Schema,
  type TypeDefinition,
  type ValueConstraint,
} from '../components';
import { ContentModel } from '../contentModel/contentModel';
import { acceptsAnyText } from '../datatypes/checkValue';
import { listAtomicTypes, type SimpleType } from '../datatypes/simpleType';
import { type ExpandedName, findSimilarNames, getNameKey, XSI_NAMESPACE } from '../names';
import { ANY_TYPE, getConstraintKey, getValueType } from '../typeHierarchy';
import { allowsNamespace } from '../wildcards';

const XSI_ATTRIBUTES = ['type', 'nil', 'schemaLocation', 'noNamespaceSchemaLocation'];
const IDENTIFIER_TYPES = ['ID', 'IDREF', 'ENTITY'];

/** How a node is assessed: by a declaration, or by a wildcard that found none. */
export type Assessment = 'declared' | 'strict' | 'lax' | 'skip';

export interface ValueRule {
  readonly type: SimpleType;
  readonly constraint: ValueConstraint | null;
  readonly fixedKey: string | null;
  readonly isId: boolean;
  readonly hasIdentifiers: boolean;
  /** False when every text is valid, so that the value need not be read. */
  readonly needsCheck: boolean;
}

interface AttributeRule {
  readonly assessment: Assessment | 'refused';
  readonly isRequired: boolean;
  readonly valueRule: ValueRule | null;
  /** For a refused attribute, those that its name may be a mistake for. */
  readonly similarUses: readonly AttributeUse[];
}

/** What validation needs to know of a declaration with a type, worked out once for a document. */
export class ElementRule {
  readonly complexType: ComplexType | null;
  /** Set for simple content. */
  readonly valueRule: ValueRule | null;
  readonly allowsWhitespace: boolean;
  readonly requiredAttributes: readonly AttributeUse[];
  /** False in the common case, which validation can take without further questions. */
  readonly isExceptional: boolean;
  private readonly attributeRules = new Map<ExpandedName, AttributeRule>();

  constructor(
    private readonly schema: Schema,
    readonly assessment: Assessment,
    readonly declaration: ElementDeclaration | null,
    readonly type: TypeDefinition,
    readonly contentModel: ContentModel,
  ) {
    const valueType = getValueType(type);
    this.complexType = type.kind === 'complex' ? type : null;
    this.valueRule = valueType && createValueRule(valueType, declaration?.valueConstraint ?? null);
    this.allowsWhitespace = Boolean(this.complexType?.particle);
    this.requiredAttributes = this.listAttributeUses().filter(use => use.isRequired);
    this.isExceptional =
      !declaration ||
      declaration.isAbstract ||
      declaration.identityConstraints.length > 0 ||
      (declaration.valueConstraint !== null && !valueType) ||
      type.isUnknown ||
      (this.complexType?.isAbstract ?? false);
  }

  listAttributeUses(): AttributeUse[] {
    return [...(this.complexType?.attributeUses.values() ?? [])];
  }

  getAttributeRule(name: ExpandedName): AttributeRule {
    return this.attributeRules.get(name) ?? this.addAttributeRule(name);
  }

  private addAttributeRule(name: ExpandedName): AttributeRule {
    const {
      assessment = 'declared',
      isRequired = false,
      valueRule = null,
      similarUses = [],
    } = this.assessAttribute(name);
    const rule = { assessment, isRequired, valueRule, similarUses };
    this.attributeRules.set(name, rule);
    return rule;
  }

  private assessAttribute(name: ExpandedName): Partial<AttributeRule> {
    const use = this.complexType?.attributeUses.get(getNameKey(name));
    if (use) {
      return {
        isRequired: use.isRequired,
        valueRule: createValueRule(use.type, use.valueConstraint),
      };
    }
    if (name.namespaceUri === XSI_NAMESPACE && XSI_ATTRIBUTES.includes(name.localName)) return {};
    const wildcard = this.complexType?.attributeWildcard;
    if (!wildcard || !allowsNamespace(wildcard, name.namespaceUri)) {
      return {
        assessment: 'refused',
        similarUses: findSimilarNames(name, this.listAttributeUses()),
      };
    }
    const declaration = this.schema.attributes.get(name);
    if (!declaration || wildcard.processContents === 'skip') {
      return { assessment: wildcard.processContents };
    }
    return { valueRule: createValueRule(declaration.type, declaration.valueConstraint) };
  }
}

function createValueRule(type: SimpleType, constraint: ValueConstraint | null): ValueRule {
  const fixedKey = constraint?.isFixed ? getConstraintKey(type, constraint) : null;
  const hasIdentifiers = listAtomicTypes(type).some(({ builtIn }) =>
    IDENTIFIER_TYPES.includes(builtIn.name),
  );
  const needsCheck = hasIdentifiers || fixedKey !== null || !acceptsAnyText(type);
  return {
    type,
    constraint,
    fixedKey,
    isId: type.builtIn.name === 'ID',
    hasIdentifiers,
    needsCheck,
  };
}

/** The element rules and content models that one document has needed so far. */
export class RuleCache {
  readonly contentModels = new Map<ContentParticle, ContentModel>();
  private readonly declaredRules = new Map<ElementDeclaration, ElementRule>();
  private readonly undeclaredRules = new Map<Assessment, ElementRule>();
  private readonly retypedRules = new Map<ElementRule, Map<TypeDefinition, ElementRule>>();
  private readonly globalElements = new Map<ExpandedName, ElementDeclaration | null>();

  constructor(private readonly schema: Schema) {}

  /** The rule for an element called `name` that `leaf` has matched. */
  getRule(leaf: ContentLeaf, name: ExpandedName): ElementRule {
    if (leaf.kind === 'element') return this.declaredRules.get(leaf) ?? this.addDeclaredRule(leaf);
    return this.getWildcardRule(leaf.processContents, name);
  }

  /** The rule for an element of `rule` whose xsi:type names `type`. */
  getRetypedRule(rule: ElementRule, type: TypeDefinition): ElementRule {
    const rulesByType = getOrInsert(this.retypedRules, rule, () => new Map());
    return getOrInsert(rulesByType, type, () =>
      this.createRule('declared', rule.declaration, type),
    );
  }

  getUndeclaredRule(assessment: Assessment): ElementRule {
    return getOrInsert(this.undeclaredRules, assessment, () =>
      this.createRule(assessment, null, ANY_TYPE),
    );
  }

  findGlobalElement(name: ExpandedName): ElementDeclaration | null {
    return getOrInsert(this.globalElements, name, () => this.schema.elements.get(name) ?? null);
  }

  private getWildcardRule(assessment: Assessment, name: ExpandedName): ElementRule {
    const declaration = assessment === 'skip' ? null : this.findGlobalElement(name);
    return declaration ? this.getRule(declaration, name) : this.getUndeclaredRule(assessment);
  }

  private addDeclaredRule(declaration: ElementDeclaration): ElementRule {
    const rule = this.createRule('declared', declaration, declaration.type);
    this.declaredRules.set(declaration, rule);
    return rule;
  }

  private createRule(
    assessment: Assessment,
    declaration: ElementDeclaration | null,
    type: TypeDefinition,
  ): ElementRule {
    const particle = (type.kind === 'complex' && type.particle) || NO_ELEMENTS;
    const contentModel = getOrInsert(
      this.contentModels,
      particle,
      () => new ContentModel(particle),
    );
    return new ElementRule(this.schema, assessment, declaration, type, contentModel);
  }
}
