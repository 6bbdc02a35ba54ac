import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Banner, Button, Figure, Text} from '../base';
import {HorseIcon} from '../../assets/icons';
import {formatNumber, translateMessage} from '../../i18n';
import {spacing} from '../../theme';
import {ChatCard} from './ChatCard';

export const StallionCard = ({stallion, rank}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, name, breed, birthYear, country, sharedAncestors} = stallion;
  const {foalInbreeding, inbreedingKnown: known = foalInbreeding > 0} =
    stallion;

  return (
    <ChatCard
      icon={HorseIcon}
      overline={t('advisers.stallions.overline', {rank})}
      title={name}>
      <View style={styles.row}>
        <Text variant="chip" tone="muted">
          {[breed, birthYear, country].filter(Boolean).join(' · ')}
        </Text>
        {stallion.generated && (
          <Badge tone="warning" title={t('pedigree.generated.entry')} />
        )}
      </View>
      {stallion.flagged && (
        <Banner
          icon={TriangleAlert}
          title={t('advisers.stallions.flagged')}
          message={sharedAncestors.map(shared => shared.name).join(', ')}
        />
      )}
      <View>
        {stallion.reasons.map(reason => (
          <Text key={reason} variant="small" tone="long">
            • {translateMessage(reason)}
          </Text>
        ))}
      </View>
      <View style={styles.row}>
        <Figure
          variant="section"
          label={t('advisers.stallions.inbreeding')}
          value={
            known
              ? formatNumber(foalInbreeding * 100, {maximumFractionDigits: 2})
              : t('advisers.stallions.unknown')
          }
          unit={known && '%'}
        />
        <Button
          small
          variant="plain"
          icon={ArrowRight}
          title={t('advisers.stallions.open')}
          label={t('advisers.stallions.openLabel', {name})}
          onPress={() => navigation.push('Pedigree', {pedigreeId: id})}
        />
      </View>
    </ChatCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
