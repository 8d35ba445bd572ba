export const colors = {
  brand: '#0077C8',
  brandDark: '#06038D',
  brandTrack: '#3392D3',
  brandPale: '#B3D6EF',
  onBrand: '#FFFFFF',

  text: '#333333',
  textMuted: '#575757',
  mark: '#858585',

  background: '#FFFFFF',
  surface: '#F2F4F4',
  divider: '#E9EAF2',
  gridLine: '#D6D6D6',
  scrim: 'rgba(0, 0, 0, 0.6)',

  good: '#00933B',
  grace: '#C95508',
  bad: '#CF2A2A',
};

export const fontSizes = {
  axis: 12,
  caption: 14,
  body: 16,
  subtitle: 18,
  title: 20,
  headline: 24,
  displaySmall: 40,
  display: 72,
};

// Text inside a drawing, or already very large, scales no further than this.
export const MAX_GRAPHIC_FONT_SCALE = 1.2;

export const spacing = {xs: 5, sm: 10, md: 20, lg: 30};

export const radii = {button: 8, card: 10, pill: 999};

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
