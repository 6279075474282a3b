/** Built-ins that Node has and that Hermes, as shipped with React Native 0.86, does not. */
const UNSUPPORTED_BUILT_INS = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Promise, ['try']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
];

/** Makes app or library code that needs one of these built-ins fail here as it would on a phone. */
export function removeUnsupportedBuiltIns() {
  for (const [owner, propertyNames] of UNSUPPORTED_BUILT_INS) {
    for (const propertyName of propertyNames) Reflect.deleteProperty(owner, propertyName);
  }
}
