import type { SchemaPlan } from '../../engine/schemas/loadSchemas';
import type { Remedy } from '../../engine/schemas/reportIssues';
import { isHttpUrl, PICKED_DIRECTORY } from '../../engine/schemas/schemaLocations';
import type { FileHandle } from '../../platform/files';
import { SAMPLES } from '../../samples';
import type { Issue } from '../../xml/diagnostic';
import { applyFix } from '../check/fixCommands';
import { checkDocument } from '../check/liveCheck';
import { runEngineTask } from '../feedback/tasks';
import { releaseUnusedFiles } from '../library/libraryCommands';
import { schemaChoiceRemembered, selectRecentFile } from '../library/librarySlice';
import type { AppThunk, AsyncThunk } from '../types';
import {
  reportCompleted,
  schemaChoiceChanged,
  schemasLoaded,
  targetChanged,
  urlApproved,
} from './validationSlice';

/** Reads the chosen files and has the engine load the chosen schemas. */
function loadChosenSchemas(): AsyncThunk {
  return async (dispatch, getState, { engine, schemaDocuments }) => {
    const {
      document,
      validation: { choice, approvedUrls },
    } = getState();
    const usesFiles = choice.source !== 'none' && choice.source !== 'sample';
    // Opening another document also replaces the choice.
    const isChoiceCurrent = (): boolean => getState().validation.choice === choice;
    const pickedDocuments = await schemaDocuments.readPickedFiles(usesFiles ? choice.files : []);
    if (!isChoiceCurrent()) return;
    const pickedLocations = [...pickedDocuments.keys()];
    schemaDocuments.setPickedDocuments(pickedDocuments);
    const sample = SAMPLES.find(({ id }) => id === document.sampleId && choice.source === 'sample');
    const entryLocations = sample
      ? [schemaDocuments.addBundledSchema(`${sample.id}.xsd`, sample.schema)]
      : [];
    if (choice.source === 'url' && isHttpUrl(choice.url.trim()))
      entryLocations.push(choice.url.trim());
    const plan: SchemaPlan = {
      entryLocations,
      pickedLocations,
      usesHints: choice.source === 'hint',
      approvedUrls: usesFiles ? approvedUrls : [],
      documentLocation: PICKED_DIRECTORY,
    };
    const hasSchema = await engine.call.loadSchemas(plan);
    if (isChoiceCurrent()) dispatch(schemasLoaded(hasSchema ? plan : null));
  };
}

/** Validates against the schemas that are loaded, again if the text changes meanwhile. */
function updateReport(signal: AbortSignal): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    while (!signal.aborted) {
      const { document, validation } = getState();
      const report = await engine.call.runValidation(validation.target);
      if (!report || signal.aborted) return;
      if (getState().document.version !== document.version) continue;
      dispatch(reportCompleted({ ...report, version: document.version }));
      await dispatch(checkDocument());
      return;
    }
  };
}

function rememberSchemaChoice(): AppThunk {
  return (dispatch, getState) => {
    const { document, validation } = getState();
    if (document.handle)
      dispatch(schemaChoiceRemembered({ uri: document.handle.uri, choice: validation.choice }));
  };
}

/** The Run button, and the only command that may use the network. */
export function runValidation(): AsyncThunk {
  return async (dispatch, _getState, { editor, schemaDocuments }) => {
    dispatch(rememberSchemaChoice());
    dispatch(reportCompleted(null));
    await dispatch(
      runEngineTask('Validating…', async signal => {
        await editor.flushEdits();
        await schemaDocuments.allowFetching(signal, () => dispatch(loadChosenSchemas()));
        await dispatch(updateReport(signal));
      }),
    );
  };
}

/** Brings back a recent file's choice. Picked files are read again; an address waits for Run. */
export function restoreSchemaChoice(): AsyncThunk {
  return async (dispatch, getState) => {
    const choice = selectRecentFile(
      getState(),
      getState().document.handle?.uri ?? '',
    )?.schemaChoice;
    if (!choice || choice.source === 'sample') return;
    dispatch(schemaChoiceChanged(choice));
    if (choice.source === 'file') await dispatch(loadChosenSchemas());
  };
}

/** Resolves with whether any file was picked. One with the name of an earlier one replaces it. */
export function pickSchemaFiles(): AsyncThunk<boolean> {
  return async (dispatch, getState, { platform }) => {
    const picked = await platform.userFiles.pickFiles();
    if (picked.length === 0) return false;
    const { source, files } = getState().validation.choice;
    const keptFiles = files.filter(file => !picked.some(({ name }) => name === file.name));
    const usesFiles = source !== 'none' && source !== 'sample';
    dispatch(
      schemaChoiceChanged({
        source: usesFiles ? source : 'file',
        files: [...keptFiles, ...picked],
      }),
    );
    dispatch(rememberSchemaChoice());
    dispatch(releaseUnusedFiles(files));
    return true;
  };
}

export function removeSchemaFiles(removedFiles: readonly FileHandle[]): AppThunk {
  return (dispatch, getState) => {
    const files = getState().validation.choice.files.filter(file => !removedFiles.includes(file));
    dispatch(schemaChoiceChanged({ files }));
    dispatch(rememberSchemaChoice());
    dispatch(releaseUnusedFiles(removedFiles));
  };
}

export function applyRemedy(remedy: Remedy): AsyncThunk {
  return async (dispatch, getState) => {
    if (remedy.kind === 'fetch') {
      dispatch(urlApproved(remedy.url));
    } else if (remedy.kind === 'validateElement') {
      dispatch(targetChanged({ ...remedy.anchor, name: remedy.name }));
    } else {
      const { choice, loadedPlan } = getState().validation;
      if (!(await dispatch(pickSchemaFiles()))) return;
      // The file stands in for an address that gave nothing.
      if (choice.source === 'url' && !loadedPlan) dispatch(schemaChoiceChanged({ source: 'file' }));
    }
    await dispatch(runValidation());
  };
}

/** Applies a fix from the Validate screen, and refreshes the results that it would make stale. */
export function applyFixAndRevalidate(issue: Issue, title: string): AsyncThunk {
  return async (dispatch, getState) => {
    const isApplied = await dispatch(applyFix(issue, title));
    if (isApplied && getState().validation.report)
      await dispatch(runEngineTask('Validating…', signal => dispatch(updateReport(signal))));
  };
}
