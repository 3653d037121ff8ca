import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { documentReplaced, editApplied } from '../document/documentSlice';
import type { DocumentTab } from '../types';

export type SheetName =
  | 'search'
  | 'goToLine'
  | 'completions'
  | 'nodeMenu'
  | 'attributes'
  | 'editNode'
  | 'addChild'
  | 'addSibling';

interface ViewState {
  /** `Both` when the tree and the source stand side by side. */
  readonly visibleTab: DocumentTab | 'Both';
  /** True while the user is typing in the source, so that the typing aids show. */
  readonly isTyping: boolean;
  /** Whether the message and fixes of the focused issue show under the source. */
  readonly showsIssue: boolean;
  readonly sheet: SheetName | null;
  /** Whether the open sheet holds input that has not been applied to the document. */
  readonly hasSheetInput: boolean;
}

const initialState: ViewState = {
  visibleTab: 'Tree',
  isTyping: false,
  showsIssue: false,
  sheet: null,
  hasSheetInput: false,
};

/** Which parts of the document screen are showing. */
export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    visibleTabChanged(state, { payload }: PayloadAction<ViewState['visibleTab']>) {
      state.visibleTab = payload;
    },
    typingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isTyping = payload;
    },
    issuePanelChanged(state, { payload }: PayloadAction<boolean>) {
      state.showsIssue = payload;
    },
    sheetChanged(state, { payload }: PayloadAction<SheetName | null>) {
      state.sheet = payload;
      state.hasSheetInput = false;
    },
    sheetInputEntered(state) {
      state.hasSheetInput = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(editApplied, (state, { payload }) => {
        if (payload.origin === 'typing') state.showsIssue = false;
      })
      .addCase(documentReplaced, () => initialState);
  },
});

export const {
  visibleTabChanged,
  typingChanged,
  issuePanelChanged,
  sheetChanged,
  sheetInputEntered,
} = viewSlice.actions;
