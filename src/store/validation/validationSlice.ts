import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { NodeAnchor } from '../../engine/nodeAnchor';
import type { SchemaPlan } from '../../engine/schemas/loadSchemas';
import type { ValidationReport } from '../../engine/schemas/validationReport';
import type { SchemaChoice } from '../../storage/recentsStorage';
import { documentReloaded, documentReplaced, editApplied } from '../document/documentSlice';

export interface ValidationTarget extends NodeAnchor {
  readonly name: string;
}

interface ValidationState {
  readonly choice: SchemaChoice;
  /** The addresses for which the user chose "Fetch and run". */
  readonly approvedUrls: string[];
  /** The plan of the schemas that the engine holds, from which a new engine is refilled. */
  readonly loadedPlan: SchemaPlan | null;
  /** The element that is validated in place of the root. */
  readonly target: ValidationTarget | null;
  /** The result of the last Run. Its ranges follow every edit. */
  readonly report: (ValidationReport & { readonly version: number }) | null;
}

const initialState: ValidationState = {
  choice: { source: 'none', files: [], url: '' },
  approvedUrls: [],
  loadedPlan: null,
  target: null,
  report: null,
};

export const validationSlice = createSlice({
  name: 'validation',
  initialState,
  reducers: {
    schemaChoiceChanged(state, { payload }: PayloadAction<Partial<SchemaChoice>>) {
      const choice = original(state.choice);
      if (shallowEqual(choice, { ...choice, ...payload })) return;
      Object.assign(state.choice, payload);
      state.loadedPlan = null;
      state.report = null;
    },
    urlApproved(state, { payload }: PayloadAction<string>) {
      state.approvedUrls.push(payload);
    },
    schemasLoaded(state, { payload }: PayloadAction<SchemaPlan | null>) {
      state.loadedPlan = payload;
    },
    targetChanged(state, { payload }: PayloadAction<ValidationTarget | null>) {
      state.target = payload;
      state.report = null;
    },
    reportCompleted(state, { payload }: PayloadAction<ValidationState['report']>) {
      state.report = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(editApplied, (draft, { payload: edit }) => {
        const { target, report, ...rest } = original(draft);
        return {
          ...rest,
          target: edit.mapAnchor(target),
          report: report && {
            ...report,
            issues: report.issues.map(issue =>
              issue.fileName === undefined ? edit.mapRange(issue) : issue,
            ),
          },
        };
      })
      .addCase(documentReloaded, state => ({ ...state, target: null, report: null }))
      .addCase(documentReplaced, (_state, { payload }) => ({
        ...initialState,
        choice: { ...initialState.choice, source: payload.sampleId === null ? 'none' : 'sample' },
      }));
  },
});

export const { schemaChoiceChanged, urlApproved, schemasLoaded, targetChanged, reportCompleted } =
  validationSlice.actions;
