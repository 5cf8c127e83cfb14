import { screen } from '@testing-library/react-native';
import {
  enterBaby,
  getThreshold,
  launchApp,
  pressButton,
  pressLink,
  selectOption,
  toggleSwitch,
} from '../appDriver';

const openRiskFactors = () => pressButton('What counts as a risk factor');

describe('Risk factors', () => {
  beforeEach(() => launchApp());

  test('"Use this" turns the switch on, returns and confirms', async () => {
    await enterBaby({ value: '12' });
    await openRiskFactors();

    await pressButton('Use this: Sepsis');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(getThreshold('phototherapy')).toHaveTextContent(/14.0/);
    expect(screen.getByText('Risk factor switch is on: Sepsis')).toBeOnTheScreen();
  });

  test.each(['Current · 2022', 'Previous · 2004'])(
    '%s: gestation has no "Use this"',
    async (edition) => {
      await selectOption(edition);

      await openRiskFactors();

      expect(screen.getByText('Gestation under 38 weeks')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Use this: Gestation/ })).toBeNull();
    },
  );

  test('the screen shows when the switch is already on', async () => {
    await toggleSwitch('Neurotoxicity risk factor');

    await openRiskFactors();

    expect(screen.getByText('The risk factor switch is on')).toBeOnTheScreen();
  });

  test('the screen gives the effect on this baby', async () => {
    await enterBaby({ value: '' });

    await openRiskFactors();

    expect(screen.getByText(/would start at 14.0 instead of 16.0 mg\/dL/)).toBeOnTheScreen();
  });

  test('the 2004 hyperbilirubinemia factors are grouped, with no action', async () => {
    await selectOption('Previous · 2004');
    await openRiskFactors();

    await selectOption('Hyperbilirubinemia');

    expect(screen.getAllByRole('heading', { name: /(Major|Minor) risk factors/ })).toHaveLength(2);
    expect(screen.queryByText('Use this')).toBeNull();
  });
});

describe('Guideline sections', () => {
  async function openStoppingSection(overrides) {
    const services = await launchApp(overrides);
    await enterBaby({ value: '14.6' });
    await pressButton('All guideline sections');
    await pressLink(/Stopping phototherapy/);
    return services;
  }

  test('a row opens its section by text fragment', async () => {
    const { openUrl } = await openStoppingSection();

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/e2022058859.*#:~:text=KAS%2015$/));
  });

  test('a link that fails to open asks for a connection', async () => {
    await openStoppingSection({ openUrl: () => Promise.reject(new Error('No browser.')) });

    expect(screen.getByText('Links need a connection')).toBeOnTheScreen();
  });

  test('offline, the section title can be copied', async () => {
    const { copyText } = await openStoppingSection({ isConnected: async () => false });

    await pressButton('Copy section title');

    expect(copyText).toHaveBeenCalledWith('Stopping phototherapy');
  });
});
