import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';

/** The outlined box that typed and picked values share. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
});
