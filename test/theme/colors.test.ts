import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { calculateContrastRatio } from '../support/contrast';

const SURFACES = ['background', 'surface', 'mutedSurface'];
const TEXT_COLORS = [
  'text',
  'mutedText',
  'accentText',
  'success',
  'warning',
  'danger'
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(textColor =>
    SURFACES.map(surface => [textColor, surface])
  ),
  ['text', 'raisedSurface'],
  ['text', 'accentTint'],
  ['mutedText', 'accentTint'],
  ['onAccent', 'accent'],
  ['accentText', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint']
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS]
])('the %s theme', (_title, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        calculateContrastRatio(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});
