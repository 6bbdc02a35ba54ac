import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider, IconButton, ListRow, useConfirm, useToast} from '../base';
import {useDeleteThread} from '../../hooks/advisers/useThreads';
import {formatAgo} from '../../i18n';

export const ThreadRow = ({thread}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const deleteThread = useDeleteThread();
  const {id, adviser, subject, updatedAt} = thread;
  const title = thread.title || t('advisers.threads.xray');

  const askToDelete = async () => {
    const confirmed = await confirm({
      title: t('advisers.threads.deleteTitle'),
      message: t('advisers.threads.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      deleteThread.mutate(id, {onError: error => toast.error(error)});
    }
  };

  return (
    <View>
      <ListRow
        title={title}
        subtitle={[
          adviser === 'pedigree' && t('advisers.pedigree.name'),
          subject,
          formatAgo(updatedAt),
        ]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.push('Chat', {threadId: id, adviser})}
        action={
          <IconButton
            icon={Trash}
            variant="plain"
            tone="muted"
            label={t('advisers.threads.delete', {title})}
            onPress={askToDelete}
          />
        }
        style={styles.row}
      />
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
