import { isName } from '../../xml/characters';
import { detectIndentUnit } from '../../xml/edits/indentation';
import { escapeAttributeValue, escapeText } from '../../xml/escape';
import { DOCUMENT_NODE, type NodeTable } from '../../xml/nodeTable';
import type { TextEdit, TextRange } from '../../xml/textChange';
import {
  type ContextTag,
  getSyntacticContext,
  type SyntacticContext,
} from '../../xml/tokenizer/syntacticContext';
import {
  listAttributeCompletions,
  listElementCompletions,
  listValueCompletions,
  type NameCompletion,
  type Schema,
  type ValueCompletion,
} from '../../xsd';
import type { EngineDocument } from '../engineDocument';
import {
  createAttributeInsertion,
  createElementInsertion,
  createInsertion,
} from './completionEdits';
import { listUsedAttributes, listUsedChildElements, listUsedValues } from './documentUsage';
import { findOpenElements, type OpenElement } from './openElements';
import { buildSkeleton, readFollowingContent, type Skeleton } from './skeleton';
import { readTags } from './tolerantTags';

export type CompletionKind = 'element' | 'attribute' | 'value' | 'endTag';

export interface Candidate {
  readonly kind: CompletionKind;
  readonly label: string;
  /** Its documentation is read only for the candidates that are shown. */
  readonly source: { readonly isRequired?: boolean; readonly documentation: string | null };
  readonly createEdit: () => TextEdit;
}

/** Works out what can be inserted at one offset of the document. */
export class Completer {
  /** Those around the tag at the offset, or around the offset itself in content. */
  readonly openElements: OpenElement[];
  readonly context: SyntacticContext;
  private readonly text: string;
  private readonly schema: Schema | undefined;
  private readonly usageTable: NodeTable;
  private readonly parentName: string;

  constructor(
    document: EngineDocument,
    private readonly offset: number,
  ) {
    this.text = document.text;
    this.schema = document.schemas?.schema;
    this.usageTable = document.getFullestTable();
    this.context = getSyntacticContext(this.text, offset);
    const position = 'tag' in this.context ? this.context.tag.start : offset;
    this.openElements = findOpenElements(this.text, position, document.getParsedPrefix());
    this.parentName = this.openElements[this.openElements.length - 1].name;
  }

  listCandidates(): Candidate[] {
    const { context } = this;
    switch (context.kind) {
      case 'content':
        return this.listContentCandidates(context.word);
      case 'startTagName': {
        // A finished tag is being renamed, and a template would orphan its content and end tag.
        const isUnfinished = context.tag.end === null && context.tag.attributeNames.length === 0;
        const candidates = isUnfinished
          ? this.listContentCandidates({ start: context.tag.start, end: this.offset })
          : [];
        return candidates.filter(({ kind }) => kind !== 'value');
      }
      case 'endTagName':
        if (context.tag.name === this.parentName && context.tag.end !== null) return [];
        return this.listEndTags({
          start: context.tag.start,
          end: context.tag.end ?? this.offset,
        });
      case 'attributeName':
        return this.isBetweenDelimiters() ? [] : this.listAttributes(context.tag, context.word);
      case 'attributeValue':
        return context.quote === '' && this.isBetweenDelimiters()
          ? []
          : this.listAttributeValues(context);
      case 'otherMarkup':
        return [];
    }
  }

