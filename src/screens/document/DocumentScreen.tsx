import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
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
import { useToolbarLayout } from './useToolbarLayout';
import { useTypingLayout } from './useTypingLayout';

export function DocumentScreen(): ReactElement {
  const run = useRunCommand();
  const navigation = useAppNavigation();
  const { editor } = useServices();
  const isFocused = useIsFocused();
  const documentId = useAppSelector(state => state.document.id);
  const needsPrompt = useAppSelector(({ document }) => document.isModified || document.isSaving);
  const layout = useTypingLayout();
  const { isInHeader } = useToolbarLayout();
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
        <Inert key={documentId} isInert={hasSheet}>
          {layout === 'full' && <DocumentHeader actions={actions} />}
          {layout === 'compact' && <TypingHeader actions={actions} />}
          <DocumentPanes showsTabBar={layout === 'full'} />
          {layout === 'full' && !isInHeader && <DocumentToolbar actions={actions} />}
          <DocumentSheets />
        </Inert>
      )}
    </ScreenFrame>
  );
}
