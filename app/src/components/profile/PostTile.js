import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge, Card, Icon, Photo, Skeleton, Text, Touchable} from '../base';
import {formatDate} from '../../i18n';
import {radii, spacing, textStyles} from '../../theme';

export const GRID_COLUMNS = 3;
/** Half the gap between tiles: each has this much room on every side. */
export const TILE_MARGIN = 3;

const TEXT_PADDING = 10;
// A tile cannot grow, and its post is one tap away at any size.
const MAX_FONT_SCALE = 1.3;
const EXCERPT_LENGTH = 200;

function useTileSize() {
  const {width} = useWindowDimensions();
  return (
    (width - 2 * (spacing.gutter - TILE_MARGIN)) / GRID_COLUMNS -
    2 * TILE_MARGIN
  );
}

const openingOf = ({text}) =>
  [...text.replace(/\s+/g, ' ')].slice(0, EXCERPT_LENGTH).join('');

const breakingAtDots = domain => domain.replaceAll('.', '.\u200B');

/** A square of a profile's grid: the post's first photo, or else the start of its text. */
export const PostTile = memo(({post}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {photos, linkDomain, hidden} = post;
  const excerpt = openingOf(post);
  const summary = [
    hidden && t('feed.post.hiddenTitle'),
    photos.length > 0 && t('profile.posts.photos', {count: photos.length}),
    excerpt || photos[0]?.alt || linkDomain,
  ];
  const target = {
    label: t('profile.posts.label', {
      date: formatDate(post.createdAt),
      summary: summary.filter(Boolean).join(' '),
    }),
    onPress: () => navigation.push('Post', {postId: post.id}),
  };

  if (hidden) {
    return (
      <Card {...target} dashed style={[styles.tile, styles.hiddenTile]}>
        <Icon icon={EyeOff} size={22} tone="muted" />
        <Text
          centred
          variant="chip"
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('profile.posts.hidden')}
        </Text>
      </Card>
    );
  }
  if (photos.length === 0) {
    return (
      <Card {...target} style={[styles.tile, styles.textTile]}>
        <Excerpt text={excerpt} linkDomain={linkDomain} />
      </Card>
    );
  }
  return (
    <Touchable {...target} style={styles.tile}>
      <Photo photo={photos[0]} style={StyleSheet.absoluteFill} />
      {photos.length > 1 && (
        <Badge
          tone="inverse"
          title={t('profile.posts.firstOf', {count: photos.length})}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
});

const Excerpt = ({text, linkDomain}) => {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lines = Math.floor(
    (useTileSize() - 2 * TEXT_PADDING) / (textStyles.chip.lineHeight * scale),
  );

  return (
    <>
      <Text
        variant="chip"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={Math.max(1, linkDomain ? lines - 1 : lines)}
        style={styles.text}>
        {text || breakingAtDots(linkDomain)}
      </Text>
      {Boolean(linkDomain) && <Icon icon={Link} size={16} tone="brand" />}
    </>
  );
};

export const PostGridSkeleton = () => {
  const size = useTileSize();
  return (
    <View style={styles.waiting}>
      {Array.from({length: 2 * GRID_COLUMNS}, (_, index) => (
        <View key={index} style={styles.waitingCell}>
          <Skeleton height={size} radius={radii.photo} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    margin: TILE_MARGIN,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  textTile: {justifyContent: 'space-between', padding: TEXT_PADDING - 1},
  hiddenTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  text: {fontWeight: '700'},
  badge: {position: 'absolute', top: 6, left: 6, paddingHorizontal: spacing.sm},
  waiting: {flexDirection: 'row', flexWrap: 'wrap'},
  waitingCell: {width: '33.33%', padding: TILE_MARGIN},
});
