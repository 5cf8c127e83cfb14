import { fillPhrase } from './text';

describe('fillPhrase', () => {
  test('replaces each placeholder, also with zero', () => {
    expect(fillPhrase('{value} at {ageHours} h', { value: '4.0', ageHours: 0 })).toBe('4.0 at 0 h');
  });

  test('inserts a value literally', () => {
    expect(fillPhrase('{first} {second}', { first: '{second} $&', second: 'b' })).toBe(
      '{second} $& b',
    );
  });

  test.each([undefined, null])('throws for a value of %s, and names the placeholder', (level) => {
    expect(() => fillPhrase('Stop at {level}', { level })).toThrow(`values.level is ${level}`);
  });
});
