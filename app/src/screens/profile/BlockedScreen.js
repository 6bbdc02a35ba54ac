import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, ScreenHeader} from '../../components/base';
import {PeopleList} from '../../components/profile/PeopleList';
import {PersonRow} from '../../components/profile/PersonRow';
import {useUnblock} from '../../hooks/profile/useBlock';
import {useBlockedPeople} from '../../hooks/profile/usePeople';

const renderBlocked = ({item}) => <BlockedRow key={item.id} person={item} />;

export const BlockedScreen = () => {
  const {t} = useTranslation();
  const blocked = useBlockedPeople();
  return (
    <Screen surface="white">
      <ScreenHeader back title={t('profile.blocked.title')} />
      <PeopleList
        query={blocked}
        renderItem={renderBlocked}
        empty={
          <EmptyState
            icon={Ban}
            title={t('profile.blocked.emptyTitle')}
            message={t('profile.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const BlockedRow = ({person}) => {
  const {t} = useTranslation();
  const unblock = useUnblock(person);
  return (
    <PersonRow
      person={person}
      onPress={null}
      action={
        <Button
          small
          variant="white"
          title={t('profile.blocked.unblock')}
          label={t('profile.blocked.unblockLabel', {name: person.displayName})}
          loading={unblock.isPending}
          onPress={() => unblock.mutate()}
        />
      }
    />
  );
};
