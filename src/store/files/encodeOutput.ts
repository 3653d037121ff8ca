import type { Text } from '@codemirror/state';
import { getTextSaveFormat, measureDocument } from '../../xml/encoding/documentSize';
import { encodeDocument, referenceUnencodableCharacters } from '../../xml/encoding/encodeDocument';
import { declareEncoding } from '../../xml/encoding/fileFormat';
import { formatEncoding, isUnicode } from '../../xml/encoding/labels';
import { describeCharacter } from '../../xml/characters';
import { areReferencesLegal } from '../../xml/referenceContexts';
import { mergeManyChanges } from '../../xml/textChange';
import { documentReloaded } from '../document/documentSlice';
import { requestEdit } from '../document/requestEdit';
import { askUser } from '../feedback/prompts';
import type { AsyncThunk } from '../types';
import { showInSource } from '../view/viewCommands';

export interface EncodedText {
  readonly text: Text;
  readonly bytes: Uint8Array;
}

function switchToUtf8(): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const isDeclared = await dispatch(
      requestEdit(() => ({
        changes: [declareEncoding(getState().document.text.toString(), 'UTF-8')],
      })),
    );
    const { text, fileFormat: openedFormat } = getState().document;
    if (!isDeclared || getTextSaveFormat(text, openedFormat).encoding === 'utf-8')
      return isDeclared;
    // The file already said UTF-8, wrongly, and was opened as something else.
    const fileFormat = { ...openedFormat, encoding: 'utf-8', hasByteOrderMark: false };
    const sizeBytes = measureDocument(text.toString(), fileFormat);
    dispatch(documentReloaded({ fileFormat, sizeBytes, savedText: null }));
    return true;
  };
}

/** Asks what to do about characters that the encoding lacks. Resolves with whether it was done. */
function resolveUnencodableCharacters(): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const { document } = getState();
    const text = document.text.toString();
    const { encoding } = getTextSaveFormat(document.text, document.fileFormat);
    const changes = referenceUnencodableCharacters(text, encoding);
    const { from, to, insert } = changes[0];
    const referenceChoice = changes.length === 1 ? `Write ${insert}` : 'Write character references';
    // What Unicode cannot encode is half of a surrogate pair, for which there is no way out.
    const remedies = isUnicode(encoding)
      ? []
      : [...(areReferencesLegal(text, changes) ? [referenceChoice] : []), 'Use UTF-8'];
    const others = changes.length > 1 ? `, or ${changes.length - 1} more` : '';
    const choice = await dispatch(
      askUser({
        title: `Not in ${formatEncoding(encoding)}`,
        message: `${formatEncoding(encoding)} cannot store ${describeCharacter(text.slice(from, to))} on line ${document.text.lineAt(from).number}${others}.`,
        choices: [...remedies, 'Show it', 'Cancel'],
      }),
    );
    if (choice === 'Show it') dispatch(showInSource({ start: from, end: to }));
    if (choice === 'Use UTF-8') return dispatch(switchToUtf8());
    if (choice !== referenceChoice) return false;
    return dispatch(
      requestEdit(() => {
        const currentText = getState().document.text.toString();
        return {
          changes: mergeManyChanges(
            currentText,
            referenceUnencodableCharacters(currentText, encoding),
          ),
        };
      }),
    );
  };
}

/** The bytes for Save and Share, after the editor's last edits. Null if the user cancels. */
export function encodeOutput(): AsyncThunk<EncodedText | null> {
  return async (dispatch, getState, { editor }) => {
    await editor.flushEdits();
    do {
      const { text, fileFormat, fileBytes, isModified } = getState().document;
      const bytes =
        !isModified && fileBytes ? fileBytes : encodeDocument(text.toString(), fileFormat);
      if (bytes) return { text, bytes };
    } while (await dispatch(resolveUnencodableCharacters()));
    return null;
  };
}
