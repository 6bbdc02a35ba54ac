import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Overline, Text} from '../base';
import {spacing} from '../../theme';
import {CareCard} from '../records/CareCard';
import {CareRow} from './CareRow';

const SHOWN_AT_FIRST = 8;
const SHOWN_PER_TAP = 50;

/** The care card, records and due care that go, or could go, with a horse. */
export const HandoverContents = ({contents: {careCard, dueCare, records}}) => {
  const {t} = useTranslation();
  return !careCard && dueCare.length + records.length === 0 ? (
    <Text tone="muted">{t('handover.contents.none')}</Text>
  ) : (
    <>
      {careCard && (
        <Card style={styles.card}>
          <Text role="heading" variant="row">
            {t('records.card.title')}
          </Text>
          <CareCard card={careCard} />
        </Card>
      )}
      <CareList title={t('handover.contents.dueCare')} items={dueCare} />
      <CareList title={t('handover.contents.records')} items={records} />
    </>
  );
};

const CareList = ({title, items}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = Math.min(SHOWN_PER_TAP, items.length - shown);
  return (
    items.length > 0 && (
      <Card style={styles.card}>
        <Overline aside={String(items.length)}>{title}</Overline>
        {items.slice(0, shown).map((care, index) => (
          <CareRow key={index} care={care} />
        ))}
        {count > 0 && (
          <Button
            small
            variant="quiet"
            title={t('handover.contents.more', {count})}
            onPress={() => setShown(shown + count)}
          />
        )}
      </Card>
    )
  );
};

const styles = StyleSheet.create({card: {gap: spacing.md}});
