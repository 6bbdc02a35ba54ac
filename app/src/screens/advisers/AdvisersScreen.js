import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen} from '../../components/base';
import {AdviserWelcome} from '../../components/advisers/AdviserWelcome';
import {ThreadRow} from '../../components/advisers/ThreadRow';
import {useThreads} from '../../hooks/advisers/useThreads';

const renderThread = ({item}) => <ThreadRow thread={item} />;
const hasMessages = thread => thread.title !== null;

export const AdvisersScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [adviser, setAdviser] = useState('coach');
  const threads = useThreads(adviser);

  return (
    <Screen surface="white">
      <PagedList
        compact
        query={threads}
        data={threads.items.filter(hasMessages)}
        renderItem={renderThread}
        gap={0}
        header={
          <AdviserWelcome
            adviser={adviser}
            onChoose={setAdviser}
            onAsk={draft => navigation.push('Chat', {adviser, draft})}
          />
        }
        empty={
          <EmptyState
            compact
            title={t('advisers.threads.empty')}
            message={t('advisers.threads.emptyHint')}
          />
        }
      />
    </Screen>
  );
};
