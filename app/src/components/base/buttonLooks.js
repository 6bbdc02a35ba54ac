import {colors, shadows} from '../../theme';
import {useSurface} from './surface';

const fill = backgroundColor => ({backgroundColor});

const LOOKS = {
  blue: {tone: 'inverse', style: {...fill(colors.brand), ...shadows.glow}},
  flat: {tone: 'inverse', style: fill(colors.brand)},
  white: {
    tone: 'ink',
    style: {...fill(colors.card), borderWidth: 1, borderColor: colors.hairline},
  },
  quiet: {tone: 'main', style: fill(colors.tile)},
  black: {tone: 'inverse', style: fill(colors.black)},
  danger: {tone: 'danger', style: fill(colors.dangerTint)},
  plain: {tone: 'brand'},
};

// The fills that would vanish on a ground.
const FILLS_BY_SURFACE = {
  grey: {quiet: fill(colors.track)},
  white: {white: {...LOOKS.white.style, borderColor: colors.line}},
  dark: {
    quiet: fill(colors.darkTile),
    black: fill(colors.darkTile),
    danger: fill(colors.darkTile),
  },
};

export function useButtonLook(variant) {
  const {tone, style} = LOOKS[variant];
  return {tone, style: FILLS_BY_SURFACE[useSurface()][variant] ?? style};
}
