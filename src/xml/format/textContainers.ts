import { XML_NAMESPACE } from '../names';
import { NO_ATTRIBUTE, NodeKind, type NodeTable, type XmlName } from '../nodeTable';

/** A document type in which whitespace between child elements can be visible text. */
interface Vocabulary {
  readonly namespacePattern: RegExp;
  /** Identifies the vocabulary in a document without namespaces. */
  readonly rootNames: string;
  readonly containerNames: string;
  /** Elements that make their parent a text container. */
  readonly inlineNames?: string;
}

const VOCABULARIES: readonly Vocabulary[] = [
  {
    namespacePattern: /^http:\/\/www\.w3\.org\/1999\/xhtml$/,
    rootNames: 'html',
    containerNames: 'p h1 h2 h3 h4 h5 h6 pre textarea',
    inlineNames:
      'a abbr b bdi bdo br button cite code del dfn em font i img input ins kbd label mark q ruby s samp select small span strong sub sup time tt u var',
  },
  {
    namespacePattern: /^http:\/\/www\.w3\.org\/2000\/svg$/,
    rootNames: 'svg',
    containerNames: 'text tspan textPath flowPara title desc',
  },
  // Android string resources, which have no namespace.
  { namespacePattern: /^$/, rootNames: 'resources', containerNames: 'string item' },
  {
    namespacePattern: /^urn:oasis:names:tc:xliff:document:/,
    rootNames: 'xliff',
    containerNames: 'source target seg-source note',
  },
  {
    namespacePattern: /^http:\/\/docbook\.org\/ns\/docbook$/,
    rootNames: 'set book part chapter appendix preface article section sect1 reference refentry',
    containerNames:
      'para simpara title subtitle term member refpurpose programlisting screen literallayout synopsis',
  },
  {
    namespacePattern: /^https?:\/\/jats\.nlm\.nih\.gov/,
    rootNames: 'article',
    containerNames:
      'p title article-title subtitle label td th aff kwd mixed-citation string-name preformat',
  },
];

function isListed(names: string | undefined, name: XmlName): boolean {
  return names !== undefined && ` ${names} `.includes(` ${name.localName} `);
}

/** Flags, by name id, the elements whose content is running text wherever they occur. */
export function findTextContainers(table: NodeTable): Uint8Array {
  const isContainer = new Uint8Array(table.names.length);
  const isInline = new Uint8Array(table.names.length);
  const rootName = table.getName(table.rootElement);
  const rootVocabularies = VOCABULARIES.filter(({ rootNames }) => isListed(rootNames, rootName));
  for (const name of table.names) {
    const vocabularies =
      name.namespaceUri === ''
        ? rootVocabularies
        : VOCABULARIES.filter(({ namespacePattern }) => namespacePattern.test(name.namespaceUri));
    for (const { containerNames, inlineNames } of vocabularies) {
      if (isListed(containerNames, name)) isContainer[name.id] = 1;
      if (isListed(inlineNames, name)) isInline[name.id] = 1;
    }
  }

  const hasText = new Uint8Array(table.nodeCount);
  const hasElement = new Uint8Array(table.nodeCount);
  for (let node = table.rootElement + 1; node < table.nodeCount; node++) {
    const kind = table.getKind(node);
    const parent = table.getParent(node);
    if (kind === NodeKind.Element) hasElement[parent] = 1;
    else if (kind === NodeKind.Text || kind === NodeKind.Cdata) hasText[parent] = 1;
    else continue;
    const isMixed = hasText[parent] === 1 && hasElement[parent] === 1;
    if (isMixed || isInline[table.getNameId(node)] === 1) isContainer[table.getNameId(parent)] = 1;
  }
  return isContainer;
}

export function preservesSpace(table: NodeTable, element: number): boolean {
  const attribute = table.findAttribute(element, 'space', XML_NAMESPACE);
  return attribute !== NO_ATTRIBUTE && table.getAttributeValue(attribute) === 'preserve';
}
