export const colors = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  tile: '#F1F0F0',
  track: '#E9E9EC',
  hairline: '#ECECEC',
  line: '#D6D6D9',
  connector: '#B4B4B9',
  outline: '#888888',

  text: '#1A1A1A',
  longText: '#333333',
  muted: '#666666',

  brand: '#274DD3',
  brandTint: '#EEF1FB',
  brandDisc: '#E1E7FA',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  success: '#047857',
  successTint: '#E6F4EE',
  warning: '#A34A08',
  warningTint: '#FEF3E2',
  // For bars and dots only: too pale for text.
  amber: '#F59E0B',

  black: '#1A1A1A',
  darkPage: '#0A0A0A',
  darkPanel: '#191B20',
  darkTile: '#303237',
  onDark: '#FFFFFF',
  onDarkMuted: '#AAAAAA',
  onDarkBrand: '#8FA6FF',
  onDarkDanger: '#FF8A80',
  onDarkSuccess: '#6EE7B7',
  onDarkWarning: '#FBBF24',

  tabBar: '#171717',
  tabBarLine: 'rgba(255, 255, 255, 0.1)',
  tabIdle: '#A6A6A6',

  scrim: 'rgba(0, 0, 0, 0.5)',
  photoBadge: 'rgba(26, 26, 26, 0.75)',
  transparent: 'transparent',
};

/** Grounds for a white initial. */
export const avatarColors = [
  colors.brand,
  '#0F766E',
  '#B4451F',
  '#6D3FC0',
  '#3F7218',
  '#B02A63',
  '#0B6A9E',
  '#8A5A14',
];

/** What each tone of text or icon looks like on a light and a dark ground. */
export const tones = {
  light: {
    main: colors.text,
    long: colors.longText,
    muted: colors.muted,
    brand: colors.brand,
    danger: colors.danger,
    success: colors.success,
    warning: colors.warning,
    inverse: colors.onDark,
    ink: colors.text,
  },
  dark: {
    main: colors.onDark,
    long: colors.onDark,
    muted: colors.onDarkMuted,
    brand: colors.onDarkBrand,
    danger: colors.onDarkDanger,
    success: colors.onDarkSuccess,
    warning: colors.onDarkWarning,
    inverse: colors.onDark,
    ink: colors.text,
  },
};
