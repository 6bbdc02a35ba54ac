import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {HandleField} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {usePeopleSearch} from '../../hooks/profile/useSearch';
import {useDebounced} from '../../hooks/useDebounced';
import {PersonRow} from '../profile/PersonRow';

const SUGGESTED = 3;

/** A handle, above the people that it could mean, so that a slip does not give the horse to a stranger. */
export const BuyerField = ({form}) => {
  const {t} = useTranslation();
  const typed = useWatch({control: form.control, name: 'handle'});
  const query = useDebounced(typed.trim().replace(/^@/, ''));

  const choose = ({handle}) => {
    Keyboard.dismiss();
    form.setValue('handle', handle, {shouldDirty: true, shouldValidate: true});
  };

  return (
    <View>
      <HandleField
        control={form.control}
        label={t('handover.offer.buyer')}
        placeholder={t('handover.offer.buyerPlaceholder')}
      />
      {Boolean(query) && <Matches query={query} onChoose={choose} />}
    </View>
  );
};

const Matches = ({query, onChoose}) => {
  const {user} = useSession();
  const others = usePeopleSearch(query).items.filter(({id}) => id !== user.id);
  const exact = others.find(({handle}) => handle === query);
  return (exact ? [exact] : others.slice(0, SUGGESTED)).map(person => (
    <PersonRow
      key={person.id}
      person={person}
      action={false}
      onPress={() => onChoose(person)}
    />
  ));
};
