import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentState } from '../../store/document/documentSlice';
import { closeDocument } from '../../store/files/closeDocument';
import { useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { ActionMenu } from '../../ui/ActionMenu';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { TitleBar } from '../../ui/TitleBar';
import { getTextSaveFormat } from '../../xml/encoding/documentSize';
import { LINE_ENDING_NAMES } from '../../xml/encoding/fileFormat';
import { formatEncoding } from '../../xml/encoding/labels';
import { CheckChip } from './CheckChip';
import { DocumentToolbar } from './DocumentToolbar';
import type { ActionName, DocumentActions } from './useDocumentActions';
import { useToolbarLayout } from './useToolbarLayout';

const MENU_ACTIONS: ActionName[] = [
  'goToLine',
  'minify',
  'compareSaved',
  'compareFile',
  'exportJson',
  'settings',
];

interface HeaderProps {
  readonly actions: DocumentActions;
}

function describeDocument({ text, fileFormat, isModified }: DocumentState): string {
  const { encoding, lineEnding } = getTextSaveFormat(text, fileFormat);
  return [isModified && 'Modified', formatEncoding(encoding), LINE_ENDING_NAMES[lineEnding]]
    .filter(Boolean)
    .join(' · ');
}

export function DocumentHeader({ actions }: HeaderProps): ReactElement {
  const run = useRunCommand();
  const { editor } = useServices();
  const name = useAppSelector(state => state.document.name);
  const description = useAppSelector(state => describeDocument(state.document));
  const isSideBySide = useAppSelector(state => state.view.visibleTab === 'Both');
  const { overflowActions, isInHeader } = useToolbarLayout();
  return (
    <TitleBar title={name} subtitle={description} onBack={() => run(closeDocument())}>
      {isInHeader && <DocumentToolbar actions={actions} />}
      {isSideBySide && <CheckChip />}
      <IconAction {...actions.search} />
      <ActionMenu
        actions={[...overflowActions, ...MENU_ACTIONS].map(actionName => actions[actionName])}
        renderAnchor={openMenu => (
          <IconAction
            label="More actions"
            icon="dots-vertical"
            onPress={() => {
              editor.setFocus(false);
              openMenu();
            }}
          />
        )}
      />
    </TitleBar>
  );
}

/** The one bar that stays above the source while the keyboard takes most of the screen. */
export function TypingHeader({ actions }: HeaderProps): ReactElement {
  const { editor } = useServices();
  return (
    <View style={commonStyles.row}>
      <IconAction
        label="Hide keyboard"
        icon="keyboard-close-outline"
        onPress={() => editor.setFocus(false)}
      />
      <View style={[commonStyles.fill, commonStyles.row]}>
        <CheckChip />
      </View>
      <IconAction {...actions.undo} />
      <IconAction {...actions.redo} />
      <IconAction {...actions.save} />
    </View>
  );
}
