import FastImage from '@d11/react-native-fast-image';
import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {absoluteUrl, authHeaders} from '../../api';
import {colors} from '../../theme';
import {coverFrame} from './coverFrame';
import {Initial} from './Initial';

export function photoSource(photo, size, authorised) {
  if (photo?.uri) {
    return {uri: photo.uri};
  }
  if (!photo?.url) {
    return null;
  }
  const uri = absoluteUrl(
    size === 'full' ? photo.url : `${photo.url}?size=${size}`,
  );
  // The web cache mode asks the server each time, and Android then stores nothing.
  return authorised
    ? {uri, headers: authHeaders(uri), cache: FastImage.cacheControl.web}
    : {uri};
}

/**
 * Fills the box that `style` gives it. `photo` has a server `url` or a local
 * `uri`; `size` is grid, feed or full. Without a photo it shows the initial of
 * `name`, and without a `label` screen readers skip it.
 */
export const Photo = ({
  photo,
  uri,
  size = 'grid',
  fit = 'cover',
  name,
  label,
  authorised,
  onLoad,
  style,
}) => {
  const [box, setBox] = useState(null);
  const [failedAttempt, setFailedAttempt] = useState(null);
  const source = photoSource(uri ? {uri} : photo, size, authorised);
  // A private picture that failed is tried again once the token is renewed.
  const attempt = JSON.stringify(source);
  const showsImage = source && attempt !== failedAttempt;
  const covers = fit === 'cover';
  const hasFocus = covers && photo?.width > 0 && Number.isFinite(photo.focusX);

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
      {showsImage && (
        <FastImage
          // A recycled row must not show its last photo while the next loads.
          key={source.uri}
          source={source}
          resizeMode={fit}
          onLoad={onLoad}
          onError={() => setFailedAttempt(attempt)}
          style={[styles.image, hasFocus && box && coverFrame(photo, box)]}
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
