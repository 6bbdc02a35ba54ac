import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DarkPanel, Figure, Text} from '../base';
import {formatNumber} from '../../i18n';
import {spacing} from '../../theme';
import {creditsText, creditsUnit, nameOf} from '../../logic/credits/wording';

// With less room than this, the balance goes beneath.
const MIN_NAME_WIDTH = 130;

export const BalanceBanner = ({
  wallet: {trainer, balance, owed},
  clue,
  onPress,
}) => {
  const {t} = useTranslation();
  const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  const target = onPress && {
    onPress,
    label: [
      nameOf(trainer),
      clue,
      owed > 0
        ? t('credits.pupils.owed', {credits: creditsText(owed)})
        : creditsText(balance),
    ]
      .filter(Boolean)
      .join(', '),
  };
  return (
    <DarkPanel style={styles.panel} {...target}>
      <View style={[styles.name, {flexBasis}]}>
        <Text variant="overline" tone="muted">
          {t(
            owed > 0 ? 'credits.wallets.owedBy' : 'credits.wallets.creditsWith',
          )}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {nameOf(trainer)}
        </Text>
        {Boolean(clue) && (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {clue}
          </Text>
        )}
      </View>
      <Figure value={formatNumber(balance)} unit={creditsUnit(balance)} />
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  name: {flexGrow: 1, flexShrink: 1, gap: 2},
});
