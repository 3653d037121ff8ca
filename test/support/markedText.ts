/** Removes the markers of a range, «like this», or of a cursor, ‸, and returns where they were. */
export function readMarkedText(marked: string) {
  const start = marked.search(/[«‸]/);
  const end = marked.includes('»') ? marked.indexOf('»') - 1 : start;
  return { text: marked.replace(/[«»‸]/g, ''), start, end };
}
