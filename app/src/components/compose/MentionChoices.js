import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, ChipRow, Text, Touchable} from '../base';
import {colors, radii, spacing} from '../../theme';

/** `useMentions`' people, in one line above the keyboard. */
export const MentionChoices = ({mentions: {people, choose}, bleed}) => {
  const {t} = useTranslation();
  return (
    people.length > 0 && (
      // New people start from the left.
      <ChipRow key={people[0].id} bleed={bleed}>
        {people.map(person => (
          <Touchable
            key={person.id}
            label={t('compose.mention', {
              name: person.displayName,
              handle: person.handle,
            })}
            onPress={() => choose(person)}
            style={styles.person}>
            <Avatar person={person} size={32} />
            <View style={styles.names}>
              <Text variant="chip" numberOfLines={1}>
                {person.displayName}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {t('feed.byline.handle', {handle: person.handle})}
              </Text>
            </View>
          </Touchable>
        ))}
      </ChipRow>
    )
  );
};

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  names: {flexShrink: 1},
});
