import { getOrInsert } from '../../xml/collections';
import type { Diagnostic, QuickFix } from '../../xml/diagnostic';
import { findSyntaxFixes } from '../../xml/fixes/findSyntaxFixes';
import { type Job, runJob } from '../../xml/job';
import { NO_NODE, NodeKind } from '../../xml/nodeTable';
import { readSchemaHints, validateDocument } from '../../xsd';
import type { EngineContext } from '../engineContext';
import type { EngineDocument } from '../engineDocument';
import { findAnchoredNode, type NodeAnchor } from '../nodeAnchor';
import type { Snapshot } from '../snapshot';
import { type LoadedSchemas, loadSchemas, type SchemaPlan } from './loadSchemas';
import { createReport, type ElementValidation, type ValidationReport } from './validationReport';

/** Identifies an issue of the current text. The message only tells apart issues at one offset. */
type IssueKey = Pick<Diagnostic, 'code' | 'start' | 'message'>;

/** `target` is the element to validate in place, or null for the root. */
export interface ValidationService {
  /** Replaces the document's schemas. Resolves with whether there is now one to check against. */
  loadSchemas(plan: SchemaPlan | null): Promise<boolean>;
  /** The locations in the document's schemaLocation and noNamespaceSchemaLocation attributes. */
  listSchemaHints(): string[];
  runValidation(target: NodeAnchor | null): Promise<ValidationReport | null>;
  /** Like `runValidation`, but silent, and abandoned as soon as the text changes. */
  runLiveValidation(target: NodeAnchor | null): Promise<ValidationReport | null>;
  listFixTitles(issue: IssueKey, target: NodeAnchor | null): string[];
  getFix(issue: IssueKey, target: NodeAnchor | null, title: string): QuickFix | null;
}

interface SnapshotResults {
  readonly schemas: LoadedSchemas | null;
  readonly element: number;
  readonly fixes: Map<Diagnostic, QuickFix[]>;
  validation?: ElementValidation;
}

interface SchemaLoad {
  readonly plan: SchemaPlan;
  readonly vocabularyKey: string;
  readonly result: Promise<LoadedSchemas>;
}

/** The root name and the namespaces, which decide which of a plan's schemas are loaded. */
function getVocabularyKey({ table, parseResult }: Snapshot): string {
  if (parseResult.fatalError) return '';
  const { namespaceUri, localName } = table.getName(table.rootElement);
  const namespaces = new Set(table.names.map(name => name.namespaceUri));
  return JSON.stringify([namespaceUri, localName, ...[...namespaces].sort()]);
}

function findDiagnostic<Found extends Diagnostic>(
  diagnostics: readonly Found[],
  issue: IssueKey,
): Found | undefined {
  const candidates = diagnostics.filter(
    ({ code, start }) => code === issue.code && start === issue.start,
  );
  return candidates.find(({ message }) => message === issue.message) ?? candidates[0];
}

export function createValidationService(context: EngineContext): ValidationService {
  const cachedResults = new WeakMap<Snapshot, SnapshotResults>();
  const schemaLoads = new WeakMap<EngineDocument, SchemaLoad>();

  async function replaceSchemas(plan: SchemaPlan | null): Promise<boolean> {
    const { document, host } = context;
    if (!plan) {
      schemaLoads.delete(document);
      document.schemas = null;
      return false;
    }
    const snapshot = document.getSnapshot();
    const result = loadSchemas(plan, snapshot.table, host.readSchema);
    schemaLoads.set(document, { plan, vocabularyKey: getVocabularyKey(snapshot), result });
    const schemas = await result;
    if (schemaLoads.get(document)?.result === result) document.schemas = schemas;
    return schemas.schema !== undefined;
  }

  /** Waits for a pending load, or loads again if edits have changed which schemas are needed. */
  async function prepareSchemas(snapshot: Snapshot): Promise<void> {
    const load = schemaLoads.get(context.document);
    if (!load || snapshot.parseResult.fatalError) return;
    await (load.vocabularyKey === getVocabularyKey(snapshot)
      ? load.result
      : replaceSchemas(load.plan));
  }

  function getResults(snapshot: Snapshot, target: NodeAnchor | null): SnapshotResults {
    const { table } = snapshot;
    const { schemas } = context.document;
    const node = target ? findAnchoredNode(table, target) : NO_NODE;
    const element =
      node !== NO_NODE && table.getKind(node) === NodeKind.Element ? node : table.rootElement;
    const cached = cachedResults.get(snapshot);
    const results =
      cached?.schemas === schemas && cached.element === element
        ? cached
        : { schemas, element, fixes: new Map() };
    cachedResults.set(snapshot, results);
    return results;
  }

  function* validateSnapshot(
    snapshot: Snapshot,
    results: SnapshotResults,
  ): Job<ElementValidation | null> {
    const { schemas, element } = results;
    // A wrong encoding label is the one error that leaves the names and values reliable.
    const hasSyntaxError = snapshot.parseResult.diagnostics.some(
      ({ severity }) => severity === 'error',
    );
    if (!schemas?.schema || hasSyntaxError) return null;
    results.validation ??= {
      ...(yield* validateDocument(schemas.schema, snapshot.table, element)),
      element,
    };
    return results.validation;
  }

  function* createSnapshotReport(
    snapshot: Snapshot,
    target: NodeAnchor | null,
  ): Job<ValidationReport> {
    const results = getResults(snapshot, target);
    return createReport(snapshot, results.schemas, yield* validateSnapshot(snapshot, results));
  }

  function findFixes(issue: IssueKey, target: NodeAnchor | null): QuickFix[] {
    const snapshot = context.document.getSnapshot();
    const results = getResults(snapshot, target);
    const syntaxDiagnostic = findDiagnostic(snapshot.diagnostics, issue);
    if (syntaxDiagnostic) {
      return getOrInsert(results.fixes, syntaxDiagnostic, () =>
        findSyntaxFixes(snapshot.parseResult, syntaxDiagnostic, snapshot.fileFormat),
      );
    }
    const validation = runJob(validateSnapshot(snapshot, results));
    const diagnostic = validation && findDiagnostic(validation.diagnostics, issue);
    return diagnostic ? validation.findQuickFixes(diagnostic) : [];
  }

  return {
    loadSchemas: replaceSchemas,
    listSchemaHints: () =>
      readSchemaHints(context.document.getSnapshot().table).map(hint => hint.schemaLocation),
    async runValidation(target) {
      const snapshot = context.document.getSnapshot();
      await prepareSchemas(snapshot);
      return context.runTask(createSnapshotReport(snapshot, target));
    },
    async runLiveValidation(target) {
      const snapshot = context.document.getSnapshot();
      await prepareSchemas(snapshot);
      return context.runInSlices(createSnapshotReport(snapshot, target), () =>
        context.document.isCurrent(snapshot),
      );
    },
    listFixTitles: (issue, target) => findFixes(issue, target).map(({ title }) => title),
    getFix: (issue, target, title) =>
      findFixes(issue, target).find(fix => fix.title === title) ?? null,
  };
}
