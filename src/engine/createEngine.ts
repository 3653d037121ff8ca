import { type CompletionService, createCompletionService } from './completion/completionService';
import { createDocumentService, type DocumentService } from './documentService';
import { EngineContext, type EngineHost } from './engineContext';
import { createValidationService, type ValidationService } from './schemas/validationService';
import { createSearchService, type SearchService } from './searchService';
import { createTableService, type TableService } from './tableService';
import { createTreeService, type TreeService } from './tree/treeService';

/**
 * Everything that the app asks about the open document. Calls are handled in order, so each one
 * sees the edits sent before it. A task that was cancelled resolves with null.
 */
export type EngineApi = DocumentService &
  TreeService &
  ValidationService &
  CompletionService &
  SearchService &
  TableService;

export function createEngine(host: EngineHost, yieldToEventLoop: () => Promise<void>): EngineApi {
  const context = new EngineContext(host, yieldToEventLoop);
  return {
    ...createDocumentService(context),
    ...createTreeService(context),
    ...createValidationService(context),
    ...createCompletionService(context),
    ...createSearchService(context),
    ...createTableService(context),
  };
}
