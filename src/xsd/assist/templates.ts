import { escapeAttributeValue, escapeText, formatCharacterReference } from '../../xml/escape';
import { collectLeaves, findShortestMatch } from '../automaton/particle';
import type {
  AttributeDeclaration,
  ElementDeclaration,
  Schema,
  TypeDefinition,
} from '../components';
import { listConcreteElements } from '../contentModel/leaves';
import { XSI_TYPE } from '../names';
import { getValueType, listInstanceTypes } from '../typeHierarchy';
import { type AttributeText, NamespaceScope } from './namespaceScope';

const MAX_TEMPLATE_ELEMENTS = 200;
const TEXT_BEFORE_BLANK = /(?:^|\s)(?!xmlns=)[^\s=]+=(["'])(?=\1)|<[^/>](?:[^>]*[^/>])?>(?=<\/)/;

/** The offset in `markup` of its first empty value or empty element, or else its end. */
export function findCursorOffset(markup: string): number {
  const match = TEXT_BEFORE_BLANK.exec(markup);
  return match ? match.index + match[0].length : markup.length;
}

/** The value that the schema settles, or empty where the user must choose. */
export function getInitialValue({
  type,
  valueConstraint,
}: ElementDeclaration | AttributeDeclaration): string {
  if (valueConstraint) return valueConstraint.text;
  const enumeration = getValueType(type)?.facets.enumeration;
  return enumeration?.size === 1 ? [...enumeration.values()][0].text : '';
}

export function formatAttributes(attributes: readonly AttributeText[]): string {
  return attributes.map(({ name, value }) => `${name}="${escapeAttributeValue(value)}"`).join(' ');
}

/** Writes one element with its required attributes and descendants. */
export class ElementTemplate {
  readonly qualifiedName: string;
  private readonly scope: NamespaceScope;
  private readonly outerDefaultNamespace: string;
  private elementCount = 0;
  private markup: string | null = null;

  constructor(
    private readonly schema: Schema,
    private readonly element: ElementDeclaration,
    namespacesInScope: ReadonlyMap<string, string>,
  ) {
    this.scope = new NamespaceScope(schema, namespacesInScope);
    this.outerDefaultNamespace = this.scope.defaultNamespace;
    if (!this.scope.canWriteName(element, 'element') && this.prefersDefaultNamespace()) {
      this.scope.defaultNamespace = element.namespaceUri;
    }
    this.qualifiedName = this.scope.writeName(element, 'element');
  }

  /** Each line break is followed by one tab for each level, as `indentTemplate` expects. */
  getMarkup(): string {
    return (this.markup ??= this.writeElement(this.element, this.outerDefaultNamespace, []));
  }

  private prefersDefaultNamespace(): boolean {
    const { type, namespaceUri } = this.element;
    if (namespaceUri === '') return true;
    const leaves = type.kind === 'complex' && type.particle ? collectLeaves(type.particle) : [];
    return (
      this.outerDefaultNamespace === '' &&
      listConcreteElements(leaves).every(child => child.namespaceUri !== '')
    );
  }

  private writeElement(
    element: ElementDeclaration,
    outerDefaultNamespace: string,
    ancestorTypes: readonly TypeDefinition[],
  ): string {
    const { scope } = this;
    this.elementCount++;
    if (element.namespaceUri === '') scope.defaultNamespace = '';
    const { defaultNamespace } = scope;
    const name = scope.writeName(element, 'element');
    const type = this.selectConcreteType(element);
    const attributes = this.writeAttributes(element, type);
    const content = this.writeChildren(type, ancestorTypes) || formatText(getInitialValue(element));
    // Only now are the prefixes that the descendants need known.
    if (ancestorTypes.length === 0) attributes.unshift(...scope.declarations);
    if (defaultNamespace !== outerDefaultNamespace) {
      attributes.unshift({ name: 'xmlns', value: defaultNamespace });
    }
    scope.defaultNamespace = outerDefaultNamespace;
    const startTag = `${name} ${formatAttributes(attributes)}`.trimEnd();
    const isAlwaysEmpty = type.kind === 'complex' && !type.particle && !type.valueType;
    return isAlwaysEmpty ? `<${startTag}/>` : `<${startTag}>${content}</${name}>`;
  }

  private selectConcreteType(element: ElementDeclaration): TypeDefinition {
    const { type } = element;
    if (type.kind === 'simple' || !type.isAbstract) return type;
    return listInstanceTypes(this.schema, element)[0] ?? type;
  }

  private writeAttributes(element: ElementDeclaration, type: TypeDefinition): AttributeText[] {
    if (type.kind === 'simple') return [];
    const { scope } = this;
    const attributes = [...type.attributeUses.values()]
      .filter(use => use.isRequired)
      .map(use => ({ name: scope.writeName(use, 'attribute'), value: getInitialValue(use) }));
    if (type !== element.type && type.name) {
      attributes.unshift({
        name: scope.writeName(XSI_TYPE, 'attribute'),
        value: scope.writeName(type.name, 'element'),
      });
    }
    return attributes;
  }

  private writeChildren(type: TypeDefinition, ancestorTypes: readonly TypeDefinition[]): string {
    if (type.kind === 'simple' || !type.particle || ancestorTypes.includes(type)) return '';
    let lines = '';
    for (const leaf of findShortestMatch([type.particle])) {
      const [child] = listConcreteElements([leaf]);
      if (!child || this.elementCount >= MAX_TEMPLATE_ELEMENTS) continue;
      lines += `\n${this.writeElement(child, this.scope.defaultNamespace, [...ancestorTypes, type])}`;
    }
    return lines && `${lines.replaceAll('\n', '\n\t')}\n`;
  }
}

/** A literal line break in a value would be indented along with the template. */
function formatText(value: string): string {
  return escapeText(value).replaceAll('\n', formatCharacterReference('\n'));
}
