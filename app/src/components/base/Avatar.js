import {StyleSheet, View} from 'react-native';
import {avatarColors, colors, radii} from '../../theme';
import {Initial} from './Initial';
import {Photo, sizeToFill} from './Photo';

function colourOf(handle = '') {
  const hash = [...handle].reduce(
    (sum, letter) => (sum * 31 + letter.codePointAt(0)) % 1009,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

/** A person's picture, or their initial on their handle's colour. `uri` previews a local one. */
export const Avatar = ({person, uri, size = 40, style}) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      {width: size, height: size, backgroundColor: colourOf(person?.handle)},
      style,
    ]}>
    {person?.avatarUrl || uri ? (
      <Photo
        photo={{url: person?.avatarUrl}}
        uri={uri}
        size={sizeToFill(size)}
        name={person?.displayName}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Initial
        name={person?.displayName ?? ''}
        boxSize={size}
        color={colors.onDark}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
