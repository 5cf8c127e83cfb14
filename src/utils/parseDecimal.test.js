import { parseDecimal } from './parseDecimal';

test.each([
  ['15.9', 15.9],
  ['15,9', 15.9],
  [' 15.9 ', 15.9],
  ['015.9', 15.9],
  ['\u00a015.9\n', 15.9],
  ['15·9', 15.9],
  ['.5', 0.5],
  ['15.', 15],
  ['١٥٫٩', 15.9],
  ['۱۵.۹', 15.9],
  ['१५.९', 15.9],
  ['１５．９', 15.9],
  ['\u200f15.9', 15.9],
])('%j is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value, error: null });
});

test.each(['', '   '])('%j is blank', (text) => {
  expect(parseDecimal(text)).toEqual({ value: null, error: null });
});

test.each([
  ['1.2.5', /one decimal point/],
  ['1,234.5', /one decimal point/],
  ['1e1', /no letters or units/],
  ['12 mg', /no letters or units/],
  ['0x10', /no letters or units/],
  ['NaN', /no letters or units/],
  ['-3', /negative/],
  ['−3', /negative/],
  ['1 5', /space/],
  ['.', /Add a digit/],
  ['36:30', /only the digits/],
  ['37+6', /only the digits/],
  ['>20', /only the digits/],
  ['1²', /only the digits/],
  ['十五', /only the digits/],
])('%j is refused with its cause', (text, message) => {
  expect(parseDecimal(text)).toMatchObject({
    value: null,
    error: { message: expect.stringMatching(message) },
  });
});
