import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SectionTitle,
  Segments,
  Text,
  useConfirm,
  useToast,
} from '../../components/base';
import {CareRow} from '../../components/handover/CareRow';
import {FormerHorseHeading} from '../../components/handover/FormerHorseHeading';
import {useSession} from '../../contexts/SessionContext';
import {
  useDeleteKeptRecord,
  useKeptRecords,
  useOwnFormerHorses,
} from '../../hooks/handover/useFormerHorses';
import {formatDate} from '../../i18n';
import {spacing} from '../../theme';

/** A horse that you handed over, and the records and plans that you kept of it. */
export const FormerHorseScreen = ({route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  const {user} = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const former = useOwnFormerHorses();
  const horse = former.horses.find(({id}) => id === horseId);
  const [list, setList] = useState('done');
  const records = useKeptRecords(horseId, list === 'planned');
  const deletion = useDeleteKeptRecord(error => toast.error(error));

  const remove = async ({id}) => {
    const confirmed = await confirm({
      title: t('handover.former.deleteTitle'),
      message: t('handover.former.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      deletion.mutate(id);
    }
  };

  const renderRecord = ({item}) => (
    <Card>
      <CareRow
        care={item.madeBy?.id === user.id ? {...item, madeBy: null} : item}
        action={
          <IconButton
            icon={Trash}
            label={t('handover.former.delete', {title: item.title})}
            onPress={() => remove(item)}
          />
        }
      />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader
        back
        title={horse?.name ?? t('handover.former.title')}
        subtitle={
          horse &&
          t('handover.former.handedOver', {
            date: formatDate(horse.former.handedOverAt),
          })
        }
      />
      <PagedList
        compact
        query={records}
        // A horse that has come back has a calendar's records too.
        data={records.items.filter(({kept}) => kept)}
        renderItem={renderRecord}
        gap={spacing.sm}
        onRefresh={() => Promise.all([records.refetch(), former.refetch()])}
        header={
          <>
            {horse && <FormerHorseHeading horse={horse} />}
            <SectionTitle
              title={t('handover.former.records')}
              style={styles.title}
            />
            <Text variant="small" tone="muted" style={styles.spaced}>
              {t('handover.former.recordsHint')}
            </Text>
            <Segments
              label={t('handover.former.records')}
              options={['done', 'planned'].map(value => ({
                value,
                label: t(`handover.former.${value}.title`),
              }))}
              value={list}
              onChange={setList}
              style={styles.spaced}
            />
          </>
        }
        empty={
          <EmptyState
            compact
            title={t(`handover.former.${list}.none`)}
            message={t(`handover.former.${list}.noneHint`)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: spacing.md},
  spaced: {marginBottom: spacing.md},
});
