import {TEXT_LIMITS} from '@equestrian/rules';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ModalHeader,
  PagedList,
  Screen,
  SearchField,
  Text,
  useLeaveGuard,
} from '../../components/base';
import {CandidateRow} from '../../components/groups/CandidateRow';
import {useCandidates, useInvite} from '../../hooks/groups/useInvitations';
import {useDebounced} from '../../hooks/useDebounced';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';

export const GroupInviteScreen = ({navigation, route}) => {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState([]);
  const text = useDebounced(typed.trim());
  const candidates = useCandidates(groupId, text);
  const invite = useInvite(groupId);
  const allowLeaving = useLeaveGuard(chosen.length > 0);
  const listing = text ? 'found' : 'followers';

  const isChosen = ({id}) => chosen.some(person => person.id === id);
  const toggle = person =>
    setChosen(
      isChosen(person)
        ? chosen.filter(({id}) => id !== person.id)
        : [person, ...chosen],
    );
  const send = () =>
    invite.mutate(chosen, {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    });

  return (
    <Screen
      surface="white"
      footer={
        chosen.length > 0 && (
          <>
            <ChipRow>
              {chosen.map(person => (
                <Chip
                  key={person.id}
                  tinted
                  icon={X}
                  title={person.displayName}
                  label={t('groups.remove.label', {name: person.displayName})}
                  onPress={() => toggle(person)}
                />
              ))}
            </ChipRow>
            {invite.isError && (
              <Banner tone="danger" message={errorMessage(invite.error)} />
            )}
            <Button
              title={t('groups.invite.confirm', {count: chosen.length})}
              loading={invite.isPending}
              onPress={send}
            />
          </>
        )
      }>
      <ModalHeader title={t('groups.invite.title')} />
      <SearchField
        label={t('groups.invite.search')}
        maxLength={TEXT_LIMITS.name}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <PagedList
        query={candidates}
        gap={0}
        extraData={chosen}
        renderItem={({item}) => (
          <CandidateRow
            person={item}
            isChosen={isChosen(item)}
            onToggle={toggle}
          />
        )}
        header={
          candidates.items.length > 0 && (
            <Text variant="small" tone="muted" style={styles.note}>
              {t(`groups.invite.${listing}.note`)}
            </Text>
          )
        }
        empty={
          <EmptyState
            title={t(`groups.invite.${listing}.none`)}
            message={t(`groups.invite.${listing}.next`)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginBottom: spacing.sm, marginHorizontal: spacing.gutter},
  note: {marginVertical: spacing.xs},
});
