import {isInbreedingKnown} from '@equestrian/rules';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../i18n';
import {spacing} from '../../theme';
import {DarkPanel} from '../base/DarkPanel';
import {Figure} from '../base/Figure';
import {Icon} from '../base/Icon';
import {Sheet} from '../base/Sheet';
import {Text} from '../base/Text';
import {Sentence} from './Sentence';
import {crossings} from './treeSlots';

const SMALLEST_PERCENT = 0.01;

function percentOf({inbreeding}) {
  const percent = inbreeding * 100;
  const format = value => formatNumber(value, {maximumFractionDigits: 2});
  return percent > 0 && percent < SMALLEST_PERCENT
    ? `<${format(SMALLEST_PERCENT)}`
    : format(percent);
}

function findingOf(tree) {
  const shared = crossings(tree).filter(({onBothSides}) => onBothSides);
  if (shared.length > 0) {
    return {
      key: shared.length > 1 ? 'several' : 'one',
      name: shared[0].name,
      count: shared.length - 1,
    };
  }
  if (!isInbreedingKnown(tree)) {
    return {key: 'unknown'};
  }
  return {key: tree.inbreeding > 0 ? 'distant' : 'none'};
}

/** The coefficient beside how much of the pedigree it rests on; a tap explains both. */
export const InbreedingPanel = ({tree}) => {
  const {t} = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const {known, possible, generations} = tree.completeness;
  const {key, name, count} = findingOf(tree);
  const hasFigure = key !== 'unknown';

  return (
    <>
      <DarkPanel onPress={() => setExplaining(true)} style={styles.panel}>
        <View style={styles.figures}>
          <Figure
            label={t('pedigree.inbreeding.label')}
            value={hasFigure ? percentOf(tree) : '–'}
            unit={hasFigure && '%'}
            style={styles.figure}
          />
          <Figure
            label={t('pedigree.inbreeding.known')}
            value={known}
            unit={t('pedigree.inbreeding.of', {possible})}
            style={styles.figure}
          />
        </View>
        <View style={styles.finding}>
          <Text variant="caption" tone="muted" style={styles.words}>
            <Sentence
              i18nKey={`pedigree.inbreeding.${key}`}
              values={{count}}
              parts={{
                name: (
                  <Text variant="captionStrong" tone="brand">
                    {name}
                  </Text>
                ),
              }}
            />
            {hasFigure && known < possible && t('pedigree.inbreeding.gaps')}
          </Text>
          <Icon icon={Info} size={16} tone="muted" />
        </View>
      </DarkPanel>
      <Sheet
        visible={explaining}
        onClose={() => setExplaining(false)}
        title={t('pedigree.inbreeding.label')}>
        <Text tone="long">{t('pedigree.inbreeding.meaning')}</Text>
        <Text tone="long">
          {t('pedigree.inbreeding.basis', {count: generations})}
        </Text>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 2, paddingVertical: spacing.md},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  figure: {flexGrow: 1},
  finding: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
  words: {flex: 1},
});
