import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Icon, Photo, Text, Touchable} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {useMinute} from '../../hooks/feed/useMinute';
import {formatAgo, formatNumber} from '../../i18n';
import {colors, radii, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {KINDS} from './kinds';

const FACE = 44;

function whoOf({actors: [first, second], actorCount}, t) {
  const name = first?.displayName;
  if (!second) {
    return name;
  }
  return actorCount === 2
    ? t('activity.two', {name, other: second.displayName})
    : t('activity.many', {name, others: formatNumber(actorCount - 1)});
}

export const NoticeRow = ({notice, isNew}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  useMinute();
  const {icon, opens, context, detail, Actions} = KINDS[notice.kind];
  const sentence = t(`activity.kinds.${notice.kind}`, {
    context: context?.(notice),
    who: whoOf(notice, t),
    subject: notice.class?.title ?? (notice.horse ?? notice.group)?.name,
    credits: Math.abs(notice.credits),
  });
  const line = detail?.(notice, t);
  const when = joinFacts([
    isNew && t('activity.new'),
    formatAgo(notice.createdAt),
  ]);
  const photo = notice.post?.photo ?? notice.horse?.photo;

  return (
    <Card flush style={isNew && styles.new}>
      <Touchable
        label={[sentence, line, when].filter(Boolean).join(', ')}
        onPress={() => navigation.push(...opens(notice, user.id))}
        style={styles.row}>
        <Face person={notice.actors[0]} icon={icon} />
        <View style={styles.texts}>
          <Text variant={isNew ? 'bodyStrong' : 'body'}>{sentence}</Text>
          {Boolean(line) && (
            <Text variant="small" tone="long" numberOfLines={2}>
              {line}
            </Text>
          )}
          <Text variant="caption" tone={isNew ? 'brand' : 'muted'}>
            {when}
          </Text>
        </View>
        {photo && (
          <Photo
            authorised={!notice.post?.isPublic}
            photo={photo}
            size="thumb"
            style={styles.photo}
          />
        )}
      </Touchable>
      {Actions && (
        <View style={styles.actions}>
          <Actions notice={notice} />
        </View>
      )}
    </Card>
  );
};

const Face = ({person, icon}) =>
  person ? (
    <View>
      <Avatar person={person} size={FACE} />
      <View style={[styles.disc, styles.corner]}>
        <Icon icon={icon} size={12} strokeWidth={2.5} tone="brand" />
      </View>
    </View>
  ) : (
    <View style={[styles.disc, styles.alone]}>
      <Icon icon={icon} tone="brand" />
    </View>
  );

const styles = StyleSheet.create({
  new: {backgroundColor: colors.brandTint, borderColor: colors.brandDisc},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  photo: {width: FACE, height: FACE, borderRadius: radii.row},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandDisc,
  },
  corner: {position: 'absolute', right: -4, bottom: -4, width: 22, height: 22},
  alone: {width: FACE, height: FACE},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingLeft: FACE + 2 * spacing.md,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
