const OPERATORS = {
  under: (fact, operand) => fact < operand,
  atLeast: (fact, operand) => fact >= operand,
  includes: (fact, operand) => fact.includes(operand),
  excludes: (fact, operands) => operands.every((operand) => !fact.includes(operand)),
};

function matchesFact(fact, expected) {
  if (Array.isArray(expected)) return expected.includes(fact);
  if (expected === null || typeof expected !== 'object') return fact === expected;
  return Object.keys(expected).every((name) => OPERATORS[name](fact, expected[name]));
}

/**
 * Tests a `when` condition from the guideline JSON. Each key names a fact, and its value is the
 * expected value, an array of accepted values, or an object of OPERATORS. No condition matches all.
 */
export function matchesCondition(condition, facts) {
  for (const factName in condition) {
    if (facts[factName] === undefined) {
      throw new Error(`Condition refers to undefined fact "${factName}".`);
    }
    if (!matchesFact(facts[factName], condition[factName])) return false;
  }
  return true;
}

export function findMatchingRow(rows, facts) {
  return rows.find((row) => matchesCondition(row.when, facts));
}

export function filterMatchingRows(rows, facts) {
  return rows.filter((row) => matchesCondition(row.when, facts));
}
