import { ACCENTS, paletteFor } from '~/components/theme/palette';
import { FIRST_RUN_SETTINGS } from '~/types/settings';

const TEXT = 4.5;
const CONTROL = 3;
/** How strongly badges and alerts tint their ground. */
const TINT = 0.1;

function toRgb(value) {
  const [hue, saturation, lightness] = value.split(' ').map((part, index) => parseFloat(part) / (index ? 100 : 1));
  const reach = saturation * Math.min(lightness, 1 - lightness);
  return [0, 8, 4].map((offset) => {
    const turn = (offset + hue / 30) % 12;
    return lightness - reach * Math.max(-1, Math.min(turn - 3, 9 - turn, 1));
  });
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('contrast is measured as WCAG defines it', () => {
  expect(contrast(toRgb('0 0% 0%'), toRgb('0 0% 100%'))).toBeCloseTo(21);
  expect(contrast(toRgb('240 100% 50%'), toRgb('0 0% 100%'))).toBeCloseTo(8.59);
});

test('there are eight accents, and the default is the first', () => {
  expect(new Set(ACCENTS.map(({ hex }) => hex)).size).toBe(8);
  expect(ACCENTS[0].hex).toBe(FIRST_RUN_SETTINGS.accent);
});

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each(ACCENTS)('$name keeps AA contrast on plain, muted and tinted grounds', ({ hex }) => {
    const colour = (token) => toRgb(paletteFor(scheme, hex)[token]);
    const tones = ['primary', 'success', 'warning', 'destructive'];
    const tooFaint = [];
    const need = (least, ink, ground, name) => {
      const ratio = contrast(colour(ink), ground);
      if (ratio < least) tooFaint.push(`${ink} on ${name}: ${ratio.toFixed(2)}`);
    };

    for (const ground of ['background', 'card', 'muted']) {
      for (const ink of ['foreground', 'muted-foreground', ...tones]) need(TEXT, ink, colour(ground), ground);
      for (const tone of tones) {
        const tinted = colour(ground).map((part, index) => part * (1 - TINT) + colour(tone)[index] * TINT);
        for (const ink of [tone, 'foreground', 'muted-foreground']) need(TEXT, ink, tinted, `${ground} tinted ${tone}`);
      }
    }
    for (const fill of ['primary', 'destructive']) need(TEXT, `${fill}-foreground`, colour(fill), fill);
    for (const ground of ['background', 'card']) need(CONTROL, 'input', colour(ground), ground);
    expect(tooFaint).toEqual([]);
  });
});
