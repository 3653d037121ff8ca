import type { QuickFix } from '../diagnostic';
import type { FileFormat } from '../encoding/fileFormat';
import type { XmlDiagnostic, XmlErrorCode } from '../parser/errorCodes';
import { type ParseResult, parseXml } from '../parser/parseXml';
import { applyTextChanges } from '../textChange';
import {
  addClosingQuote,
  addEmptyValue,
  addQuotes,
  addSpace,
  straightenQuotes,
} from './attributeFixes';
import {
  escapeRange,
  escapeTagStart,
  removeInvisibleCharacter,
  replaceHtmlEntity,
  unescapeJsonString,
} from './characterFixes';
import {
  declareActualEncoding,
  declareWellKnownPrefix,
  moveDeclarationToStart,
} from './declarationFixes';
import type { FixProvider } from './fixContext';
import {
  addMissingEndTags,
  addMissingSlash,
  closeEmptyTag,
  closeTag,
  removeEndTag,
  renameEndTag,
  wrapInRoot,
} from './tagFixes';

const PROVIDERS: Partial<Record<XmlErrorCode, FixProvider[]>> = {
  'mismatched-end-tag': [addMissingSlash, addMissingEndTags, renameEndTag, removeEndTag],
  'unclosed-element': [addMissingSlash, addMissingEndTags],
  'unexpected-end-tag': [removeEndTag],
  'unclosed-tag': [closeTag, escapeTagStart, closeEmptyTag],
  'invalid-tag': [escapeTagStart],
  'multiple-roots': [wrapInRoot],
  'bare-ampersand': [escapeRange],
  'bare-less-than': [escapeRange],
  'cdata-end-in-text': [escapeRange],
  'undefined-entity': [replaceHtmlEntity, escapeRange],
  'illegal-character': [removeInvisibleCharacter],
  'text-outside-root': [removeInvisibleCharacter],
  'curly-quote': [straightenQuotes],
  'unquoted-attribute-value': [addQuotes],
  'unclosed-quote': [addClosingQuote],
  'less-than-in-attribute': [addClosingQuote, escapeRange],
  'missing-attribute-value': [addEmptyValue, escapeTagStart],
  'missing-attribute-space': [addSpace],
  'misplaced-declaration': [moveDeclarationToStart],
  'unknown-encoding': [declareActualEncoding],
  'encoding-mismatch': [declareActualEncoding],
  'missing-encoding': [declareActualEncoding],
  'unbound-prefix': [declareWellKnownPrefix],
};

/** How much text remains after the first fatal error once `fix` is applied. -1 if none is left. */
function measureUnparsedLength(text: string, fix: QuickFix): number {
  const fixedText = applyTextChanges(text, fix.changes);
  const { fatalError } = parseXml(fixedText);
  return fatalError ? fixedText.length - fatalError.start : -1;
}

/** The fixes for one well-formedness diagnostic of `result`, likeliest first. */
export function findSyntaxFixes(
  result: ParseResult,
  diagnostic: XmlDiagnostic,
  fileFormat: FileFormat,
): QuickFix[] {
  const { text } = result.table;
  const { start, end, code } = diagnostic;
  const context = { ...result, text, start, end, fileFormat };
  const createFixes = (providers: FixProvider[]): QuickFix[] =>
    providers.flatMap(provider => provider(context) ?? []);
  if (diagnostic !== result.fatalError) return createFixes(PROVIDERS[code] ?? []);

  const jsonFixes = createFixes([unescapeJsonString]);
  if (jsonFixes.length > 0) return jsonFixes;
  // The range is then the reference, while the mistake is in the entity's declaration.
  if (result.isErrorInEntity) return [];

  // A fix must get the parser past the error. Where some repair the whole document, only they count.
  const candidates = createFixes(PROVIDERS[code] ?? [])
    .map(fix => ({ fix, unparsedLength: measureUnparsedLength(text, fix) }))
    .filter(({ unparsedLength }) => unparsedLength < text.length - start);
  const repairs = candidates.filter(({ unparsedLength }) => unparsedLength < 0);
  return (repairs.length > 0 ? repairs : candidates)
    .sort((left, right) => left.unparsedLength - right.unparsedLength)
    .map(({ fix }) => fix);
}
