import { Deflate } from 'fflate';
import { BYTES_PER_MEGABYTE } from '../../xml/limits';
import type { RootState, StartListening } from '../types';
import { editApplied } from './documentSlice';
import { type HistoryStep, stepCompressed } from './historySlice';
import { encodeUtf8Chunks } from './textChunks';

const MAX_UNCOMPRESSED_HISTORY_BYTES = 50 * BYTES_PER_MEGABYTE;
const BYTES_PER_CODE_UNIT = 2;
/** Deflate gains nothing on a few keystrokes. */
const MIN_COMPRESSED_LENGTH = 1024;
const CHUNK_LENGTH = 32 * 1024;
const IDLE_DELAY_MS = 1000;

/** The oldest large step, if the history has passed its limit. */
function findStepToCompress({ history }: RootState): HistoryStep | undefined {
  const steps = [...history.undoSteps, ...history.redoSteps];
  const sizeBytes = steps.reduce(
    (sum, { changes }) =>
      sum + changes.length * (typeof changes === 'string' ? BYTES_PER_CODE_UNIT : 1),
    0,
  );
  if (sizeBytes <= MAX_UNCOMPRESSED_HISTORY_BYTES) return undefined;
  return steps.find(
    ({ changes }) => typeof changes === 'string' && changes.length >= MIN_COMPRESSED_LENGTH,
  );
}

async function deflateText(text: string, yieldToUi: () => Promise<void>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const deflate = new Deflate({ level: 1 }, part => parts.push(part));
  for (const chunk of encodeUtf8Chunks(
    text.length,
    (start, end) => text.slice(start, end),
    CHUNK_LENGTH,
  )) {
    deflate.push(chunk);
    await yieldToUi();
  }
  deflate.push(new Uint8Array(), true);
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Compresses the oldest large steps once the history passes 50 MB. No step is ever dropped. */
export function registerHistoryCompression(startListening: StartListening): void {
  startListening({
    actionCreator: editApplied,
    effect: async (_action, listener) => {
      listener.unsubscribe();
      await listener.delay(IDLE_DELAY_MS);
      for (
        let step = findStepToCompress(listener.getState());
        step;
        step = findStepToCompress(listener.getState())
      ) {
        const changes = await deflateText(String(step.changes), () => listener.delay(0));
        listener.dispatch(stepCompressed({ step, changes }));
      }
      listener.subscribe();
    },
  });
}
