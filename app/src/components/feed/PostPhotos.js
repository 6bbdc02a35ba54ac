import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Badge, Photo, Touchable} from '../base';
import {radii, spacing} from '../../theme';
import {photoLabel} from './photoLabel';

const TALLEST = 4 / 5;
const WIDEST = 16 / 9;
const WIDEST_IN_STRIP = 4 / 3;
// The share of the strip that one photo takes, so that the next peeks in.
const SLIDE_SHARE = 0.83;

/** True in a row whose photos are not to be loaded yet. */
export const PhotosWait = createContext(false);

function shapeOf(photos) {
  const widest = photos.length === 1 ? WIDEST : WIDEST_IN_STRIP;
  const sum = photos.reduce(
    (total, {width, height}) =>
      total + Math.min(widest, Math.max(TALLEST, width / height)),
    0,
  );
  return sum / photos.length;
}

/** The photos' own shapes give the height, so nothing moves as they load. */
export const PostPhotos = ({post}) => {
  const [stripWidth, setStripWidth] = useState(0);
  const {photos} = post;
  const shape = shapeOf(photos);

  if (photos.length === 1) {
    return (
      <Slide
        post={post}
        index={0}
        style={[styles.part, {aspectRatio: shape}]}
      />
    );
  }

  const width = Math.round(stripWidth * SLIDE_SHARE);
  return (
    <View style={[styles.part, styles.strip]}>
      <View
        onLayout={({nativeEvent: {layout}}) => setStripWidth(layout.width)}
        style={{aspectRatio: shape / SLIDE_SHARE}}>
        {/* A recycled row starts again from its first photo. */}
        {stripWidth > 0 && <Strip key={post.id} post={post} width={width} />}
      </View>
    </View>
  );
};

/** Only the photos that the reader has come to, or that peek in, are loaded. */
const Strip = ({post, width}) => {
  const [reached, setReached] = useState(0);
  const step = width + spacing.sm;
  const follow = ({nativeEvent: {contentOffset}}) =>
    setReached(Math.max(reached, Math.ceil(contentOffset.x / step)));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={step}
      decelerationRate="fast"
      disableIntervalMomentum
      onScroll={follow}
      scrollEventThrottle={50}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.slides}>
      {post.photos.map((_photo, index) => (
        <Slide
          key={index}
          post={post}
          index={index}
          isFar={index > reached + 1}
          style={{width}}
        />
      ))}
    </ScrollView>
  );
};

const Slide = ({post, index, isFar, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const total = post.photos.length;
  const isWaiting = useContext(PhotosWait) || isFar;

  return (
    <Touchable
      label={photoLabel(post, index)}
      accessibilityHint={t('feed.photos.openHint')}
      onPress={() => navigation.push('PhotoViewer', {postId: post.id, index})}
      style={style}>
      <Photo
        photo={isWaiting ? null : post.photos[index]}
        size="card"
        meanwhile={['small']}
        authorised={Boolean(post.groupId)}
        style={styles.photo}
      />
      {total > 1 && (
        <Badge
          tone="inverse"
          title={t('feed.photos.badge', {number: index + 1, total})}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  part: {marginVertical: spacing.xs},
  strip: {marginHorizontal: -spacing.lg},
  slides: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  photo: {flex: 1, borderRadius: radii.photo},
  badge: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
