import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { App } from '../App';
import { NativeDateTimePicker } from '../src/components/Form/NativeDateTimePicker';
import { TYPING_SETTLE_MS } from '../src/stores/createCalculatorStore';
import { createFakeServices, createFakeStorage, NOW } from './fakeServices';

export const CHART_SIZE = { width: 346, height: 436 };

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Returns storage in which the disclaimer is accepted. */
export function createStorage({ settings, calculations } = {}) {
  return createFakeStorage({
    settings: JSON.stringify({ disclaimerAccepted: true, analyticsOn: true, ...settings }),
    ...(calculations && { calculations: JSON.stringify(calculations) }),
  });
}

/** Renders the whole app with the phone's own picker and fake services, and returns those. */
export async function launchApp(overrides) {
  const services = createFakeServices({
    storage: createStorage(),
    DateTimePicker: NativeDateTimePicker,
    ...overrides,
  });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

export async function returnAfterMinutes(minutes) {
  const emitAppState = (appState) =>
    act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await emitAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await emitAppState('active');
  await advanceTime();
}

async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const pressLink = (name) => pressControl('link', name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);

const FIELDS = {
  age: 'Age in hours',
  bilirubin: /^Total bilirubin in/,
  start: 'Age in hours when phototherapy started',
  earlierAge: 'Earlier age in hours',
  earlierBilirubin: /^Earlier bilirubin in/,
  label: 'Label',
};

export const getField = (fieldName) => screen.getByLabelText(FIELDS[fieldName]);

/** Types `text`, and waits until typing has settled. */
export async function typeInto(fieldName, text) {
  fireEvent.changeText(getField(fieldName), text);
  await advanceTime(TYPING_SETTLE_MS);
}

export async function enterBaby({ weeks = '38', options = [], start, age = '48', value }) {
  await selectOption(`${weeks} weeks`);
  for (const option of options) await selectOption(option);
  if (start) await typeInto('start', start);
  if (age) await typeInto('age', age);
  await typeInto('bilirubin', value);
}

/** Sets a time through the platform's picker. `localTime` is in the tests' time zone. */
export async function pickTime(label, localTime) {
  const date = new Date(localTime);
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await pressButton(new RegExp(`^${label} time,`));
  if (Platform.OS === 'ios') {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    fireEvent(screen.getByTestId('ios-date-time-picker'), 'change', { nativeEvent });
    await pressButton('Set time');
  }
}

export async function enterTimes(birthTime, sampleTime) {
  await selectOption('Birth & sample times');
  await pickTime('Birth', birthTime);
  await pickTime('Sample', sampleTime);
}

export async function layOutChart(testID) {
  fireEvent(screen.getByTestId(testID, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: CHART_SIZE },
  });
  await advanceTime(100);
}

export async function openNomogram() {
  await pressButton('Open nomogram');
  await layOutChart('chart');
}

export async function openHistoryEntry(index = 0) {
  await pressButton('History');
  fireEvent.press(screen.getAllByTestId('history-entry')[index]);
  await advanceTime();
}

export const getCard = () => screen.getByTestId('result-card');
export const getHeadline = () => within(screen.getByTestId('result-headline')).getByRole('heading');
export const getThreshold = (kind) => screen.getByTestId(`threshold-${kind}`);
export const queryResult = () => screen.queryByTestId('result-headline');

export function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}
