import { extractTexts } from './extractTexts';

test.each([
  ['a string', `showMessage('Note copied')`, ['Note copied']],
  ['a one-word label', `<Button variant="filled" label="Save" />`, ['Save']],
  ['JSX text over two lines', `<Text>Kept on\n  this phone.</Text>`, ['Kept on this phone.']],
  [
    'a value in JSX text',
    `<Text>Version {data.tableVersion}.</Text>`,
    ['Version [table version].'],
  ],
  ['a formatted value', '`Up to ${formatCount(maxCount)} values`', ['Up to [max count] values']],
  ['both branches of a choice', "`Was ${isNew ? 'typed' : 'saved'}.`", ['Was [typed / saved].']],
])('extracts %s', (name, source, expectedTexts) => {
  expect(extractTexts(source)).toEqual(expectedTexts);
});

test.each([
  ['an import', `import { Text } from './theme';`],
  ['an id', `trackEvent('noteCopied')`],
  ['a route name', `navigation.navigate('RiskFactors')`],
  ['an error for developers', `throw new Error('unit must be mgdl or umol.')`],
])('ignores %s', (name, source) => {
  expect(extractTexts(source)).toEqual([]);
});
