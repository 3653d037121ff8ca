import { DEFAULT_FILE_FORMAT, type FileFormat } from '../xml/encoding/fileFormat';
import type { NodeTable } from '../xml/nodeTable';
import { applyTextChanges, type TextChange } from '../xml/textChange';
import type { LoadedSchemas } from './schemas/loadSchemas';
import { Snapshot } from './snapshot';

/** A node table that is right for the first `validLength` characters of the current text. */
export interface ParsedPrefix {
  readonly table: NodeTable;
  readonly validLength: number;
}

/** The engine's copy of the open document, which it parses only when asked a question. */
export class EngineDocument {
  /** What validation and completion use. */
  schemas: LoadedSchemas | null = null;
  private lastSnapshot: Snapshot | null = null;
  private lastCompleteTable: NodeTable | null = null;
  /** The lowest offset edited since `lastSnapshot` was parsed. */
  private firstEditedOffset = Infinity;

  constructor(
    public text: string = '',
    private readonly fileFormat: FileFormat = DEFAULT_FILE_FORMAT,
  ) {}

  applyChanges(changes: readonly TextChange[]): void {
    this.text = applyTextChanges(this.text, changes);
    this.firstEditedOffset = Math.min(this.firstEditedOffset, changes[0]?.from ?? Infinity);
  }

  isCurrent(snapshot: Snapshot): boolean {
    return snapshot === this.lastSnapshot && this.firstEditedOffset === Infinity;
  }

  getSnapshot(): Snapshot {
    if (this.lastSnapshot && this.isCurrent(this.lastSnapshot)) return this.lastSnapshot;
    const snapshot = new Snapshot(this.text, this.fileFormat);
    if (!snapshot.parseResult.fatalError) this.lastCompleteTable = snapshot.table;
    this.lastSnapshot = snapshot;
    this.firstEditedOffset = Infinity;
    return snapshot;
  }

  /** Lets completion answer after a keystroke without parsing the document again. */
  getParsedPrefix(): ParsedPrefix {
    const { table, fatalError } = (this.lastSnapshot ?? this.getSnapshot()).parseResult;
    return { table, validLength: Math.min(this.firstEditedOffset, fatalError?.start ?? Infinity) };
  }

  /** The fullest recent picture of the document, though it may be a few edits old. */
  getFullestTable(): NodeTable {
    const { table } = this.getParsedPrefix();
    const { lastCompleteTable } = this;
    return lastCompleteTable && lastCompleteTable.nodeCount > table.nodeCount
      ? lastCompleteTable
      : table;
  }
}
