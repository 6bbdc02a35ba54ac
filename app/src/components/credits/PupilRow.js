import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, ListRow, Text} from '../base';
import {creditsText, nameOf, walletClue} from '../../logic/credits/wording';
import {joinFacts} from '../horses/horseFacts';

/** A rider's balance with you. A tap sells to them, unless they are out of reach. */
export const PupilRow = ({pupil, onSell}) => {
  const {t} = useTranslation();
  const {user, balance, booked, owed} = pupil;
  const credits = balance !== undefined && creditsText(balance);
  const subtitle = user
    ? joinFacts([
        `@${user.handle}`,
        booked > 0 && t('credits.pupils.booked', {count: booked}),
      ])
    : walletClue(pupil);

  return (
    <ListRow
      leading={
        <Avatar person={user ?? {displayName: nameOf(user)}} size={44} />
      }
      title={nameOf(user)}
      titleLines={2}
      subtitle={subtitle}
      trailing={
        credits && (
          <Text
            variant="bodyStrong"
            tone={owed > 0 ? 'warning' : 'main'}
            style={styles.balance}>
            {owed > 0 ? t('credits.pupils.owed', {credits}) : credits}
          </Text>
        )
      }
      {...(user && {
        label: [user.displayName, subtitle, credits].filter(Boolean).join(', '),
        onPress: () => onSell(user),
      })}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
  balance: {maxWidth: '35%', textAlign: 'right'},
});
