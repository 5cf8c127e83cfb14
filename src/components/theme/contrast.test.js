import { darkColors, lightColors } from './colors';
import { tones } from './tones';

const CONTAINERS = [
  'primaryContainer',
  'warningContainer',
  'phototherapyContainer',
  'escalationContainer',
  'exchangeContainer',
];
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const CHART_BACKGROUNDS = ['surface', ...CONTAINERS];

const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...NEUTRAL_BACKGROUNDS, ...CONTAINERS],
  onSurfaceVariant: [
    ...NEUTRAL_BACKGROUNDS,
    'primaryContainer',
    'warningContainer',
    'exchangeContainer',
  ],
  primary: [...NEUTRAL_BACKGROUNDS, 'surfaceSelected', ...CONTAINERS],
  phototherapy: CHART_BACKGROUNDS,
  escalation: CHART_BACKGROUNDS,
  exchange: CHART_BACKGROUNDS,
  onAccent: ['primary', 'exchange'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  onPatientMarker: ['patientMarker'],
};

const COLOR_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  ),
  ...Object.values(tones).map(({ text, background }) => [text, background]),
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text and background pair of the %s theme has 4.5:1 contrast', (name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
