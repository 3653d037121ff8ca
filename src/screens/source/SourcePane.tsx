import { type ReactElement, useEffect } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useAppSelector, useServices } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { useIsShortWindow } from '../document/useIsShortWindow';
import { useTypingLayout } from '../document/useTypingLayout';
import { CursorHelpRow } from './CursorHelpRow';
import { EditorPage } from './EditorPage';
import { IssuePanel } from './IssuePanel';
import { KeyRow } from './KeyRow';
import { MinifiedBanner } from './MinifiedBanner';
import { SourceStatusBar } from './SourceStatusBar';

export function SourcePane(): ReactElement {
  const { editor } = useServices();
  const layout = useTypingLayout();
  const isTyping = useAppSelector(state => state.view.isTyping);
  const isShortWindow = useIsShortWindow();
  const hasRoomForHelp = isTyping ? layout !== 'minimal' : !isShortWindow;
  const showsIssue = useAppSelector(
    ({ view, check }) => view.showsIssue && check.focusedIssue !== null,
  );

  useEffect(() => {
    // Android's back button hides the keyboard and leaves the page focused.
    if (Platform.OS !== 'android') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => editor.setFocus(false));
    return () => subscription.remove();
  }, [editor]);

  return (
    <View style={commonStyles.fill}>
      <MinifiedBanner />
      <EditorPage />
      <SourceStatusBar />
      {showsIssue ? <IssuePanel /> : hasRoomForHelp && <CursorHelpRow />}
      {isTyping && !showsIssue && <KeyRow hasHideKey={layout !== 'compact'} />}
    </View>
  );
}
