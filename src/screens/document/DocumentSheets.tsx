import type { ComponentType, ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sheetChanged, type SheetName } from '../../store/view/viewSlice';
import type { ClosableProps } from '../../ui/Sheet';
import { SearchSheet } from '../search/SearchSheet';
import { CompletionSheet } from '../source/CompletionSheet';
import { GoToLineSheet } from '../source/GoToLineSheet';
import { AddElementSheet } from '../tree/AddElementSheet';
import { AttributesSheet } from '../tree/AttributesSheet';
import { EditNodeSheet } from '../tree/EditNodeSheet';
import { NodeMenuSheet } from '../tree/NodeMenuSheet';
import { SelectedNodeSheet } from '../tree/SelectedNodeSheet';

const SHEETS: Record<SheetName, ComponentType<ClosableProps>> = {
  search: SearchSheet,
  goToLine: GoToLineSheet,
  completions: CompletionSheet,
  nodeMenu: props => <SelectedNodeSheet {...props} Content={NodeMenuSheet} />,
  attributes: props => <SelectedNodeSheet {...props} Content={AttributesSheet} />,
  editNode: props => <SelectedNodeSheet {...props} Content={EditNodeSheet} />,
  addChild: props => <AddElementSheet {...props} position="child" />,
  addSibling: props => <AddElementSheet {...props} position="sibling" />,
};

export function DocumentSheets(): ReactElement | null {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector(state => state.view.sheet);
  if (!sheet) return null;
  const OpenSheet = SHEETS[sheet];
  return <OpenSheet onClose={() => dispatch(sheetChanged(null))} />;
}
