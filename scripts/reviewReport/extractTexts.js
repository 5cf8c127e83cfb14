import { parseSync, traverse } from '@babel/core';
import { splitNames } from './describeCondition';

// Arguments and props that hold a route name, a date pattern, a path or a developer's message.
const CODE_CALLEES = ['Error', 'lightFormat', 'navigate', 'popTo'];
const CODE_PROPS = ['d', 'name', 'testID'];

/** Names the value that an expression inserts: `formatCount(input.ageHours)` is "age hours". */
function describeExpression(node) {
  if (node.type === 'StringLiteral') return node.value;
  if (node.type === 'ConditionalExpression') {
    return [node.consequent, node.alternate].map(describeExpression).filter(Boolean).join(' / ');
  }
  const operand = node.arguments?.[0] ?? node.left ?? node.callee?.object ?? node.property;
  if (operand) return describeExpression(operand);
  return splitNames(node.name ?? 'value')
    .replaceAll('_', ' ')
    .toLowerCase();
}

/** Lists the node's literal strings and expression nodes, in source order. */
function listParts({ type, value, quasis, expressions, children }) {
  if (type === 'StringLiteral') return [value];
  if (type === 'TemplateLiteral') {
    return quasis.flatMap((quasi, index) => [quasi.value.cooked, expressions[index] ?? '']);
  }
  return children
    .filter((child) => child.type !== 'JSXElement')
    .map((child) => child.value ?? child.expression);
}

function formatParts(parts, formatExpression) {
  const text = parts
    .map((part) => (typeof part === 'string' ? part : formatExpression(part)))
    .join('');
  return text.replace(/\s+/g, ' ').trim();
}

function isCode(path) {
  return path.findParent(
    ({ node }) =>
      (node.callee && CODE_CALLEES.includes((node.callee.property ?? node.callee).name)) ||
      (node.type === 'JSXAttribute' && CODE_PROPS.includes(node.name.name)),
  );
}

/** An id is one word in camel case. Text for users starts with a capital or has a space. */
const isUserText = (text) => /[a-z]/.test(text) && /^[A-Z]|\s/.test(text);

/** Lists the user-facing texts in a module's `source`, with inserted values in square brackets. */
export function extractTexts(source) {
  const texts = new Set();
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(source, options), {
    'StringLiteral|TemplateLiteral|JSXElement'(path) {
      const parts = listParts(path.node);
      if (!isUserText(formatParts(parts, () => '#')) || isCode(path)) return;
      texts.add(formatParts(parts, (node) => `[${describeExpression(node)}]`));
    },
  });
  return [...texts];
}
