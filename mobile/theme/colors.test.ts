import { PALETTES, TILE_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['secondary', 'accent', 'success', 'warning', 'danger'];

/** Returns [red, green, blue, alpha?] for "#RRGGBB" or "rgba(...)". */
function parseColor(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
}

function blendColors([red, green, blue, alpha = 1], background) {
  return [red, green, blue].map((channel, index) => channel * alpha + background[index] * (1 - alpha));
}

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeLowestContrast(textColor, backgrounds) {
  const ratios = backgrounds.map((background) => {
    const luminances = [computeLuminance(parseColor(textColor)), computeLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  const highlight = [...parseColor(palette.highlight.color), palette.highlight.opacity];
  const pageColors = palette.gradient.map(parseColor).flatMap((stop) => [stop, blendColors(highlight, stop)]);
  const baseColors = [...pageColors, parseColor(palette.sheetFill), parseColor(palette.fieldFill)];
  const surfaceColors = [
    ...baseColors,
    ...baseColors.map((color) => blendColors(parseColor(palette.cardFill), color)),
    ...[...pageColors, parseColor(palette.accentFill)].map((color) => blendColors(parseColor(palette.barFill), color)),
  ];

  it.each(['primary', ...TONES])('%s text reaches 4.5:1 on every surface', (colorName) => {
    expect(computeLowestContrast(palette.text[colorName], surfaceColors)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(TONES)('%s text reaches 4.5:1 on its tint', (tone) => {
    expect(computeLowestContrast(palette.text[tone], [parseColor(palette.tint[tone])])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it('onFill text reaches 4.5:1 on every fill', () => {
    const fills = [palette.accentFill, palette.dangerFill, ...Object.values(TILE_COLORS)].map(parseColor);
    expect(computeLowestContrast(palette.text.onFill, fills)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
