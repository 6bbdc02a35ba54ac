import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Overline} from '../base';
import {spacing} from '../../theme';
import {CardRow} from './CardRow';
import {joinFacts, relationWord} from './horseFacts';
import {HorseRow} from './HorseRow';

/** One of `useFamily`'s `relatives`, under its group's name if it is the first of that. */
export const RelativeRow = ({relatives, index}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const relative = relatives[index];
  const groupAt = place =>
    relatives[place] && t(`horses.family.groups.${relatives[place].relation}`);
  const group = groupAt(index);
  const first = group !== groupAt(index - 1);

  return (
    <>
      {first && (
        <Overline style={[styles.group, index > 0 && styles.later]}>
          {group}
        </Overline>
      )}
      <CardRow first={first} last={group !== groupAt(index + 1)}>
        <HorseRow
          horse={relative}
          subtitle={joinFacts([
            relative.relation !== 'sameSire' && relationWord(relative),
            relative.birthYear,
            relative.owner.displayName,
          ])}
          onPress={() => navigation.push('Horse', {horseId: relative.id})}
        />
      </CardRow>
    </>
  );
};

const styles = StyleSheet.create({
  group: {paddingBottom: spacing.sm},
  later: {paddingTop: spacing.lg},
});
