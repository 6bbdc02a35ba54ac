import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Text} from '../base';
import {useAnswerInvitation} from '../../hooks/groups/useInvitations';
import {spacing} from '../../theme';

/** Groups that ask the viewer back, each with Join and Decline. */
export const Invitations = ({groups}) =>
  groups.map(group => <Invitation key={group.id} group={group} />);

const Invitation = ({group: {id, name, centre}}) => {
  const {t} = useTranslation();
  const {mutate, isPending, variables: agreed} = useAnswerInvitation(id);
  const answer = (agrees, word) => ({
    title: t(`groups.asked.${word}`),
    label: t(`groups.asked.${word}Label`, {name}),
    loading: isPending && agreed === agrees,
    disabled: isPending && agreed !== agrees,
    onPress: () => mutate(agrees),
  });

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="small" tone="muted">
        {t('groups.asked.message', {name: centre.displayName})}
      </Text>
      <View style={styles.answers}>
        <Button small {...answer(true, 'join')} />
        <Button small variant="quiet" {...answer(false, 'decline')} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm},
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
