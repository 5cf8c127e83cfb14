import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  enterBaby,
  getField,
  getThreshold,
  launchApp,
  openNomogram,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../appDriver';
import {
  getLineVertices,
  getMarkerCenter,
  matchPosition,
  PLOT,
  queryInChart,
} from '../chartGeometry';

const getReadOut = () => screen.getByTestId('read-out');

async function fireGesture(testID, events) {
  act(() => fireGestureHandler(getByGestureTestId(testID), events));
  await advanceTime(100);
}

const tapAtHour = (hour) =>
  fireGesture('chart-tap', [{ state: State.END, x: (hour / 120) * PLOT.width }]);

async function showChart(baby) {
  await launchApp();
  await enterBaby(baby);
  await openNomogram();
}

test('with the risk switch on, the card, the curve and the read-out all give 14.0', async () => {
  await launchApp();
  await enterBaby({ value: '12' });
  await toggleSwitch('Neurotoxicity risk factor');
  expect(getThreshold('phototherapy')).toHaveTextContent(/14.0/);

  await openNomogram();
  await tapAtHour(48);

  expect(getLineVertices('phototherapy')).toContainEqual(matchPosition(48, 14));
  expect(within(getReadOut()).getByTestId('threshold-phototherapy')).toHaveTextContent(/14.0/);
});

test('a tap reads every curve at that hour', async () => {
  await showChart({ value: '14.6' });

  await tapAtHour(84);

  expect(getReadOut()).toHaveTextContent(/Thresholds at 84 hours.*19.9.*24.6.*26.6/);
});

test('the read-out moves by button too', async () => {
  await showChart({ age: '47.5', value: '14.6' });

  await pressButton('One hour later');

  expect(getReadOut()).toHaveTextContent(/Thresholds at 48 hours.*16.0/);
});

test('μmol/L plots the converted curves against round ticks', async () => {
  await showChart({ options: ['μmol/L'], value: '250' });

  expect(getLineVertices('phototherapy')).toContainEqual(matchPosition(48, 274, { topLevel: 500 }));
  expect(queryInChart().getByText('300')).toBeOnTheScreen();
});

test('one tap shows all 14 days', async () => {
  await showChart({ value: '14.6' });

  await selectOption('All 14 days');
  await advanceTime(500);

  expect(getMarkerCenter('current')).toEqual(matchPosition(48, 14.6, { spanHours: 336 }));
  expect(queryInChart().getByText('288')).toBeOnTheScreen();
});

test('the zoom button keeps the baby in position and adds finer ticks', async () => {
  await showChart({ value: '14.6' });

  await pressButton('Zoom in');
  await advanceTime(500);

  expect(getMarkerCenter('current')).toEqual(matchPosition(48, 14.6));
  expect(queryInChart().getByText('60')).toBeOnTheScreen();
});

test('a pinch zooms about its focus', async () => {
  await showChart({ value: '14.6' });
  const allTouches = [-20, 20].map((x) => ({ x, y: PLOT.height }));
  getByGestureTestId('chart-pinch').handlers.onTouchesMove({ allTouches });

  await fireGesture('chart-pinch', [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale: 1.5 },
  ]);

  expect(getMarkerCenter('current')).toEqual(
    matchPosition(48, 14.6, { spanHours: 80, topLevel: 20 }),
  );
});

test('a value above the chart is clipped, with an arrow and its number', async () => {
  await showChart({ value: '40' });

  expect(queryInChart().getByTestId('chart-arrow')).toBeOnTheScreen();
  expect(queryInChart().getByText('40.0 at 48 h')).toBeOnTheScreen();
  expect(getMarkerCenter('current', 22)).toEqual(matchPosition(48, 30));
});

test('the previous edition labels four zones and has no escalation line', async () => {
  await showChart({ options: ['Previous · 2004'], value: '11.9' });

  expect(queryInChart().getAllByText(/^(Low|High)(-intermediate)?$/)).toHaveLength(4);
  expect(getLineVertices('p95')).toContainEqual(matchPosition(48, 13.1));
  expect(queryInChart().queryByTestId('chart-path-escalation')).toBeNull();
});

test('a screen reader gets the chart in words', async () => {
  await showChart({ value: '14.6' });

  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    /AAP 2022.*Serum 14.6 mg\/dL at 48 h\. Phototherapy threshold 16.0 mg\/dL, value 1.4 below/,
  );
});

test('Back keeps the inputs', async () => {
  await showChart({ value: '14.6' });

  await pressButton('Back');

  expect(getField('bilirubin')).toHaveDisplayValue('14.6');
});
