import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchOutcome } from '../../engine/searchService';
import type { SearchScopes } from '../../xml/search/searchDocument';
import { documentReloaded, documentReplaced, editApplied } from '../document/documentSlice';

export interface SearchForm {
  readonly mode: 'find' | 'replace' | 'xpath';
  readonly query: string;
  readonly replacement: string;
  readonly expression: string;
  readonly matchCase: boolean;
  readonly scopes: SearchScopes;
}

interface SearchState {
  readonly form: SearchForm;
  readonly outcome: SearchOutcome | null;
  /** True from an edit until the search has run again. */
  readonly isStale: boolean;
}

const initialState: SearchState = {
  form: {
    mode: 'find',
    query: '',
    replacement: '',
    expression: '',
    matchCase: false,
    scopes: { elementNames: true, attributes: true, text: true },
  },
  outcome: null,
  isStale: false,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchFormChanged(state, { payload }: PayloadAction<Partial<SearchForm>>) {
      Object.assign(state.form, payload);
    },
    searchCompleted(state, { payload }: PayloadAction<SearchOutcome | null>) {
      state.outcome = payload;
      state.isStale = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(documentReplaced, () => initialState)
      .addMatcher(isAnyOf(editApplied, documentReloaded), state => {
        state.isStale = true;
      });
  },
});

export const { searchFormChanged, searchCompleted } = searchSlice.actions;
