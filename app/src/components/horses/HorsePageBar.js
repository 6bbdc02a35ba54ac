import {StyleSheet, View} from 'react-native';
import {BackButton, ScreenHeader} from '../base';
import {colors, spacing} from '../../theme';
import {ShareHorseButton} from './ShareHorseButton';

/** Back lies on the photo; once the page has `scrolled`, a bar names the horse. */
export const HorsePageBar = ({horse, scrolled}) =>
  scrolled && horse ? (
    <View style={styles.bar}>
      <ScreenHeader
        back
        title={horse.name}
        actions={<ShareHorseButton horse={horse} />}
      />
    </View>
  ) : (
    <BackButton style={styles.back} />
  );

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    // Where the list's edge falls between pixels, a line of it would show above.
    top: -1,
    left: 0,
    right: 0,
    paddingTop: spacing.xs + 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  back: {position: 'absolute', top: spacing.sm, left: spacing.gutter},
});
