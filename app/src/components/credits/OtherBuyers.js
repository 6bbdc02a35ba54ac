import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryState, SectionTitle, Text} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {usePeopleSearch} from '../../hooks/profile/useSearch';
import {spacing} from '../../theme';
import {PupilRow} from './PupilRow';

/** The best matches for `text` among those who are not `pupils`. */
export const OtherBuyers = ({text, pupils, onSell}) => {
  const {t} = useTranslation();
  const people = usePeopleSearch(text);
  const listed = new Set([
    useSession().user.id,
    ...pupils.map(pupil => pupil.userId),
  ]);
  const others = people.items.filter(({id}) => !listed.has(id));

  return (
    <View style={styles.others}>
      <SectionTitle title={t('credits.pupils.others')} />
      <QueryState compact query={people}>
        {others.map(user => (
          <PupilRow key={user.id} pupil={{user}} onSell={onSell} />
        ))}
        {others.length === 0 && (
          <Text tone="muted">{t('credits.pupils.noOthers')}</Text>
        )}
      </QueryState>
    </View>
  );
};

const styles = StyleSheet.create({
  others: {marginTop: spacing.md},
});
