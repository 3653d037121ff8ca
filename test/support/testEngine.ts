import { createEngine } from '../../src/engine/createEngine';
import { DEFAULT_FILE_FORMAT } from '../../src/xml/encoding/fileFormat';

/** An engine with `text` loaded, whose host has `documents`, keyed by location. */
export function createTestEngine(text: string, documents: Record<string, string> = {}) {
  const requestedLocations: string[] = [];
  const readSchema = async location => {
    requestedLocations.push(location);
    return location in documents ? { location, text: documents[location] } : { message: null };
  };
  const engine = createEngine({ readSchema, reportProgress: () => undefined }, () =>
    Promise.resolve(),
  );
  engine.loadDocument(text, DEFAULT_FILE_FORMAT);
  return { ...engine, requestedLocations };
}

/** Like `createTestEngine`, with the `picked:` documents loaded as schemas. */
export async function createEngineWithSchemas(
  text: string,
  documents: Record<string, string>,
  plan = {},
) {
  const engine = createTestEngine(text, documents);
  await engine.loadSchemas({
    entryLocations: [],
    pickedLocations: Object.keys(documents).filter(location => location.startsWith('picked:')),
    usesHints: false,
    approvedUrls: [],
    documentLocation: 'picked:/',
    ...plan,
  });
  return engine;
}
