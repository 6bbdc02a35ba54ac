import {useNavigation} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useTranslation} from 'react-i18next';
import {EmptyState, FloatingButton} from '../base';
import {useGroupPosts} from '../../hooks/feed/usePosts';
import {QueuedPosts} from '../compose/QueuedPosts';
import {PostList} from '../feed/PostList';

export const GroupNews = ({
  group: {id: groupId, role, centre},
  header,
  onRefresh,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const news = useGroupPosts(groupId);
  const isAdmin = role === 'admin';

  return (
    <>
      <PostList
        query={news}
        header={
          <>
            {header}
            <QueuedPosts groupId={groupId} />
          </>
        }
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('groups.news.emptyTitle')}
            message={t(`groups.news.${role}`, {name: centre.displayName})}
          />
        }
        floatingButton={isAdmin}
        onRefresh={() => Promise.all([onRefresh(), news.refetch()])}
      />
      {isAdmin && (
        <FloatingButton
          title={t('groups.news.post')}
          onPress={() => navigation.push('Compose', {groupId})}
        />
      )}
    </>
  );
};
