export const spacing = { none: 0, xxs: 2, xs: 4, s: 6, m: 8, l: 12, xl: 14, xxl: 20, xxxl: 32 };

export const sizes = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  largeButton: 52,
  header: 54,
  column: 500,
  narrowScreen: 360,
  sidePanel: 340,
  numberField: 88,
  // Yoga measures a row of growing children as wide as its parent, which would put each of these
  // controls on its own line. They therefore state their width at the default text size.
  control: {
    edition: 218,
    ageMode: 196,
    unit: 112,
    method: 98,
    phototherapy: 180,
    chartRange: 196,
    setting: 204,
    time: 128,
    timeWithNow: 174,
  },
  compactControl: { edition: 156, ageMode: 124, setting: 170 },
  thresholdColumn: 86,
  minTextColumn: 150,
  keypadBar: 64,
  resultSummary: 290,
  swipeAction: 88,
  badge: 56,
  switchTrack: { width: 48, height: 30 },
  switchThumb: 24,
  icon: { small: 18, medium: 22, large: 28 },
  logo: { small: 28, medium: 40, large: 72 },
};

export const chartSizes = {
  thumbnailHeight: 214,
  minHeight: 240,
  // A narrow screen scrolls anyway, and the extra height separates the labels.
  narrowScreenMinHeight: 330,
  margin: { top: 12, right: 14, bottom: 24, left: 32 },
  minTickSpacing: { x: 33, y: 34 },
  // The gap clears a marker that sits on an axis.
  tickLabel: { width: 28, gap: 8 },
  label: {
    height: 16,
    glyphFraction: 0.75,
    maxWidth: 122,
    characterWidth: 6.7,
    padding: 4,
    gap: 2,
  },
  pill: { height: 22, characterWidth: 6.6, padding: 7, gap: 13 },
  marker: { current: 16, earlier: 11, clipped: 22, cursor: 11 },
  stroke: { curve: 2.25, thin: 1, trend: 1.5 },
  dash: { dashed: [6, 4], dotted: [1.5, 4.5] },
  snapDistance: 10,
  maxFontScale: 1.3,
};
