const ASCII_REPLACEMENTS = { μ: 'u', '≥': '>=', '–': '-', '·': '|', '²': '2', '’': "'" };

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
