export {avatarColors, colors, tones} from './colors';
export {maxFontScale, textStyles} from './textStyles';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  formGutter: 20,
};

export const radii = {
  row: 8,
  photo: 12,
  card: 16,
  sheet: 28,
  hero: 32,
  ride: 40,
  pill: 999,
};

export const sizes = {
  touch: 44,
  control: 52,
  tabBar: 50,
};

export const shadows = {
  soft: {boxShadow: '0 4px 8px rgba(16, 16, 30, 0.05)'},
  raised: {boxShadow: '0 8px 16px rgba(16, 16, 30, 0.16)'},
  glow: {boxShadow: '0 4px 12px rgba(39, 77, 211, 0.35)'},
};

export const opacities = {pressed: 0.7, disabled: 0.5};
