import { memo, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { editorPageHtml } from '../../generated/editorPage';
import { useAppSelector, useServices } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { AppPage } from '../shell/AppPage';
import { useEditorOptions } from './useEditorOptions';

/** Behind the tree, the editor starts once the first rows have had time to show. */
const BACKGROUND_START_DELAY_MS = 400;

export const EditorPage = memo(function EditorPage(): ReactElement {
  const { editor } = useServices();
  const options = useEditorOptions();
  const loadCount = useAppSelector(state => state.document.loadCount);
  const isOffScreen = useAppSelector(state => state.view.visibleTab === 'Tree');
  const isChecked = useAppSelector(state => state.check.version !== null);
  const [isStarted, setIsStarted] = useState(false);
  if (!isOffScreen && !isStarted) setIsStarted(true);

  useEffect(() => editor.setOptions(options), [editor, options]);

  useEffect(() => {
    if (!isChecked) return undefined;
    const timer = setTimeout(() => setIsStarted(true), BACKGROUND_START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isChecked]);

  return (
    <View style={[commonStyles.fill, { backgroundColor: options.colors.background }]}>
      {isStarted && (
        <AppPage
          key={loadCount}
          client={editor}
          html={editorPageHtml}
          title="Source editor"
          isInteractive
          isOffScreen={isOffScreen}
        />
      )}
    </View>
  );
});
