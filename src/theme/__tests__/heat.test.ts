import range from 'lodash/range';
import { getHeatColor, getStatusShades, getTrimColorScale } from '../heat';
import { DARK_PALETTE, LIGHT_PALETTE } from '../palette';
import { blendColors, computeContrastRatio } from '../../../test/support/contrast';

const TRIMS = range(-50, 51);

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s heat shades', (_name, palette) => {
  const getShade = getTrimColorScale(palette);

  test('text has a contrast of 4.5 on every shade', () => {
    const blendOverCard = (color) =>
      blendColors(color, palette.card, parseInt(color.slice(7), 16) / 255);
    const shades = TRIMS.flatMap((trim) => [
      getShade(trim),
      blendOverCard(getHeatColor(palette, trim, 15)),
    ]);
    shades.push(...Object.values(getStatusShades(palette)));
    expect(shades.filter((shade) => computeContrastRatio(palette.text, shade) < 4.5)).toEqual([]);
  });

  test.each([-1, 1])(
    'the shade departs further from the card as a trim of sign %d grows',
    (sign) => {
      const ratios = [0, 1, 3, 8, 20, 50].map((magnitude) =>
        computeContrastRatio(palette.card, getShade(sign * magnitude)),
      );
      expect(getShade(0)).toBe(palette.card);
      ratios.slice(1).forEach((ratio, index) => expect(ratio).toBeGreaterThan(ratios[index]));
    },
  );
});
