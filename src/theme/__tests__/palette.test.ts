import { DARK_PALETTE, getTintStyle, LIGHT_PALETTE } from '../palette';
import { blendColors, computeContrastRatio } from '../../../test/support/contrast';

const TONES = ['text', 'secondary', 'accent', 'lessFuel', 'live', 'success', 'warning', 'danger'];

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TONES)('%s has a contrast of 4.5 on every surface and its own tint', (tone) => {
    const tints = [palette.background, palette.card].map((surface) =>
      blendColors(getTintStyle(palette, tone).backgroundColor, surface, palette.tintOpacity),
    );
    for (const surface of [palette.background, palette.card, palette.raised, ...tints]) {
      expect(computeContrastRatio(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('onFill has a contrast of 4.5 on accentFill', () => {
    expect(computeContrastRatio(palette.onFill, palette.accentFill)).toBeGreaterThanOrEqual(4.5);
  });
});
