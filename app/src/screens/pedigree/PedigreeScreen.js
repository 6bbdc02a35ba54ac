import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollArea,
  useConfirm,
  usePullToRefresh,
  useToast,
} from '../../components/base';
import {AncestorSheet} from '../../components/pedigree/AncestorSheet';
import {EntryCard} from '../../components/pedigree/EntryCard';
import {PedigreePanel} from '../../components/pedigree/PedigreePanel';
import {useDeleteEntry} from '../../hooks/pedigree/useEntryChanges';
import {useEntry, usePedigree} from '../../hooks/pedigree/usePedigree';
import {spacing} from '../../theme';

export const PedigreeScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {pedigreeId} = route.params;
  const entry = useEntry(pedigreeId);
  const refreshControl = usePullToRefresh(usePedigree(pedigreeId).refetch);
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useDeleteEntry();
  const [editing, setEditing] = useState(false);

  const edit = () =>
    entry.horseId
      ? navigation.push('HorseEditor', {horseId: entry.horseId})
      : setEditing(true);

  const remove = async () => {
    const confirmed = await confirm({
      title: t('horses.delete.title', {name: entry.name}),
      message: t('pedigree.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      deletion.mutate(entry, {
        onSuccess: () => navigation.goBack(),
        onError: error => toast.error(error),
      });
    }
  };

  return (
    <Screen>
      <ScreenHeader
        back
        title={
          entry
            ? t('pedigree.titleOf', {name: entry.name})
            : t('pedigree.title')
        }
        subtitle={Boolean(entry?.sireId ?? entry?.damId) && t('pedigree.walk')}
        actions={
          entry?.editable && (
            <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />
          )
        }
      />
      <ScrollArea refreshControl={refreshControl}>
        {entry && <EntryCard entry={entry} />}
        {entry?.deleted && (
          <Banner message={t('pedigree.entry.deleted')} style={styles.notice} />
        )}
        <PedigreePanel pedigreeId={pedigreeId} />
        {entry?.editable && !entry.horseId && !entry.deleted && (
          <Button
            variant="plain"
            tone="danger"
            title={t('pedigree.entry.delete')}
            loading={deletion.isPending}
            onPress={remove}
          />
        )}
      </ScrollArea>
      {editing && (
        <AncestorSheet entry={entry} onClosed={() => setEditing(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({notice: {marginTop: spacing.md}});
