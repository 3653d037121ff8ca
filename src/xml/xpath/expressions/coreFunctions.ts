import type { XmlName } from '../../nodeTable';
import { toNodeSet } from '../nodeSet';
import {
  cacheEvaluator,
  type Evaluator,
  mergeDependencies,
  NO_DEPENDENCY,
  NODE_DEPENDENCY,
} from './dependency';
import { createNodeSetExpression, type Expression, POSITION_EXPRESSION } from './expression';
import type { FunctionCall } from './functionCall';
import { parseNumber } from './numbers';
import {
  countCharacters,
  createTranslator,
  getSubstring,
  getSubstringAfter,
  getSubstringBefore,
  matchesLanguage,
  normalizeSpace,
  splitAtWhitespace,
} from './strings';

type Arity = readonly [minimum: number, maximum: number];

export interface CoreFunction {
  readonly arity: Arity;
  readonly compile: (call: FunctionCall) => Expression;
}

/** The arity of the functions whose argument defaults to the context node. */
export const OPTIONAL_ARGUMENT: Arity = [0, 1];
const NO_ARGUMENTS: Arity = [0, 0];
const ONE_ARGUMENT: Arity = [1, 1];
const TWO_ARGUMENTS: Arity = [2, 2];

const SIZE_EXPRESSION: Expression = {
  type: 'number',
  dependency: { ...NO_DEPENDENCY, usesSize: true },
  evaluate: context => context.size,
};

function mapValue<Input, Output>(
  getInput: Evaluator<Input>,
  transform: (input: Input) => Output,
): Evaluator<Output> {
  return context => transform(getInput(context));
}

function combineStrings<Output>(
  call: FunctionCall,
  combine: (text: string, other: string) => Output,
): Evaluator<Output> {
  const getText = call.getString(0);
  const getOther = call.getString(1);
  return context => combine(getText(context), getOther(context));
}

function defineFunction(arity: Arity, compile: CoreFunction['compile']): CoreFunction {
  return { arity, compile };
}

function defineNameFunction(readName: (name: XmlName) => string): CoreFunction {
  return defineFunction(OPTIONAL_ARGUMENT, call => {
    const readNode = (node: number): string => readName(call.document.getName(node));
    return call.returnString(call.converter.readFirstNode(call.getNodeSet(0), readNode));
  });
}

function defineStringTest(test: (text: string, other: string) => boolean): CoreFunction {
  return defineFunction(TWO_ARGUMENTS, call => call.returnBoolean(combineStrings(call, test)));
}

function defineStringSplit(split: (text: string, separator: string) => string): CoreFunction {
  return defineFunction(TWO_ARGUMENTS, call => call.returnString(combineStrings(call, split)));
}

function defineRounding(round: (value: number) => number): CoreFunction {
  return defineFunction(ONE_ARGUMENT, call =>
    call.returnNumber(mapValue(call.getNumber(0), round)),
  );
}

function compileId(call: FunctionCall): Expression {
  const getStrings = call.converter.convertToStrings(call.operands[0]);
  return createNodeSetExpression(call.getDependency(), context => {
    const ids = splitAtWhitespace(getStrings(context).join(' '));
    const elements = ids.map(id => call.document.findElementById(id));
    return toNodeSet(elements.filter(element => element !== undefined));
  });
}

function compileConcat(call: FunctionCall): Expression {
  const parts = call.operands.map((_operand, index) => call.getString(index));
  return call.returnString(context => parts.reduce((text, getPart) => text + getPart(context), ''));
}

function compileSubstring(call: FunctionCall): Expression {
  const getText = call.getString(0);
  const getPosition = call.getNumber(1);
  const getLength = call.operands.length > 2 ? call.getNumber(2) : null;
  return call.returnString(context =>
    getSubstring(getText(context), getPosition(context), getLength?.(context)),
  );
}

function compileTranslate(call: FunctionCall): Expression {
  const [getText, getFrom, getTo] = call.operands.map((_operand, index) => call.getString(index));
  const getTranslator = cacheEvaluator(call.document, call.getDependency(1), context =>
    createTranslator(getFrom(context), getTo(context)),
  );
  return call.returnString(context => getTranslator(context)(getText(context)));
}

function compileLang(call: FunctionCall): Expression {
  const getExpected = call.getString(0);
  return {
    type: 'boolean',
    dependency: mergeDependencies(call.getDependency(), NODE_DEPENDENCY),
    evaluate: context => {
      const language = call.document.getLanguage(context.node);
      return language !== null && matchesLanguage(language, getExpected(context));
    },
  };
}

function compileSum(call: FunctionCall): Expression {
  const addNode = (sum: number, node: number): number =>
    sum + parseNumber(call.document.getStringValue(node));
  return call.returnNumber(
    mapValue(call.getNodeSet(0).evaluate, nodes =>
      call.document.sortInDocumentOrder(nodes).reduce(addNode, 0),
    ),
  );
}

/** The core function library, XPath 1.0 section 4. */
export const CORE_FUNCTIONS: ReadonlyMap<string, CoreFunction> = new Map(
  Object.entries({
    last: defineFunction(NO_ARGUMENTS, () => SIZE_EXPRESSION),
    position: defineFunction(NO_ARGUMENTS, () => POSITION_EXPRESSION),
    count: defineFunction(ONE_ARGUMENT, call => call.returnNumber(call.getNodeSet(0).countNodes)),
    id: defineFunction(ONE_ARGUMENT, compileId),
    'local-name': defineNameFunction(name => name.localName),
    'namespace-uri': defineNameFunction(name => name.namespaceUri),
    name: defineNameFunction(name => name.qualifiedName),

    string: defineFunction(OPTIONAL_ARGUMENT, call => call.returnString(call.getString(0))),
    concat: defineFunction([2, Infinity], compileConcat),
    'starts-with': defineStringTest((text, prefix) => text.startsWith(prefix)),
    contains: defineStringTest((text, part) => text.includes(part)),
    'substring-before': defineStringSplit(getSubstringBefore),
    'substring-after': defineStringSplit(getSubstringAfter),
    substring: defineFunction([2, 3], compileSubstring),
    'string-length': defineFunction(OPTIONAL_ARGUMENT, call =>
      call.returnNumber(mapValue(call.getString(0), countCharacters)),
    ),
    'normalize-space': defineFunction(OPTIONAL_ARGUMENT, call =>
      call.returnString(mapValue(call.getString(0), normalizeSpace)),
    ),
    translate: defineFunction([3, 3], compileTranslate),

    boolean: defineFunction(ONE_ARGUMENT, call => call.returnBoolean(call.getBoolean(0))),
    not: defineFunction(ONE_ARGUMENT, call =>
      call.returnBoolean(mapValue(call.getBoolean(0), value => !value)),
    ),
    true: defineFunction(NO_ARGUMENTS, call => call.returnBoolean(() => true)),
    false: defineFunction(NO_ARGUMENTS, call => call.returnBoolean(() => false)),
    lang: defineFunction(ONE_ARGUMENT, compileLang),

    number: defineFunction(OPTIONAL_ARGUMENT, call => call.returnNumber(call.getNumber(0))),
    sum: defineFunction(ONE_ARGUMENT, compileSum),
    floor: defineRounding(Math.floor),
    ceiling: defineRounding(Math.ceil),
    round: defineRounding(Math.round),
  }),
);
