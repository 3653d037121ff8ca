import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { closeDocument } from '../../store/files/closeDocument';
import { useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { Inert } from '../../ui/Inert';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { useAppNavigation } from '../shell/navigation';
import { DocumentHeader, TypingHeader } from './DocumentHeader';
import { DocumentPanes } from './DocumentPanes';
import { DocumentSheets } from './DocumentSheets';
import { DocumentToolbar } from './DocumentToolbar';
import { useDocumentActions, useEditorShortcuts } from './useDocumentActions';

/** With less height than this, as above a keyboard, the bars make way for the text being typed. */
const MIN_FULL_LAYOUT_HEIGHT = 600;

export function DocumentScreen(): ReactElement {
  const run = useRunCommand();
  const navigation = useAppNavigation();
  const { editor } = useServices();
  const isFocused = useIsFocused();
  const { height } = useSafeAreaFrame();
  const documentId = useAppSelector(state => state.document.id);
  const needsPrompt = useAppSelector(({ document }) => document.isModified || document.isSaving);
  const isCompact = useAppSelector(state => state.view.isTyping) && height < MIN_FULL_LAYOUT_HEIGHT;
  const hasSheet = useAppSelector(state => state.view.sheet !== null);
  const actions = useDocumentActions();
  useEditorShortcuts(actions);

  usePreventRemove(needsPrompt, ({ data }) => {
    run(async dispatch => {
      const isClosed = await dispatch(closeDocument());
      if (isClosed && navigation.canGoBack()) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (!isFocused) editor.setFocus(false);
  }, [editor, isFocused]);

  return (
    <ScreenFrame>
      {documentId !== '' && (
        <Inert key={documentId} isInert={hasSheet || !isFocused}>
          {isCompact ? <TypingHeader actions={actions} /> : <DocumentHeader actions={actions} />}
          <DocumentPanes showsTabBar={!isCompact} />
          {!isCompact && <DocumentToolbar actions={actions} />}
          <DocumentSheets />
        </Inert>
      )}
    </ScreenFrame>
  );
}
