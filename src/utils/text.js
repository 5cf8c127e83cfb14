const ASCII_REPLACEMENTS = {
  '\u00a0': ' ',
  μ: 'u',
  '≥': '>=',
  '–': '-',
  '·': '|',
  '²': '2',
  '’': "'",
};

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces the non-ASCII characters that the app's own texts contain. */
export function convertToAscii(text) {
  return text.replace(/[^\n -~]/g, (character) => ASCII_REPLACEMENTS[character] ?? '?');
}

/** Joins `parts`, leaving out those that are empty, null or false. */
export function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/** Replaces each `{name}` in `phrase` with `values[name]`. A missing value throws. */
export function fillPhrase(phrase, values) {
  return phrase.replace(/\{(\w+)\}/g, (placeholder, name) => {
    if (values[name] === undefined || values[name] === null) {
      throw new Error(`values.${name} is ${values[name]} for phrase "${phrase}".`);
    }
    return values[name];
  });
}
