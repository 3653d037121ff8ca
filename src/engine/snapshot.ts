import type { Diagnostic, Issue } from '../xml/diagnostic';
import { checkEncoding } from '../xml/encoding/checkEncoding';
import type { FileFormat } from '../xml/encoding/fileFormat';
import { LineIndex } from '../xml/lineIndex';
import { DOCUMENT_NODE, NodeKind, type NodeTable } from '../xml/nodeTable';
import type { XmlDiagnostic } from '../xml/parser/errorCodes';
import { type ParseResult, parseXml } from '../xml/parser/parseXml';
import { getNodePath } from '../xml/xpath/nodePath';

/** One version of the document, parsed. A long job keeps its snapshot while edits arrive. */
export class Snapshot {
  readonly parseResult: ParseResult;
  readonly table: NodeTable;
  readonly lineIndex: LineIndex;
  /** The parser's diagnostics, after any about the declared encoding. */
  readonly diagnostics: readonly XmlDiagnostic[];

  constructor(
    text: string,
    readonly fileFormat: FileFormat,
  ) {
    this.parseResult = parseXml(text);
    this.table = this.parseResult.table;
    this.lineIndex = new LineIndex(text);
    const encodingError = checkEncoding(text, fileFormat);
    this.diagnostics = [...(encodingError ? [encodingError] : []), ...this.parseResult.diagnostics];
  }

  createIssue(diagnostic: Diagnostic): Issue {
    const { table } = this;
    const issue = { ...diagnostic, ...this.lineIndex.getPosition(diagnostic.start) };
    const node = table.findNodeAt(diagnostic.start);
    if (node === DOCUMENT_NODE || this.parseResult.fatalError) return issue;
    const element = table.getKind(node) === NodeKind.Element ? node : table.getParent(node);
    return { ...issue, path: getNodePath(table, element) };
  }
}
