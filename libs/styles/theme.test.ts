import { LITURGICAL_COLORS } from '../common/liturgy';
import { LITURGICAL_GRADIENTS } from './colors';
import { createTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Composites `#RRGGBB` or `#RRGGBBAA` layers, bottom first, into channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (backdrop, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundLayers) {
  const luminances = [
    getLuminance([textColor]),
    getLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(LITURGICAL_COLORS)('on a %s day', liturgicalColor => {
  it.each(['start', 'end'])(
    'text is readable at the %s of the gradient',
    stop => {
      const gradient = LITURGICAL_GRADIENTS[liturgicalColor];

      expect(
        getContrast(gradient.foreground, [gradient[stop]]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  describe.each(['light', 'dark'])('in the %s scheme', colorScheme => {
    const { colors } = createTheme({ colorScheme, liturgicalColor });

    it.each([
      ['accent', ['background', 'accentTint']],
      ['accent', ['card', 'accentTint']],
      ['onAccent', ['accent']],
      ['onAccent', ['danger']],
      ['danger', ['background']],
      ['mutedText', ['background', 'accentTint']],
      ['mutedText', ['inputBackground']],
      ['text', ['raisedControl']],
    ])('%s is readable on %j', (textName, layerNames) => {
      const layers = layerNames.map(name => colors[name]);

      expect(getContrast(colors[textName], layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});
