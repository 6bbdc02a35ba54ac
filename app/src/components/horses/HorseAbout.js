import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Overline, ShortenedText, Text, Touchable} from '../base';
import {sizes, spacing} from '../../theme';

// When a first owner got a horse that she did not breed is not known.
function yearsOf({fromYear: from, toYear: to}, isStartKnown, t) {
  if (!to) {
    return t('handover.owners.since', {from});
  }
  if (!isStartKnown) {
    return t('handover.owners.until', {to});
  }
  return from === to ? String(from) : t('handover.owners.between', {from, to});
}

/** A horse's story, breeder and owners. With none to tell of, it takes no room. */
export const HorseAbout = ({horse: {story, bredBy, owners}}) => {
  const {t} = useTranslation();
  const hasChangedHands = owners.length > 1;

  return (
    Boolean(story || bredBy || hasChangedHands) && (
      <Card style={styles.card}>
        {story && <ShortenedText text={story} />}
        {bredBy && (
          <OwnerLine owner={bredBy} role={t('handover.owners.bredBy')} />
        )}
        {hasChangedHands && (
          <View>
            <Overline>{t('handover.owners.title')}</Overline>
            {owners.map((owner, index) => (
              <OwnerLine
                key={index}
                owner={owner}
                years={yearsOf(owner, index > 0 || bredBy, t)}
              />
            ))}
          </View>
        )}
      </Card>
    )
  );
};

const OwnerLine = ({owner: {id, displayName}, role, years}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const Box = id ? Touchable : View;
  return (
    <Box
      style={styles.line}
      {...(id && {onPress: () => navigation.push('Profile', {userId: id})})}>
      <Text
        variant={id ? 'bodyStrong' : 'body'}
        tone={id ? 'brand' : 'muted'}
        style={styles.name}>
        {role && (
          <Text variant="body" tone="muted">
            {role}{' '}
          </Text>
        )}
        {displayName ?? t('handover.owners.nameless')}
      </Text>
      {years && (
        <Text variant="small" tone="muted">
          {years}
        </Text>
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
  },
  name: {flex: 1},
});
