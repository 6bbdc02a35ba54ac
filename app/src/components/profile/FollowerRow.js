import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../base';
import {useRemoveFollower} from '../../hooks/profile/useRemoveFollower';
import {spacing} from '../../theme';
import {PersonRow} from './PersonRow';

/** One of your own followers, whom you can remove. */
const FollowerRow = ({person}) => {
  const {t} = useTranslation();
  const remove = useRemoveFollower();

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <PersonRow person={person} />
      </View>
      <IconButton
        variant="plain"
        tone="muted"
        icon={UserMinus}
        label={t('profile.removeFollower.label', {name: person.displayName})}
        onPress={() => remove(person)}
      />
    </View>
  );
};

export const renderFollower = ({item}) => <FollowerRow person={item} />;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md},
  person: {flex: 1},
});
