import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar, IconButton, Text, Touchable} from '../base';
import {useMinute} from '../../hooks/feed/useMinute';
import {formatAgo} from '../../i18n';
import {spacing} from '../../theme';

// Above this, the handle and the time each need a line.
const LARGE_TEXT = 1.3;

/** Who wrote a post or a comment, and when, with its menu. */
export const Byline = ({record, isComment, onMenu}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {author, createdAt, editedAt} = record;
  const {displayName: name, handle} = author;
  useMinute();
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  const time = formatAgo(createdAt);
  const when = editedAt ? t('feed.byline.edited', {time}) : time;

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        label={t('feed.byline.label', {name, handle, when})}
        onPress={() => navigation.push('Profile', {userId: author.id})}
        style={[styles.row, styles.author]}>
        <Avatar person={author} size={isComment ? 32 : 40} />
        <View style={styles.names}>
          <Text variant="row" numberOfLines={1}>
            {name}
          </Text>
          <View style={!isStacked && styles.details}>
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              style={styles.handle}>
              {t('feed.byline.handle', {handle})}
            </Text>
            <Text variant="caption" tone="muted" style={styles.when}>
              {isStacked ? when : t('feed.byline.afterHandle', {when})}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        tone="muted"
        icon={Ellipsis}
        label={t(isComment ? 'feed.comments.menu' : 'feed.post.menu', {name})}
        onPress={onMenu}
        style={styles.menu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  author: {flex: 1, gap: 10},
  names: {flex: 1},
  details: {flexDirection: 'row', columnGap: 3},
  handle: {flexShrink: 1},
  when: {flexShrink: 0},
  menu: {marginRight: -spacing.md},
});
