import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { OutputFile } from '../../platform/files';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import { runEngineTask } from '../feedback/tasks';
import { releaseUnusedFiles } from '../library/libraryCommands';
import type { AsyncThunk } from '../types';
import { encodeOutput } from './encodeOutput';
import { XML_MIME_TYPE } from './saveDocument';

const TEXT_FORMATS = {
  xml: { mimeType: XML_MIME_TYPE, prefix: '' },
  txt: { mimeType: 'text/plain', prefix: '' },
  json: { mimeType: 'application/json', prefix: '' },
  // Without a byte order mark, spreadsheets read UTF-8 as a legacy encoding.
  csv: { mimeType: 'text/csv', prefix: '\ufeff' },
};

type TextFormat = keyof typeof TEXT_FORMATS;

function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.${extension}`;
}

function createTextFile(documentName: string, format: TextFormat, text: string): OutputFile {
  const { mimeType, prefix } = TEXT_FORMATS[format];
  return {
    name: replaceExtension(documentName, format),
    mimeType,
    bytes: utf8fromStringLoose(prefix + text),
  };
}

function shareText(text: string, format: TextFormat): AsyncThunk {
  return (_dispatch, getState, { platform }) =>
    platform.sharing.shareFile(createTextFile(getState().document.name, format, text));
}

export function shareDocument(): AsyncThunk {
  return async (dispatch, getState, { platform }) => {
    const output = await dispatch(encodeOutput());
    const name = replaceExtension(getState().document.name, 'xml');
    if (output)
      await platform.sharing.shareFile({ name, mimeType: XML_MIME_TYPE, bytes: output.bytes });
  };
}

function copyOrShare(text: string, share: AsyncThunk): AsyncThunk {
  return async (dispatch, _getState, { platform: { clipboard } }) => {
    if (text.length <= clipboard.maxTextLength) {
      await clipboard.writeText(text);
      dispatch(toastShown('Copied.'));
      return;
    }
    const choice = await dispatch(
      askUser({
        title: 'Too large to copy',
        message: 'The clipboard cannot hold this much text. You can share it as a file.',
        choices: ['Share', 'Cancel'],
      }),
    );
    if (choice === 'Share') await dispatch(share);
  };
}

export function copyText(text: string, format: TextFormat = 'txt'): AsyncThunk {
  return copyOrShare(text, shareText(text, format));
}

export function copyDocument(): AsyncThunk {
  return async (dispatch, getState, { editor }) => {
    await editor.flushEdits();
    await dispatch(copyOrShare(getState().document.text.toString(), shareDocument()));
  };
}

/** Asks where an export should go, then creates it. `createText` resolves with null to stop. */
export function exportText(
  format: 'json' | 'csv',
  createText: () => Promise<string | null>,
): AsyncThunk {
  return async (dispatch, getState, { platform: { userFiles } }) => {
    const destination = await dispatch(
      askUser({
        title: `Export as ${format.toUpperCase()}`,
        message: 'Where should it go?',
        choices: ['Save to a file', 'Share', 'Copy', 'Cancel'],
      }),
    );
    if (destination === null || destination === 'Cancel') return;
    const text = await dispatch(runEngineTask('Exporting…', createText));
    if (text === null) return;
    if (destination === 'Copy') return dispatch(copyText(text, format));
    if (destination === 'Share') return dispatch(shareText(text, format));
    const handle = await userFiles.saveFileAs(
      createTextFile(getState().document.name, format, text),
    );
    if (!handle) return;
    dispatch(toastShown(userFiles.describeSave(handle)));
    dispatch(releaseUnusedFiles([handle]));
  };
}
