import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Photo, Text} from '../base';
import {colors, radii, spacing} from '../../theme';

/** A message's picture and words, or an adviser's `children`. */
export const Bubble = ({message = {}, children}) => {
  const {t} = useTranslation();
  const {role, text, imageUrl} = message;
  const own = role === 'user';

  return (
    <View style={[styles.bubble, own ? styles.own : styles.adviser]}>
      {Boolean(imageUrl) && (
        <Photo
          authorised
          photo={{url: imageUrl}}
          // The JPEG, which keeps an X-ray's fine shades.
          size="grid"
          fit="contain"
          label={t('advisers.xray.label')}
          style={styles.xray}
        />
      )}
      {Boolean(text) && (
        <Text selectable tone={own ? 'inverse' : 'main'}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
  adviser: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.tile,
  },
  xray: {
    width: 200,
    height: 200,
    marginVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.darkPage,
  },
});
