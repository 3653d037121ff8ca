const TYPED_KEYS = new Map([
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['—', '--'],
]);

/**
 * The keys that the user pressed, where the keyboard's smart punctuation sent `input` for them.
 * `replacedText` is what `input` overwrites: a dash takes the place of the hyphen before it.
 */
export function revertSmartPunctuation(input: string, replacedText: string): string {
  if (input === '–' && /^--?$/.test(replacedText)) return '--';
  return TYPED_KEYS.get(input) ?? input;
}
