import type { Job } from '../job';
import type { NodeTable } from '../nodeTable';
import { JsonMapper } from './jsonMapper';
import { JsonWriter } from './jsonWriter';

const ENTRIES_PER_SLICE = 4096;

/** Writes `node` of a well-formed document as JSON. DOCUMENT_NODE gives the whole document. */
export function* exportJson(table: NodeTable, node: number): Job<string> {
  const mapper = new JsonMapper(table, node);
  const writer = new JsonWriter(mapper.mapRoot());
  let json = writer.writeSlice(ENTRIES_PER_SLICE);
  while (!writer.isDone) {
    yield mapper.progress;
    json += writer.writeSlice(ENTRIES_PER_SLICE);
  }
  return `${json}\n`;
}
