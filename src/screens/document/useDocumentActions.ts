import { useEffect } from 'react';
import {
  formatDocument,
  minifyDocument,
  pasteText,
  redoEdit,
  undoEdit,
} from '../../store/document/editCommands';
import { compareWithFile, compareWithSaved } from '../../store/files/compareCommands';
import { copyDocument, shareDocument } from '../../store/files/outputCommands';
import { saveDocument, saveDocumentAs } from '../../store/files/saveDocument';
import { useAppDispatch, useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { exportAsJson } from '../../store/tree/treeCommands';
import { openSheet } from '../../store/view/viewCommands';
import type { Action } from '../../ui/IconAction';
import { useAppNavigation } from '../shell/navigation';

// prettier-ignore
export type ActionName =
  | 'undo' | 'redo' | 'format' | 'copyAll' | 'paste' | 'validate' | 'save' | 'saveAs' | 'share'
  | 'search' | 'goToLine' | 'minify' | 'compareSaved' | 'compareFile' | 'exportJson' | 'settings';

export type DocumentActions = Record<ActionName, Action>;

/** Everything that can be done to the whole document, for the bars, the menu and the shortcuts. */
export function useDocumentActions(): DocumentActions {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const navigation = useAppNavigation();
  const canUndo = useAppSelector(state => state.history.undoSteps.length > 0);
  const canRedo = useAppSelector(state => state.history.redoSteps.length > 0);
  const isModified = useAppSelector(state => state.document.isModified);
  const isSaving = useAppSelector(state => state.document.isSaving);
  return {
    undo: { label: 'Undo', icon: 'undo', disabled: !canUndo, onPress: () => run(undoEdit()) },
    redo: { label: 'Redo', icon: 'redo', disabled: !canRedo, onPress: () => run(redoEdit()) },
    format: {
      label: 'Format',
      icon: 'format-indent-increase',
      onPress: () => run(formatDocument()),
    },
    copyAll: { label: 'Copy all', icon: 'content-copy', onPress: () => run(copyDocument()) },
    paste: { label: 'Paste', icon: 'content-paste', onPress: () => run(pasteText()) },
    validate: {
      label: 'Validate',
      icon: 'check-decagram-outline',
      onPress: () => navigation.navigate('Validate'),
    },
    save: {
      label: 'Save',
      icon: 'content-save-outline',
      disabled: isSaving,
      isEmphasized: isModified,
      onPress: () => run(saveDocument()),
    },
    saveAs: {
      label: 'Save as',
      icon: 'content-save-edit-outline',
      disabled: isSaving,
      onPress: () => run(saveDocumentAs()),
    },
    share: { label: 'Share', icon: 'share-variant-outline', onPress: () => run(shareDocument()) },
    search: { label: 'Search', icon: 'magnify', onPress: () => dispatch(openSheet('search')) },
    goToLine: {
      label: 'Go to line',
      icon: 'format-list-numbered',
      onPress: () => dispatch(openSheet('goToLine')),
    },
    minify: {
      label: 'Minify',
      icon: 'arrow-collapse-horizontal',
      onPress: () => run(minifyDocument()),
    },
    compareSaved: {
      label: 'Compare with saved',
      icon: 'history',
      onPress: () => run(compareWithSaved()),
    },
    compareFile: {
      label: 'Compare with a file',
      icon: 'file-compare',
      onPress: () => run(compareWithFile()),
    },
    exportJson: {
      label: 'Export as JSON',
      icon: 'code-json',
      onPress: () => run(exportAsJson(null)),
    },
    settings: {
      label: 'Settings',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('Settings'),
    },
  };
}

/** Runs the actions whose hardware shortcuts are pressed in the editor. */
export function useEditorShortcuts(actions: DocumentActions): void {
  const { editor } = useServices();
  useEffect(() => {
    editor.setShortcutListener(shortcut => actions[shortcut].onPress());
    return () => editor.setShortcutListener(null);
  }, [actions, editor]);
}
