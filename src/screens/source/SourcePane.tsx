import { type ReactElement, useEffect } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { editorPageHtml } from '../../generated/editorPage';
import { useAppSelector, useServices } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { useAppTheme } from '../../ui/theme';
import { useTypingLayout } from '../document/useTypingLayout';
import { AppPage } from '../shell/AppPage';
import { CursorHelpRow } from './CursorHelpRow';
import { IssuePanel } from './IssuePanel';
import { KeyRow } from './KeyRow';
import { MinifiedBanner } from './MinifiedBanner';
import { SourceStatusBar } from './SourceStatusBar';
import { useEditorOptions } from './useEditorOptions';

export function SourcePane(): ReactElement {
  const { editor } = useServices();
  const theme = useAppTheme();
  const options = useEditorOptions();
  const loadCount = useAppSelector(state => state.document.loadCount);
  const layout = useTypingLayout();
  const isOffScreen = useAppSelector(state => state.view.visibleTab === 'Tree');
  const isTyping = useAppSelector(state => state.view.isTyping);
  const showsIssue = useAppSelector(
    ({ view, check }) => view.showsIssue && check.focusedIssue !== null,
  );

  useEffect(() => editor.setOptions(options), [editor, options]);

  useEffect(() => {
    // Android's back button hides the keyboard and leaves the page focused.
    if (Platform.OS !== 'android') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => editor.setFocus(false));
    return () => subscription.remove();
  }, [editor]);

  return (
    <View style={commonStyles.fill}>
      <MinifiedBanner />
      <View style={[commonStyles.fill, { backgroundColor: theme.editor.background }]}>
        <AppPage
          key={loadCount}
          client={editor}
          html={editorPageHtml}
          title="Source editor"
          isInteractive
          isOffScreen={isOffScreen}
        />
      </View>
      <SourceStatusBar />
      {showsIssue ? <IssuePanel /> : layout !== 'minimal' && <CursorHelpRow />}
      {isTyping && !showsIssue && <KeyRow hasHideKey={layout !== 'compact'} />}
    </View>
  );
}
