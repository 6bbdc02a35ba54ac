import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {Badge, Button, EmptyState} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {usePeopleSearch} from '../../hooks/profile/useSearch';
import {useInvite, useSharers} from '../../hooks/sharers/useSharers';
import {PeopleList} from '../profile/PeopleList';
import {PersonRow} from '../profile/PersonRow';

/** The people whom a search finds, each with Invite unless they have been. */
export const Candidates = ({horseId, query}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const people = usePeopleSearch(query);
  const sharers = useSharers(horseId).items;

  const renderPerson = ({item}) => {
    const {status} = sharers.find(({id}) => id === item.id) ?? {};
    return (
      <PersonRow
        person={item}
        action={
          status ? (
            <Badge title={t(`sharers.status.${status}`)} />
          ) : (
            <InviteButton key={item.id} horseId={horseId} person={item} />
          )
        }
      />
    );
  };

  return (
    <PeopleList
      // Each search starts from the top.
      key={query}
      query={people}
      data={people.items.filter(({id}) => id !== user.id)}
      renderItem={renderPerson}
      keyboardDismissMode="on-drag"
      empty={
        <EmptyState
          icon={SearchX}
          title={t('profile.search.noPeople', {query})}
          message={t('profile.search.noPeopleMessage')}
        />
      }
    />
  );
};

const InviteButton = ({horseId, person}) => {
  const {t} = useTranslation();
  const invite = useInvite(horseId, person);
  return (
    <Button
      small
      variant="white"
      title={t('sharers.invite.button')}
      label={t('sharers.invite.label', {name: person.displayName})}
      loading={invite.isPending}
      onPress={() => invite.mutate()}
    />
  );
};
