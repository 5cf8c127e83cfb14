import { screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { chartSizes } from '../src/components/theme';
import { CHART_SIZE } from './appDriver';

const { margin, maxFontScale } = chartSizes;

// The Jest presets report a font scale of 2, which the chart caps.
export const PLOT = {
  width: CHART_SIZE.width - (margin.left + margin.right) * maxFontScale,
  height: CHART_SIZE.height - margin.top - margin.bottom * maxFontScale,
};

export const queryInChart = () => within(screen.getByTestId('chart'));

/** Returns the `{ x, y }` vertices of a line on the Nomogram screen. */
export function getLineVertices(id) {
  const { d, jestAnimatedProps } = queryInChart().getByTestId(`chart-path-${id}`).props;
  return [...(jestAnimatedProps?.value.d ?? d).matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(
    ([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    }),
  );
}

export function getMarkerCenter(id, size = chartSizes.marker.current) {
  const { transform } = getAnimatedStyle(queryInChart().getByTestId(`chart-view-${id}`));
  return { x: transform[0].translateX + size / 2, y: transform[1].translateY + size / 2 };
}

/** Matches the position of `level` at `hour`, on a chart of 0–`spanHours` and 0–`topLevel`. */
export function matchPosition(hour, level, { spanHours = 120, topLevel = 30 } = {}) {
  return {
    x: expect.closeTo((hour / spanHours) * PLOT.width, 0),
    y: expect.closeTo((1 - level / topLevel) * PLOT.height, 0),
  };
}
