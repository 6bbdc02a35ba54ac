import {asFileName} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {
  Banner,
  Button,
  Card,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  SwitchRow,
  Text,
} from '../../components/base';
import {useHorse} from '../../hooks/horses/useHorses';
import {useSharedDownload} from '../../hooks/takeaway/useSharedDownload';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';

export const ShareRecordScreen = ({route}) => {
  const {t} = useTranslation();
  const query = useHorse(route.params.horseId);

  return (
    <Screen>
      <ScreenHeader
        back
        title={t('takeaway.record.title')}
        subtitle={query.data?.name}
      />
      <ScrollArea contentContainerStyle={styles.content}>
        <QueryState query={query}>
          {horse => <RecordChoices horse={horse} />}
        </QueryState>
      </ScrollArea>
    </Screen>
  );
};

const RecordChoices = ({horse}) => {
  const {t} = useTranslation();
  const [included, setIncluded] = useState({notes: true, numbers: true});
  const pdf = useSharedDownload({
    path: `/horses/${horse.id}/record.pdf`,
    params: {...included, timeZone: getTimeZone()},
    kind: 'record',
    type: 'application/pdf',
    name: `${asFileName(horse.name)}-record.pdf`,
  });

  // A file on its way would hold what was just switched off.
  const choose = name => value => {
    pdf.stop();
    setIncluded({...included, [name]: value});
  };

  return (
    <>
      <Text tone="long">{t('takeaway.record.about')}</Text>
      <Card flush>
        {Object.entries(included).map(([name, value], index) => (
          <SwitchRow
            key={name}
            divided={index > 0}
            title={t(`takeaway.record.${name}`)}
            subtitle={t(`takeaway.record.${name}Hint`)}
            value={value}
            onChange={choose(name)}
          />
        ))}
      </Card>
      {pdf.error && <Banner tone="danger" message={errorMessage(pdf.error)} />}
      <Button
        title={t('takeaway.record.share')}
        loading={pdf.isPending}
        onPress={pdf.start}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xs},
});
