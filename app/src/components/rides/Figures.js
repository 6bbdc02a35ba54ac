import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Figure} from '../base/index';

// Least widths: a longer figure takes more, and wraps only if it must.
const COLUMN_WIDTHS = {2: '45%', 3: '24%'};

/** A row of figures, each under the label that its key names in `rides`. */
export const Figures = ({figures, variant, columns = 3}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([name, figure]) => (
        <Figure
          key={name}
          label={t(`rides.${name}`)}
          variant={variant}
          style={{minWidth: COLUMN_WIDTHS[columns]}}
          {...figure}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    columnGap: spacing.sm,
  },
});