  /** Whether the offset is inside "/>", or before the "=" or the value of an attribute. */
  private isBetweenDelimiters(): boolean {
    const {
      text,
      offset,
      context: { word },
    } = this;
    return (
      word.start === word.end && (text[offset - 1] === '/' || /^\s*[="']/.test(text.slice(offset)))
    );
  }

  private listContentCandidates(range: TextRange): Candidate[] {
    const { text, schema } = this;
    // Markup replaces only what was typed before the cursor.
    const typedRange = { start: range.start, end: this.offset };
    const following = readFollowingContent(text, range.end, this.parentName);
    let elements: NameCompletion[];
    let values: ValueCompletion[] = [];
    if (schema) {
      const { table, element, insertionPoint } = buildSkeleton(
        this.openElements,
        following.siblingTags,
      );
      elements = listElementCompletions(schema, table, element, insertionPoint);
      if (element !== DOCUMENT_NODE) values = listValueCompletions(schema, table, element, null);
    } else {
      elements = listUsedChildElements(this.usageTable, this.parentName);
    }
    return [
      ...values.map((source): Candidate => ({
        kind: 'value',
        label: source.value,
        source,
        createEdit: () => createInsertion(this.findTextRange(range), escapeText(source.value)),
      })),
      ...elements.map((source): Candidate => ({
        kind: 'element',
        label: source.qualifiedName,
        source,
        createEdit: () =>
          createElementInsertion(text, typedRange, source, detectIndentUnit(this.usageTable)),
      })),
      ...(following.isParentUnclosed
        ? this.listEndTags(text[range.start] === '<' ? range : { ...range, start: range.end })
        : []),
    ];
  }

  /** Widens `word` to the whole value, which may have spaces, if that lies between two tags. */
  private findTextRange(word: TextRange): TextRange {
    const start = this.text.lastIndexOf('>', word.start - 1) + 1;
    const end = this.text.indexOf('<', word.end);
    return end < 0 || this.text.slice(start, end).includes('\n') ? word : { start, end };
  }

  private listEndTags(range: TextRange): Candidate[] {
    const { parentName: label } = this;
    if (label === '') return [];
    return [
      {
        kind: 'endTag',
        label,
        source: { documentation: null },
        createEdit: () => createInsertion(range, `</${label}>`),
      },
    ];
  }

  /** A skeleton whose innermost element is the start tag being written. */
  private buildTagSkeleton({ name, start, end }: ContextTag): Skeleton {
    // The closing "<" ends a tag that is unfinished, even in the middle of a value.
    const source = `${this.text.slice(start, end ?? this.context.word.end)}<`;
    const [tag] = readTags(source, 0, source.length);
    return buildSkeleton([...this.openElements, { ...tag, name, formatChildren: () => '' }], '');
  }

  private listAttributes(tag: ContextTag, word: TextRange): Candidate[] {
    const { text, schema } = this;
    if (!isName(tag.name)) return [];
    const skeleton = schema && this.buildTagSkeleton(tag);
    const attributes = skeleton
      ? listAttributeCompletions(schema, skeleton.table, skeleton.element)
      : listUsedAttributes(this.usageTable, tag.name);
    const nextName = word.start === this.offset ? text.slice(word.start, word.end) : '';
    return attributes
      .filter(
        ({ qualifiedName }) =>
          qualifiedName !== nextName && !tag.attributeNames.includes(qualifiedName),
      )
      .map(source => ({
        kind: 'attribute',
        label: source.qualifiedName,
        source,
        createEdit: () => createAttributeInsertion(text, word, this.offset, source),
      }));
  }

  private listAttributeValues(context: SyntacticContext & { kind: 'attributeValue' }): Candidate[] {
    const { tag, attributeName, word } = context;
    const { schema } = this;
    if (!isName(tag.name)) return [];
    const skeleton = schema && this.buildTagSkeleton(tag);
    const values = skeleton
      ? listValueCompletions(schema, skeleton.table, skeleton.element, attributeName)
      : listUsedValues(this.usageTable, tag.name, attributeName).map(value => ({
          value,
          documentation: null,
        }));
    const quote = context.quote || '"';
    const openingQuote = context.quote === '' ? quote : '';
    const range = { start: word.start, end: word.end + Number(context.hasClosingQuote) };
    return values.map(source => ({
      kind: 'value',
      label: source.value,
      source,
      createEdit: () =>
        createInsertion(range, openingQuote + escapeAttributeValue(source.value, quote) + quote),
    }));
  }
}
