import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Bell} from '../../components/activity/Bell';
import {
  FloatingButton,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {FeedList} from '../../components/feed/FeedList';
import {NewPostsPill} from '../../components/feed/NewPostsPill';
import {useFeed} from '../../hooks/feed/useFeed';

export const FeedScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {query, newCount, hasUncounted, showNew, revision} = useFeed();
  const [firstRevision] = useState(revision);

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Feed')}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('common.search')}
              onPress={() => navigation.push('Search')}
            />
            <Bell />
          </>
        }>
        <NewPostsPill
          count={newCount}
          orMore={hasUncounted}
          onPress={showNew}
        />
      </ScreenHeader>
      {/* A new list opens at its top; the old one would hold the reader's place. */}
      <FeedList
        key={revision}
        query={query}
        resume={revision === firstRevision}
      />
      <FloatingButton
        title={t('feed.newPost')}
        onPress={() => navigation.push('Compose')}
      />
    </Screen>
  );
};
