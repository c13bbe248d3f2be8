import { PALETTES, THEME_NAMES } from '../src/theme/palettes';

const parseChannels = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);

/** WCAG 2 relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const [darker, lighter] = [first, second].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const listColorPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...listColorPairs(['text', 'secondaryText', 'primary', 'success', 'warning', 'danger'], ['background', 'surface']),
  ...listColorPairs(['onPrimary'], ['primary', 'danger']),
  ...listColorPairs(['secondaryText'], ['water', 'land']),
  ...listColorPairs(['track', 'success', 'danger'], ['water']),
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onAlarmRed', 'alarmRed'],
  ['onAlarmAmber', 'alarmAmber'],
];
const GRAPHIC_PAIRS = [
  ...listColorPairs(['outline'], ['background', 'surface']),
  ...listColorPairs(['primary'], ['water']),
];

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const listLowContrastPairs = (pairs, minContrast) =>
    pairs.filter(
      ([foreground, background]) =>
        computeContrast(PALETTES[themeName][foreground], PALETTES[themeName][background]) < minContrast,
    );

  test('has text contrast of at least 4.5', () => {
    expect(listLowContrastPairs(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('has contrast of at least 3 for outlines and chart lines', () => {
    expect(listLowContrastPairs(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});

test('the night theme has only reds and black', () => {
  const otherHues = Object.values(PALETTES.night).filter((color) => {
    const [red, green, blue] = parseChannels(color);
    return green !== blue || green > red;
  });
  expect(otherHues).toEqual([]);
});
