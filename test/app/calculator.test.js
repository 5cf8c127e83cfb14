import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  createStorage,
  enterBaby,
  getCard,
  getField,
  getHeadline,
  getThreshold,
  launchApp,
  layOutChart,
  pressButton,
  queryResult,
  selectOption,
  toggleSwitch,
  typeInto,
} from '../appDriver';

const getKeypadBar = () => screen.getByTestId('keypad-bar');

describe('the result card', () => {
  beforeEach(() => launchApp());

  test('no gestation is preselected', () => {
    expect(screen.queryByRole('radio', { name: /weeks$/, checked: true })).toBeNull();
    expect(getCard()).toHaveTextContent(/Start with the gestation.*only 35 weeks or more/s);
  });

  test('38 weeks, 48 h and 14.6 mg/dL is close to phototherapy', async () => {
    await enterBaby({ value: '14.6' });

    expect(getCard()).toHaveTextContent(
      /Close to phototherapy.*Serum 14.6 mg\/dL · 48 h · 38 wk · no risk factor.*Serum bilirubin in 4–24 hours.*16.0.*22.0.*24.0.*Decision support only; apply clinical judgment\./,
    );
  });

  test('without a bilirubin, the thresholds show with no recommendation', async () => {
    await enterBaby({ value: '' });

    expect(getHeadline()).toHaveTextContent('Thresholds at 48 hours');
    expect(getThreshold('phototherapy')).toHaveTextContent('Phototherapy16.0 mg/dL–');
  });

  test('the distance says below, then above', async () => {
    await enterBaby({ value: '14.6' });
    expect(getThreshold('phototherapy')).toHaveTextContent(/1.4 below/);

    await typeInto('bilirubin', '17.4');

    expect(getThreshold('phototherapy')).toHaveTextContent(/1.4 above/);
  });

  test('the signs of encephalopathy are one tap away', async () => {
    await enterBaby({ value: '5' });

    await pressButton('Signs that need exchange at any level');

    expect(getCard()).toHaveTextContent(/Recurrent apnea.*never subtract the direct fraction/);
  });

  test('one tap replaces a skin reading with an empty serum field', async () => {
    await enterBaby({ options: ['Skin'], value: '13' });

    await pressButton('Replace with the serum value');

    expect(screen.getByRole('radio', { name: 'Serum' })).toBeChecked();
    expect(getField('bilirubin')).toHaveDisplayValue('');
  });

  test('a decimal comma works in both fields', async () => {
    await enterBaby({ age: '47,5', value: ' 015,9 ' });

    expect(getCard()).toHaveTextContent(/Serum 15.9 mg\/dL · 47.5 h/);
  });

  test('invalid text shows its cause, blanks the result and keeps the other inputs', async () => {
    await enterBaby({ value: '1.2.5' });

    expect(screen.getByText('Use only one decimal point.')).toBeOnTheScreen();
    expect(queryResult()).toBeNull();
    expect(getField('age')).toHaveDisplayValue('48');
    expect(getField('bilirubin')).toHaveDisplayValue('1.2.5');
  });

  test.each(['', '4x'])('an age of "%s" removes the result everywhere', async (ageText) => {
    await enterBaby({ value: '14.6' });
    await layOutChart('chart-thumbnail');
    fireEvent(getField('age'), 'focus');

    fireEvent.changeText(getField('age'), ageText);

    expect(
      screen.queryByText(/Close to phototherapy|14.6 at/, { includeHiddenElements: true }),
    ).toBeNull();
    expect(screen.getByRole('button', { name: 'Save to History' })).toBeDisabled();
  });

  test('an age over range says what to do instead', async () => {
    await enterBaby({ age: '337', value: '14.6' });

    expect(screen.getByText(/still needs urgent review.*direct bilirubin/)).toBeOnTheScreen();
  });

  test('a phototherapy start after the sample is refused', async () => {
    await enterBaby({ options: ['On now'], start: '60', value: '12' });

    expect(screen.getByText('The start at 60 h is after this sample at 48 h.')).toBeOnTheScreen();
    expect(queryResult()).toBeNull();
  });
});

