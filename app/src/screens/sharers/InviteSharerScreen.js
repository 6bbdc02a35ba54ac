import {TEXT_LIMITS} from '@equestrian/rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollArea,
  SearchField,
} from '../../components/base';
import {Candidates} from '../../components/sharers/Candidates';
import {useDebounced} from '../../hooks/useDebounced';

export const InviteSharerScreen = ({route}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());

  return (
    <Screen surface="white">
      <ScreenHeader back>
        <SearchField
          autoFocus
          label={t('sharers.invite.search')}
          placeholder={t('profile.search.placeholder.people')}
          maxLength={TEXT_LIMITS.name}
          value={typed}
          onChangeText={setTyped}
        />
      </ScreenHeader>
      {query ? (
        <Candidates horseId={route.params.horseId} query={query} />
      ) : (
        <ScrollArea>
          <EmptyState
            icon={UserPlus}
            title={t('sharers.invite.prompt')}
            message={t('sharers.invite.hint')}
          />
        </ScrollArea>
      )}
    </Screen>
  );
};
