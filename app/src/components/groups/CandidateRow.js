import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, Icon, ListRow} from '../base';
import {joinFacts} from '../horses/horseFacts';
import {personLine} from '../profile/personLine';

export const CandidateRow = ({person, isChosen, onToggle}) => {
  const {t} = useTranslation();
  const subtitle = joinFacts([
    personLine(person),
    person.standing && t(`groups.invite.standing.${person.standing}`),
  ]);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChosen}
      label={`${person.displayName}, ${subtitle}`}
      leading={<Avatar person={person} size={44} />}
      title={person.displayName}
      titleLines={2}
      subtitle={subtitle}
      trailing={
        <Icon
          icon={isChosen ? CircleCheck : Circle}
          size={26}
          tone={isChosen ? 'brand' : 'muted'}
        />
      }
      chevron={false}
      onPress={() => onToggle(person)}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
