import { NO_ATTRIBUTE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { ContentLeaf } from '../components';
import type { ContentState } from '../contentModel/contentModel';
import { XSI_NAMESPACE } from '../names';
import { formatTag, isSignificantText, trimRange } from '../tableQueries';
import { quoteValue } from '../wording';
import { AttributeValidator } from './attributeValidator';
import { reportContentFaults } from './contentFaults';
import { reportAbstractElement, reportUndeclaredElement } from './declarationFaults';
import type { ElementRule, ValueRule } from './elementRules';
import { IdentityValidator } from './identityValidator';
import { applyInstanceType, checkNil, reportAbstractType } from './instanceAttributes';
import type { ValidationContext } from './validationContext';
import { ValueValidator } from './valueValidator';

/** An element whose children are being validated. */
interface OpenElement {
  readonly element: number;
  readonly subtreeEnd: number;
  readonly rule: ElementRule;
  readonly parent: OpenElement | null;
  state: ContentState;
  childCount: number;
  /** After a fault among the children, the leaf of each child element. */
  recoveredLeaves: readonly (ContentLeaf | null)[] | null;
  /** The `childCount` at which text was last reported, so that a run of text is one fault. */
  reportedTextIndex: number;
}

/** Validates the rows of a subtree in document order, a slice at a time. */
export class TreeValidator {
  readonly values: ValueValidator;
  readonly identities: IdentityValidator;
  checkedElementCount = 0;
  private readonly table: NodeTable;
  private readonly attributes: AttributeValidator;
  private readonly usesTypeOrNil: boolean;
  private openElement: OpenElement | null = null;

  constructor(private readonly context: ValidationContext) {
    this.table = context.table;
    this.values = new ValueValidator(context);
    this.identities = new IdentityValidator(context);
    this.attributes = new AttributeValidator(context, this.values);
    this.usesTypeOrNil = context.table.names.some(
      ({ localName, namespaceUri }) =>
        namespaceUri === XSI_NAMESPACE && (localName === 'type' || localName === 'nil'),
    );
  }

  /** Validates the nodes from `start` until one at or after `limit`, and returns that one. */
  validateNodes(start: number, limit: number): number {
    const { table } = this;
    let node = start;
    for (let parent = this.openElement; parent; parent = this.openElement) {
      if (node >= parent.subtreeEnd) {
        this.closeElement(parent);
      } else if (node >= limit) {
        break;
      } else if (table.getKind(node) === NodeKind.Element) {
        const leaf = this.matchChild(parent, node);
        node = leaf ? this.enterElement(node, leaf) : table.getSubtreeEnd(node);
      } else if (table.getKind(node) === NodeKind.Whitespace && parent.rule.allowsWhitespace) {
        node++;
      } else {
        this.checkText(parent, node++);
      }
    }
    return node;
  }

  /** Validates what can be validated of `element` before its children. Returns the next node. */
  enterElement(element: number, leaf: ContentLeaf): number {
    const { context, table } = this;
    const subtreeEnd = table.getSubtreeEnd(element);
    let rule = context.rules.getRule(leaf, table.getName(element));
    if (this.usesTypeOrNil) rule = applyInstanceType(context, element, rule);
    if (rule.isExceptional) rule = this.checkExceptionalElement(element, rule);
    else this.checkedElementCount++;
    if (rule.assessment === 'skip') return subtreeEnd;
    this.identities.recordRule(element, rule);
    this.attributes.checkAttributes(element, rule);
    if (this.usesTypeOrNil && checkNil(context, element, rule)) return subtreeEnd;
    if (rule.valueRule) {
      this.checkSimpleContent(element, rule.valueRule);
      return subtreeEnd;
    }
    this.openElement = {
      element,
      subtreeEnd,
      rule,
      parent: this.openElement,
      state: rule.contentModel.initialState,
      childCount: 0,
      recoveredLeaves: null,
      reportedTextIndex: -1,
    };
    return element + 1;
  }

  private closeElement({ element, state, parent, recoveredLeaves }: OpenElement): void {
    if (!state.isAccepting && !recoveredLeaves) {
      reportContentFaults(this.context, element, state.model);
    }
    this.openElement = parent;
  }

  private matchChild(parent: OpenElement, child: number): ContentLeaf | null {
    const childIndex = parent.childCount++;
    if (!parent.recoveredLeaves) {
      const transition = parent.state.findTransition(this.table.getName(child));
      if (transition) {
        parent.state = transition.nextState;
        return transition.leaf;
      }
      parent.recoveredLeaves = reportContentFaults(
        this.context,
        parent.element,
        parent.state.model,
      );
    }
    return parent.recoveredLeaves[childIndex];
  }

  /** Returns the rule to continue with. */
  private checkExceptionalElement(element: number, rule: ElementRule): ElementRule {
    const { context } = this;
    const { assessment, declaration, type } = rule;
    if (assessment !== 'declared') {
      const { namespaceUri } = this.table.getName(element);
      context.recordUnchecked(namespaceUri, this.table.getNameRange(element), assessment);
      if (context.requiresDeclaration(namespaceUri, assessment)) {
        reportUndeclaredElement(context, element);
      }
      return rule;
    }
    if (declaration?.isAbstract) reportAbstractElement(context, element, declaration);
    else if (rule.complexType?.isAbstract) reportAbstractType(context, element, rule);
    if (type.isUnknown || rule.complexType?.isAbstract) {
      return context.rules.getUndeclaredRule('skip');
    }
    this.checkedElementCount++;
    if (declaration) this.identities.addScope(element, declaration.identityConstraints);
    if (declaration?.valueConstraint?.isFixed && !rule.valueRule) {
      this.checkFixedMixedContent(element, declaration.valueConstraint.text);
    }
    return rule;
  }

  private checkSimpleContent(element: number, valueRule: ValueRule): void {
    if (!this.checkHasOnlyText(element) || !valueRule.needsCheck) return;
    const text = this.table.getTextContent(element);
    if (text === '' && valueRule.constraint) {
      this.values.checkDefaultValue(valueRule, valueRule.constraint, element);
    } else this.values.checkValue(valueRule, text, element, NO_ATTRIBUTE);
  }

  private checkFixedMixedContent(element: number, fixedText: string): void {
    if (!this.checkHasOnlyText(element)) return;
    const text = this.table.getTextContent(element);
    if (text === '' || text === fixedText) return;
    this.values.reportFixedValue({ element, attribute: NO_ATTRIBUTE }, text, fixedText);
  }

  private checkHasOnlyText(element: number): boolean {
    const subtreeEnd = this.table.getSubtreeEnd(element);
    for (let child = element + 1; child < subtreeEnd; child++) {
      if (this.table.getKind(child) !== NodeKind.Element) continue;
      this.reportElementInText(element, child);
      return false;
    }
    return true;
  }

  private reportElementInText(parent: number, child: number): void {
    this.context.reportElement(child, tag => ({
      code: 'unexpected-element',
      message: `${tag} is not allowed in ${formatTag(this.table, parent)}, which can hold only text.`,
    }));
  }

  private checkText(parent: OpenElement, node: number): void {
    const type = parent.rule.complexType;
    if (!type || type.isMixed) return;
    const isRefused = type.particle
      ? isSignificantText(this.table, node)
      : this.table.isCharacterData(node) && this.table.getValue(node) !== '';
    if (isRefused && parent.reportedTextIndex !== parent.childCount) this.reportText(parent, node);
  }

  private reportText(parent: OpenElement, node: number): void {
    const { table } = this;
    parent.reportedTextIndex = parent.childCount;
    const isBlank = !isSignificantText(table, node);
    // The indentation around a child that is itself refused is not a second fault.
    const isNextToElement = parent.childCount > 0 || table.hasChildElement(parent.element);
    if (isBlank && isNextToElement) return;
    this.context.faults.addError(trimRange(table, table.getRange(node)), () => {
      const tag = formatTag(table, parent.element);
      const content = parent.rule.complexType?.particle
        ? 'can hold only elements'
        : 'must be empty';
      const text = isBlank ? 'Whitespace' : `The text ${quoteValue(table.getValue(node).trim())}`;
      return {
        code: 'unexpected-text',
        message: `${text} is not allowed in ${tag}, which ${content}.`,
      };
    });
  }
}
