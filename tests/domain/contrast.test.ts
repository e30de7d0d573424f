import { COVER_PATTERN, COVERS } from '@/constants/covers';
import {
  avatarColors,
  darkTheme,
  fixedColors,
  lightTheme,
} from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function parseChannels(hexColor) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

function getLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground, backgrounds) {
  const ratios = backgrounds.map((background) => {
    const ratio =
      (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

function blendColors(background, { color, opacity }) {
  const overlay = parseChannels(color);
  const channels = parseChannels(background).map((channel, index) =>
    Math.round(channel + (overlay[index] - channel) * opacity),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

test('the contrast formula gives the known ratio for #767676 on white', () => {
  expect(getLowestContrast('#767676', ['#ffffff'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_mode, { colors, tones, gradient }) => {
  const surfaces = [
    ...gradient,
    colors.surface,
    colors.surfaceMuted,
    colors.surfaceRaised,
  ];
  const tints = Object.values(tones).map((tone) => tone.background);

  test.each(['text', 'textSecondary'])(
    '%s meets AA on every surface and tint',
    (token) => {
      expect(
        getLowestContrast(colors[token], [...surfaces, ...tints]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(tones))(
    '%s text meets AA on every surface and its own tint',
    (_name, tone) => {
      expect(
        getLowestContrast(tone.foreground, [...surfaces, tone.background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('ghost button labels meet AA on every tint', () => {
    expect(
      getLowestContrast(tones.primary.foreground, tints),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
  ])('%s meets AA on %s', (foreground, background) => {
    expect(
      getLowestContrast(colors[foreground], [colors[background]]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['controlBorder', 'primary'])(
    '%s outlines meet AA on every surface',
    (token) => {
      expect(getLowestContrast(colors[token], surfaces)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );

  test.each(Object.entries(tones))(
    '%s bars meet AA on a card',
    (_name, tone) => {
      expect(
        getLowestContrast(tone.solid, [colors.surface]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

test('white initials meet AA on every avatar color', () => {
  expect(
    getLowestContrast(fixedColors.white, avatarColors),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(COVERS))(
  'white text meets AA over the pattern of the %s cover',
  (_templateKey, { gradient }) => {
    const backgrounds = gradient.map((color) =>
      blendColors(color, COVER_PATTERN),
    );
    expect(
      getLowestContrast(fixedColors.white, backgrounds),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
