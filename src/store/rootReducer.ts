import { combineSlices } from '@reduxjs/toolkit';
import { checkSlice } from './check/checkSlice';
import { documentSlice } from './document/documentSlice';
import { historySlice } from './document/historySlice';
import { feedbackSlice } from './feedback/feedbackSlice';
import { librarySlice } from './library/librarySlice';
import { searchSlice } from './search/searchSlice';
import { settingsSlice } from './settings/settingsSlice';
import { treeSlice } from './tree/treeSlice';
import { validationSlice } from './validation/validationSlice';
import { viewSlice } from './view/viewSlice';

export const rootReducer = combineSlices(
  documentSlice,
  historySlice,
  checkSlice,
  treeSlice,
  searchSlice,
  validationSlice,
  viewSlice,
  librarySlice,
  settingsSlice,
  feedbackSlice,
);
