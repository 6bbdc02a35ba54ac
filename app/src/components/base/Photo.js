import FastImage from '@d11/react-native-fast-image';
import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {absoluteUrl, authHeaders} from '../../api';
import {colors} from '../../theme';
import {coverFrame} from './coverFrame';
import {Initial} from './Initial';
import {useCountAsLoading} from './loadingPhotos';

// In the web mode, Android stores nothing. It is also the default on iOS, where
// it asks the server again each time and drops the picture when that fails.
const KEPT = 'immutable';
const NOT_KEPT = 'web';
const IF_ON_PHONE = 'cacheOnly';

const LARGEST_THUMB = 44;

/** The size for a square picture so many points wide. */
export const sizeToFill = points =>
  points <= LARGEST_THUMB ? 'thumb' : 'tile';

export function photoSource(photo, size, authorised) {
  if (photo?.uri) {
    return {uri: photo.uri, cache: NOT_KEPT};
  }
  if (!photo?.url) {
    return null;
  }
  const uri = absoluteUrl(
    size === 'full' ? photo.url : `${photo.url}?size=${size}`,
  );
  return {
    uri,
    cache: authorised ? NOT_KEPT : KEPT,
    ...((authorised || photo.private) && {headers: authHeaders(uri)}),
  };
}

/**
 * Fills the box that `style` gives it. `photo` has a server `url` or a local
 * `uri`; `size` is thumb, tile, card or full. Until that loads, it shows those
 * of the sizes in `meanwhile` that are on the phone. Without a photo it shows
 * the initial of `name`, and without a `label` screen readers skip it.
 */
export const Photo = ({
  photo,
  uri,
  size = 'tile',
  meanwhile = [],
  fit = 'cover',
  name,
  label,
  authorised,
  onLoad,
  style,
}) => {
  const [box, setBox] = useState(null);
  const [failedAttempt, setFailedAttempt] = useState(null);
  const [loadedUri, setLoadedUri] = useState(null);
  const source = photoSource(uri ? {uri} : photo, size, authorised);
  // A private picture that failed is tried again once the token is renewed.
  const attempt = JSON.stringify(source);
  const showsImage = source && attempt !== failedAttempt;
  const covers = fit === 'cover';
  const hasFocus = covers && photo?.width > 0 && Number.isFinite(photo.focusX);
  const isLoaded = loadedUri === source?.uri;
  // Android crops to the view's first size, so a focus waits for its frame.
  const isFramed = Boolean(box) || !hasFocus;
  const imageStyle = [styles.image, hasFocus && box && coverFrame(photo, box)];
  useCountAsLoading(Boolean(showsImage) && !isLoaded);

  useEffect(() => {
    if (failedAttempt) {
      return onlineManager.subscribe(
        online => online && setFailedAttempt(null),
      );
    }
  }, [failedAttempt]);

  return (
    <View
      {...(label
        ? {accessible: true, role: 'img', 'aria-label': label}
        : {'aria-hidden': true})}
      // Always measured: a recycled row may get a photo with a focus later.
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setBox(layout)}
      style={[
        styles.box,
        covers && {
          backgroundColor: (showsImage && photo?.colour) || colors.tile,
        },
        style,
      ]}>
      {source?.cache === KEPT &&
        isFramed &&
        !isLoaded &&
        meanwhile.map(other => (
          <FastImage
            // It is looked for again after a failure: it may have been saved since.
            key={`${source.uri} ${other} ${hasFocus} ${showsImage}`}
            source={{...photoSource(photo, other), cache: IF_ON_PHONE}}
            resizeMode={fit}
            style={imageStyle}
          />
        ))}
      {showsImage && isFramed && (
        <FastImage
          // A recycled row must not show its last photo while the next loads.
          key={`${source.uri} ${hasFocus}`}
          source={source}
          // On iOS only React Native's own Image keeps a picture off the disk.
          fallback={Platform.OS === 'ios' && source.cache === NOT_KEPT}
          resizeMode={fit}
          onLoad={event => {
            setLoadedUri(source.uri);
            onLoad?.(event);
          }}
          onError={() => setFailedAttempt(attempt)}
          style={imageStyle}
        />
      )}
      {!showsImage && Boolean(name) && box && (
        <Initial
          name={name}
          boxSize={Math.min(box.width, box.height)}
          color={colors.muted}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  image: {position: 'absolute', top: 0, left: 0, width: '100%', height: '100%'},
});
