import { findValueFault } from '../datatypes/checkValue';
import type { Documented, SimpleType } from '../datatypes/simpleType';
import type { NamespaceLookup } from '../names';

export interface ValueChoice {
  readonly text: string;
  readonly source?: Documented;
}

/** The distinct values that `type` spells out and that all its other facets allow. */
export function listValueChoices(
  type: SimpleType,
  lookupNamespace: NamespaceLookup,
): ValueChoice[] {
  const choices = new Map(collectChoices(type).map(choice => [choice.text, choice]));
  return [...choices.values()].filter(({ text }) => !findValueFault(type, text, lookupNamespace));
}

function collectChoices({ facets, memberTypes, itemType, builtIn }: SimpleType): ValueChoice[] {
  if (facets.enumeration) return [...facets.enumeration.values()];
  if (memberTypes) return memberTypes.flatMap(collectChoices);
  if (itemType) return collectChoices(itemType);
  return builtIn.name === 'boolean' ? [{ text: 'true' }, { text: 'false' }] : [];
}