describe('while typing', () => {
  beforeEach(() => launchApp());

  test('a low partial value shows neither a green result nor the older result', async () => {
    await enterBaby({ value: '14.6' });

    fireEvent.changeText(getField('bilirubin'), '2');
    await advanceTime(399);

    expect(getHeadline()).toHaveTextContent('Checking…');
    expect(getCard()).not.toHaveTextContent(/below|Visit|4–24 hours/);
  });

  test('an emergency shows without waiting', async () => {
    await enterBaby({ value: '2' });

    fireEvent.changeText(getField('bilirubin'), '24.5');

    expect(getHeadline()).toHaveTextContent('Urgent exchange transfusion');
  });

  test('the unit question waits until typing settles', async () => {
    await enterBaby({ options: ['μmol/L'], value: '' });

    fireEvent.changeText(getField('bilirubin'), '24');
    expect(screen.queryByText('Was this mg/dL?')).toBeNull();
    await advanceTime(400);

    expect(getHeadline()).toHaveTextContent('Was this mg/dL?');
  });

  test('a partial age shows no false emergency', async () => {
    await enterBaby({ value: '17' });

    fireEvent.changeText(getField('age'), '1');

    expect(getHeadline()).toHaveTextContent('Checking…');
  });

  test('the 0 of 0.5 shows no error', async () => {
    await enterBaby({ value: '' });

    fireEvent.changeText(getField('bilirubin'), '0');

    expect(screen.queryByText(/Bilirubin must be/)).toBeNull();
  });

  test('the keypad bar offers Next in the age field', () => {
    fireEvent(getField('age'), 'focus');

    expect(getKeypadBar()).toHaveTextContent(/Next$/);
  });

  test('the keypad bar shows the recommendation with Done in the bilirubin field', async () => {
    await enterBaby({ value: '14.6' });

    fireEvent(getField('bilirubin'), 'focus');

    expect(getKeypadBar()).toHaveTextContent(
      /Close to phototherapy14.6 is 1.4 below 16.0 mg\/dLDone/,
    );
  });

  test('the recommendation is announced once, after typing settles', async () => {
    await enterBaby({ value: '' });
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (const text of ['1', '16', '16.', '16.8'])
      fireEvent.changeText(getField('bilirubin'), text);
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Start phototherapy. Serum bilirubin within 12 hours of starting'],
    ]);
  });
});

describe('units', () => {
  beforeEach(() => launchApp());

  test('273 μmol/L is unchanged after two switches', async () => {
    await enterBaby({ options: ['μmol/L'], value: '273' });

    await selectOption('mg/dL');
    await selectOption('μmol/L');

    expect(getField('bilirubin')).toHaveDisplayValue('273');
  });

  test('the recommendation agrees with the displayed numbers after a switch', async () => {
    await enterBaby({ options: ['μmol/L'], value: '273' });
    expect(getCard()).toHaveTextContent(/Close to phototherapy.*274 μmol\/L1 below/);

    await selectOption('mg/dL');

    expect(getField('bilirubin')).toHaveDisplayValue('16.0');
    expect(getCard()).toHaveTextContent(/Start phototherapy.*16.0 mg\/dLat threshold/);
  });

  test('210 μmol/L at 24 h is at the displayed threshold of 210', async () => {
    await enterBaby({ options: ['μmol/L'], age: '24', value: '210' });

    expect(getHeadline()).toHaveTextContent('Start phototherapy');
  });

  test('a refused 205 is not converted by the unit toggle', async () => {
    await enterBaby({ value: '205' });

    await selectOption('μmol/L');

    expect(getCard()).toHaveTextContent(/Serum 205 μmol\/L/);
  });

  test('a value over 40 mg/dL warns of an emergency and offers μmol/L', async () => {
    await enterBaby({ value: '205' });
    expect(screen.getByText('A true value this high is an emergency.')).toBeOnTheScreen();

    await pressButton('It was μmol/L');

    expect(getCard()).toHaveTextContent(/Serum 205 μmol\/L/);
  });

  test('18 μmol/L gives no advice, and one tap makes it 18.0 mg/dL', async () => {
    await enterBaby({ options: ['μmol/L'], value: '18' });
    expect(getCard()).not.toHaveTextContent(/No phototherapy|Visit/);

    await pressButton('Yes, 18.0 mg/dL');

    expect(getCard()).toHaveTextContent(/Start phototherapy.*Serum 18.0 mg\/dL/);
  });

  test('confirming 18 μmol/L shows its result', async () => {
    await enterBaby({ options: ['μmol/L'], value: '18' });

    await pressButton('No, 18 μmol/L');

    expect(getHeadline()).toHaveTextContent('No phototherapy now');
  });

  test('the unit question survives the unit toggle', async () => {
    await enterBaby({ options: ['μmol/L'], value: '18' });

    await selectOption('mg/dL');

    expect(getField('bilirubin')).toHaveDisplayValue('1.1');
    expect(getHeadline()).toHaveTextContent('Was this mg/dL?');
  });

  test('a low value typed in mg/dL raises no unit question when shown in μmol/L', async () => {
    await enterBaby({ value: '2' });

    await selectOption('μmol/L');

    expect(getHeadline()).toHaveTextContent('No phototherapy now');
  });
});

describe('New baby', () => {
  test('resets every patient input, and takes unit and edition from Settings', async () => {
    await launchApp({ storage: createStorage({ settings: { defaultUnit: 'umol' } }) });
    await enterBaby({
      options: ['Previous · 2004', 'mg/dL', 'Skin', 'On now'],
      start: '40',
      value: '14',
    });
    await toggleSwitch('Neurotoxicity risk factor');

    await pressButton('New baby');

    const checkedNames = screen
      .getAllByRole('radio', { checked: true })
      .map(({ props }) => props.accessibilityLabel);
    expect(checkedNames).toEqual(['Current · 2022', 'Hours', 'μmol/L', 'Serum', 'Never']);
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(getField('age')).toHaveDisplayValue('');
    expect(getField('bilirubin')).toHaveDisplayValue('');
  });

  test('can be undone', async () => {
    await launchApp();
    await enterBaby({ value: '14.6' });
    await pressButton('New baby');

    await pressButton('Undo');

    expect(getHeadline()).toHaveTextContent('Close to phototherapy');
  });
});
