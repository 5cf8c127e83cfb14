import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { sizes } from '../../src/components/theme';
import { enterBaby, launchApp, openNomogram, pressButton, selectOption } from '../appDriver';

const getStyle = (node) => StyleSheet.flatten(node.props?.style) ?? {};
const isGrowing = (node) => getStyle(node).flexGrow > 0 || getStyle(node).flex > 0;

/**
 * Lists the children of wrapping rows that Yoga, unlike a browser, measures as wide as the row:
 * rows of growing children with no width of their own.
 */
function findFullWidthChildren(node) {
  const children = node.children ?? [];
  const isFullWidth = (child) => {
    const { flexDirection, flexBasis, width } = getStyle(child);
    return flexDirection === 'row' && !flexBasis && !width && child.children.some(isGrowing);
  };
  const ownMatches = getStyle(node).flexWrap === 'wrap' ? children.filter(isFullWidth) : [];
  return [
    ...ownMatches.map(({ props }) => props.accessibilityLabel),
    ...children.flatMap(findFullWidthChildren),
  ];
}

test.each([
  ['the Calculator in times mode', () => selectOption('Birth & sample times')],
  ['the Calculator with an earlier value', () => pressButton('Repeat value')],
  ['the Nomogram', openNomogram],
  ['Settings', () => pressButton('Settings')],
])('on %s, no control takes a whole line only on a phone', async (name, arrange) => {
  await launchApp();
  await enterBaby({ options: ['On now'], value: '14.6' });

  await arrange();

  expect(findFullWidthChildren(screen.toJSON())).toEqual([]);
});

describe('in landscape with large text', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { width: 667, height: 375, scale: 2, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('the chart leaves part of the screen for scrolling', async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });

    await openNomogram();

    expect(getStyle(screen.getByTestId('chart')).minHeight).toBeLessThan(375 - sizes.header);
  });
});
