// The design tokens. tailwind.config.js builds its theme from them; icons and SVG read them here.

export const colors = {
  transparent: 'transparent',
  white: '#ffffff',
  black: '#000000',
  gray: {
    50: '#f9fafb',
    100: '#f3f4f6',
    200: '#e5e7eb',
    300: '#d1d5db',
    400: '#9ca3af',
    500: '#6b7280',
    600: '#4b5563',
    700: '#374151',
    800: '#1f2937',
  },
  purple: {
    50: '#faf5ff',
    100: '#f3e8ff',
    200: '#e9d5ff',
    300: '#d8b4fe',
    400: '#c084fc',
    500: '#a855f7',
    600: '#9333ea',
    700: '#7e22ce',
    800: '#6b21a8',
  },
  green: { 100: '#dcfce7', 300: '#86efac', 500: '#22c55e', 700: '#15803d', 800: '#166534' },
  amber: {
    100: '#fef3c7',
    200: '#fde68a',
    300: '#fcd34d',
    500: '#f59e0b',
    700: '#b45309',
    800: '#92400e',
  },
  rose: {
    50: '#fff1f2',
    100: '#ffe4e6',
    300: '#fda4af',
    400: '#fb7185',
    500: '#f43f5e',
    700: '#be123c',
    800: '#9f1239',
  },
  blue: { 100: '#dbeafe', 300: '#93c5fd', 500: '#3b82f6', 700: '#1d4ed8', 800: '#1e40af' },
  teal: { 100: '#ccfbf1', 300: '#5eead4', 500: '#14b8a6', 700: '#0f766e', 800: '#115e59' },
};

/** Background and foreground pairs with a contrast of at least 4.5:1. */
export const tones = {
  purple: { background: colors.purple[100], foreground: colors.purple[700] },
  green: { background: colors.green[100], foreground: colors.green[800] },
  amber: { background: colors.amber[100], foreground: colors.amber[800] },
  rose: { background: colors.rose[100], foreground: colors.rose[700] },
  blue: { background: colors.blue[100], foreground: colors.blue[700] },
  teal: { background: colors.teal[100], foreground: colors.teal[700] },
  gray: { background: colors.gray[100], foreground: colors.gray[600] },
};

/** The values of the `color` prop of Text and Icon. */
export const foregroundColors = {
  default: colors.gray[800],
  white: colors.white,
  ...Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, tone.foreground])),
};

export const fontFamilies = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };

export const fontSizes = {
  display: 44,
  title: 30,
  question: 24,
  heading: 20,
  body: 18,
  secondary: 16,
  caption: 14,
};
export const LINE_HEIGHT_RATIO = 1.45;

export const shadows = {
  card: '0 2px 12px rgba(88, 28, 135, 0.07)',
  floating: '0 4px 16px rgba(31, 41, 55, 0.18)',
};
