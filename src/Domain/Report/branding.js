// The preview applies the same color rules as the server's reports/pdf/style.py.

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;
const DARKENING_FACTOR = 0.9;

export const BRAND_COLORS = [
  { value: '#14523F', label: 'Forest' },
  { value: '#5B7F2B', label: 'Moss' },
  { value: '#0F6E78', label: 'Teal' },
  { value: '#1D4E89', label: 'Navy' },
  { value: '#2F80C8', label: 'Sky' },
  { value: '#5B3F8C', label: 'Plum' },
  { value: '#8C2332', label: 'Brick' },
  { value: '#C2571A', label: 'Rust' },
  { value: '#E8B931', label: 'Gold' },
  { value: '#37424A', label: 'Slate' },
];

/** Returns text as "#RRGGBB", or null. The "#" is optional. */
export const parseHexColor = text => {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
};

const toChannels = color =>
  color.match(/\w\w/g).map(pair => parseInt(pair, 16));

const calculateLuminance = color => {
  const [red, green, blue] = toChannels(color)
    .map(channel => channel / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns the WCAG 2 contrast ratio of two colors. */
export const calculateContrast = (...colors) => {
  const levels = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

/** Returns the color of text on a fill of brandColor. */
export const chooseColorOnBrand = brandColor =>
  calculateContrast(WHITE, brandColor) >= calculateContrast(BLACK, brandColor)
    ? WHITE
    : BLACK;

/** Returns color, darkened until it is readable as text on white paper. */
export const darkenForPaper = color => {
  if (calculateContrast(color, WHITE) >= MIN_TEXT_CONTRAST) {
    return color;
  }
  const pairs = toChannels(color).map(channel =>
    Math.floor(channel * DARKENING_FACTOR)
      .toString(16)
      .padStart(2, '0'),
  );
  return darkenForPaper(`#${pairs.join('')}`);
};

/** Returns an error message for each invalid key of a branding profile. */
export const validateBranding = ({ name, brandColor }) => ({
  ...(name.trim() === '' && { name: 'Enter the name that reports show' }),
  ...(!parseHexColor(brandColor) && {
    brandColor: 'Enter a six-digit hex code, such as #1D4E89',
  }),
});
