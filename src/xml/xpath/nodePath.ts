import { isQualifiedName } from '../characters';
import { getOrInsert } from '../collections';
import { DOCUMENT_NODE, NodeKind, type NodeTable, type XmlName } from '../nodeTable';
import { cachePerTable } from './cachePerTable';
import { getNamespaceKey, getPrefixBindings } from './prefixBindings';
import { isTextContinuation, isTextNodeStart } from './textNodes';

const UNKNOWN_POSITION = 0;
/** No sibling passes the same node test, so the step needs no predicate. */
const ONLY_POSITION = -1;
/** An empty CDATA section with no text beside it, which is not a node in XPath. */
const NO_POSITION = -2;

/** Counts the children of `parent` that pass one node test. Reused from parent to parent. */
class SiblingCounter {
  count = 0;
  private parent = DOCUMENT_NODE;

  addChild(parent: number): void {
    this.count = parent === this.parent ? this.count + 1 : 1;
    this.parent = parent;
  }
}

interface StepTest {
  readonly text: string;
  readonly counter: SiblingCounter;
  /** An element also passes the test that a sibling with other namespace bindings may need. */
  readonly otherCounter?: SiblingCounter;
}

function createStepTest(text: string): StepTest {
  return { text, counter: new SiblingCounter() };
}

/** Whether `name`, written in an expression, means the namespace that it has in the document. */
function isResolvable(table: NodeTable, name: XmlName): boolean {
  const namespaceKey = getPrefixBindings(table).get(name.prefix);
  return namespaceKey === getNamespaceKey(name) && isQualifiedName(name.qualifiedName);
}

function formatWildcardTest(name: XmlName): string {
  return `*[name()='${name.qualifiedName}']`;
}

/** Numbers the children of a parent once, when a path first passes through it. */
class PathIndex {
  private readonly positions: Int32Array;
  private readonly elementTests: (StepTest | undefined)[];
  private readonly elementCounters = new Map<string, SiblingCounter>();
  private readonly instructionTests = new Map<string, StepTest>();
  private readonly textTest = createStepTest('text()');
  private readonly commentTest = createStepTest('comment()');

  constructor(private readonly table: NodeTable) {
    this.positions = new Int32Array(table.nodeCount);
    this.elementTests = table.names.map(() => undefined);
  }

  formatStep(node: number): string {
    if (this.positions[node] === UNKNOWN_POSITION) this.numberChildren(this.table.getParent(node));
    const position = this.positions[node];
    if (position === NO_POSITION) return '';
    const { text } = this.getStepTest(node);
    return position === ONLY_POSITION ? `/${text}` : `/${text}[${position}]`;
  }

  private numberChildren(parent: number): void {
    const { table, positions } = this;
    const end = table.getSubtreeEnd(parent);
    for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
      positions[child] = this.countChild(parent, child);
    }
    for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
      if (positions[child] === 1 && this.getStepTest(child).counter.count === 1) {
        positions[child] = ONLY_POSITION;
      }
    }
  }

  /** Returns the position of `child` among the siblings that pass its node test. */
  private countChild(parent: number, child: number): number {
    if (this.table.isCharacterData(child) && !isTextNodeStart(this.table, child)) {
      return isTextContinuation(this.table, child) ? this.positions[child - 1] : NO_POSITION;
    }
    const { counter, otherCounter } = this.getStepTest(child);
    counter.addChild(parent);
    otherCounter?.addChild(parent);
    return counter.count;
  }

  private getStepTest(node: number): StepTest {
    const name = this.table.getName(node);
    switch (this.table.getKind(node)) {
      case NodeKind.Element:
        return (this.elementTests[name.id] ??= this.createElementTest(name));
      case NodeKind.Comment:
        return this.commentTest;
      case NodeKind.ProcessingInstruction:
        return this.getInstructionTest(name.qualifiedName);
      default:
        return this.textTest;
    }
  }

  private getInstructionTest(target: string): StepTest {
    return getOrInsert(this.instructionTests, target, () =>
      createStepTest(`processing-instruction('${target}')`),
    );
  }

  private createElementTest(name: XmlName): StepTest {
    const nameCounter = this.getElementCounter(`${name.localName} ${getNamespaceKey(name)}`);
    const wildcardCounter = this.getElementCounter(name.qualifiedName);
    return isResolvable(this.table, name)
      ? { text: name.qualifiedName, counter: nameCounter, otherCounter: wildcardCounter }
      : { text: formatWildcardTest(name), counter: wildcardCounter, otherCounter: nameCounter };
  }

  private getElementCounter(key: string): SiblingCounter {
    return getOrInsert(this.elementCounters, key, () => new SiblingCounter());
  }
}

const getPathIndex = cachePerTable(table => new PathIndex(table));

/**
 * An XPath that selects exactly `node`. Adjacent text and CDATA rows share a path, and an empty
 * CDATA section with no text beside it has the path of its parent.
 */
export function getNodePath(table: NodeTable, node: number): string {
  const pathIndex = getPathIndex(table);
  const steps: string[] = [];
  for (let current = node; current !== DOCUMENT_NODE; current = table.getParent(current)) {
    steps.push(pathIndex.formatStep(current));
  }
  return steps.reverse().join('') || '/';
}

/** Whether another attribute of `element` has the same namespace and local name. */
function hasDuplicateName(table: NodeTable, element: number, name: XmlName): boolean {
  const end = table.getAttributeEnd(element);
  for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
    const other = table.getAttributeName(attribute);
    if (other === name || other.localName !== name.localName) continue;
    if (getNamespaceKey(other) === getNamespaceKey(name)) return true;
  }
  return false;
}

/**
 * An XPath that selects exactly `attribute`. A namespace declaration is not an attribute in XPath,
 * so it has the path of `element`.
 */
export function getAttributePath(table: NodeTable, element: number, attribute: number): string {
  const elementPath = getNodePath(table, element);
  if (table.isNamespaceDeclaration(attribute)) return elementPath;
  const name = table.getAttributeName(attribute);
  const hasNameTest =
    name.prefix === ''
      ? isQualifiedName(name.qualifiedName)
      : isResolvable(table, name) && !hasDuplicateName(table, element, name);
  return `${elementPath}/@${hasNameTest ? name.qualifiedName : formatWildcardTest(name)}`;
}
