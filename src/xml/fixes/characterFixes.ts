import { characterEntities } from 'character-entities';
import { describeCharacter } from '../characters';
import { normalizeLineEndings } from '../encoding/fileFormat';
import { escapeText, formatCharacterReference } from '../escape';
import { createFix, type FixProvider } from './fixContext';

export const escapeRange: FixProvider = ({ text, start, end }) => {
  const escaped = escapeText(text.slice(start, end));
  return createFix(`Change to ${escaped}`, start, end, escaped);
};

/** For text such as `a<b`, which the parser took for the start of a tag. */
export const escapeTagStart: FixProvider = ({ text, start }) => {
  const offset = text.lastIndexOf('<', start);
  const looksLikeTag = /^<(?:\/|[^<>]*=\s*["']|[^<>]*>)/.test(text.slice(offset, offset + 1000));
  return looksLikeTag ? null : createFix('Change "<" to &lt;', offset, offset + 1, '&lt;');
};

export const replaceHtmlEntity: FixProvider = ({ text, start, end }) => {
  const name = text.slice(start + 1, end - 1);
  if (!Object.prototype.hasOwnProperty.call(characterEntities, name)) return null;
  const references = Array.from(characterEntities[name], formatCharacterReference).join('');
  return createFix(`Change to ${references}`, start, end, references);
};

export const removeInvisibleCharacter: FixProvider = ({ text, start }) => {
  if (!/[\p{Cc}\p{Cf}\p{Cn}\p{Z}]/u.test(text[start])) return null;
  return createFix(`Remove ${describeCharacter(text[start])}`, start, start + 1, '');
};

/** For XML copied out of a JSON string, with or without the quotes around it. */
export const unescapeJsonString: FixProvider = ({ text }) => {
  const source = text.trim();
  try {
    const xml = JSON.parse(source.startsWith('"') ? source : `"${source}"`) as string;
    if (xml === source || !xml.trimStart().startsWith('<')) return null;
    return createFix('Unescape the JSON string', 0, text.length, normalizeLineEndings(xml));
  } catch {
    return null;
  }
};
