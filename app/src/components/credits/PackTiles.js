import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../base';
import {spacing} from '../../theme';
import {creditsText, creditsUnit, priceText} from '../../logic/credits/wording';

/** Without `onChoose`, a price list. */
export const PackTiles = ({packs, currency, disabled, onChoose}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.tiles}>
      {packs.map(pack => {
        const price = priceText(pack.priceMinor, currency);
        const target = onChoose && {
          disabled,
          label: t('credits.buy.pack', {
            credits: creditsText(pack.credits),
            price,
          }),
          onPress: () => onChoose(pack),
        };
        return (
          <Card key={pack.credits} style={styles.tile} {...target}>
            <Text variant="figure">{pack.credits}</Text>
            <Text variant="caption" tone="muted">
              {creditsUnit(pack.credits)}
            </Text>
            <Text
              variant="button"
              tone={onChoose ? 'brand' : 'main'}
              style={styles.price}>
              {price}
            </Text>
          </Card>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.md,
  },
  price: {marginTop: spacing.sm},
});
