import {colors} from '../../theme';

export const KIND_COLORS = {
  training: colors.brand,
  vet: colors.success,
  farrier: colors.amber,
  class: colors.black,
  ride: colors.outline,
};
