import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {Button} from './Button';
import {Text} from './Text';

// In points at the normal font size: the title shrinks, then takes its own line.
const SHRINK_BELOW_WIDTH = 340;
const STACK_BELOW_WIDTH = 305;

/** Cancel, a centred title and the screen's one `action`. */
export const ModalHeader = ({title, action, onCancel}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const stacked = width / fontScale < STACK_BELOW_WIDTH;
  const shrunk = !stacked && width / fontScale < SHRINK_BELOW_WIDTH;
  const side = [styles.side, !stacked && !shrunk && styles.equalSide];
  const heading = (
    <Text
      centred
      role="heading"
      variant={shrunk ? 'cardTitle' : 'section'}
      numberOfLines={2}
      style={stacked ? styles.ownLine : styles.title}>
      {title}
    </Text>
  );

  return (
    <View style={[styles.header, stacked && styles.stacked]}>
      <View style={[side, styles.start]}>
        <Button
          variant="plain"
          tone="muted"
          title={t('common.cancel')}
          onPress={onCancel ?? (() => navigation.goBack())}
        />
      </View>
      {!stacked && heading}
      <View style={[side, styles.end]}>{action}</View>
      {stacked && heading}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.formGutter,
  },
  side: {flexGrow: 1, alignItems: 'flex-start'},
  equalSide: {flexBasis: 96},
  // On a narrow phone Cancel gives up its spare room before the title wraps.
  start: {flexShrink: 1000, minWidth: 56},
  end: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
  stacked: {flexWrap: 'wrap'},
  ownLine: {width: '100%'},
});
