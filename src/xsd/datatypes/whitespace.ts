/** In order of strictness: a derived type may only move towards the end. */
export const WHITESPACE_RULES = ['preserve', 'replace', 'collapse'] as const;
export type WhitespaceRule = (typeof WHITESPACE_RULES)[number];

const SPACE_CODE = 0x20;

export function normalizeWhitespace(text: string, rule: WhitespaceRule): string {
  if (rule === 'collapse') return collapseWhitespace(text);
  return rule === 'replace' ? text.replace(/[\t\n\r]/g, ' ') : text;
}

export function collapseWhitespace(text: string): string {
  return isCollapsed(text) ? text : splitList(text).join(' ');
}

export function splitList(text: string): string[] {
  return text.match(/[^ \t\n\r]+/g) ?? [];
}

function isCollapsed(text: string): boolean {
  let previousCode = SPACE_CODE;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    if (code < SPACE_CODE || (code === SPACE_CODE && previousCode === SPACE_CODE)) return false;
    previousCode = code;
  }
  return previousCode !== SPACE_CODE;
}
