import { DOCUMENT_NODE, type NodeTable } from '../../xml/nodeTable';
import { type ContentLeaf, LAX_WILDCARD, type Schema } from '../components';
import type { ElementRule } from './elementRules';
import { applyInstanceType } from './instanceAttributes';
import { ValidationContext } from './validationContext';

/**
 * The rule for `element`, found from its ancestors alone: within one content model, elements of
 * one name have one type. Below an undeclared ancestor, global declarations apply.
 */
export function findElementRule(schema: Schema, table: NodeTable, element: number): ElementRule {
  const context = new ValidationContext(schema, table);
  const { rules } = context;
  const ancestry: number[] = [];
  for (let node = element; node !== DOCUMENT_NODE; node = table.getParent(node)) {
    ancestry.push(node);
  }
  let rule = rules.getUndeclaredRule('lax');
  for (const node of ancestry.reverse()) {
    const name = table.getName(node);
    const match = rule.contentModel.findLeaf(name);
    const leaf: ContentLeaf = match?.kind === 'element' ? match : LAX_WILDCARD;
    rule = applyInstanceType(context, node, rules.getRule(leaf, name));
  }
  return rule;
}
