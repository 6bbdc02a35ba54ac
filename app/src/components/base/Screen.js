import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {BottomEdgeContext, useBottomInset} from './clearance';
import {SurfaceContext} from './surface';
import {IsTuckedContext, SetTuckedContext} from './useTuckOnScroll';

const GROUNDS = {grey: colors.page, white: colors.card, dark: colors.darkPage};

/**
 * The root of every screen. `surface` is grey, white or dark; `footer` stays
 * above the tab bar and the keyboard; `fullBleed` draws under the status bar.
 */
export const Screen = ({surface = 'grey', footer, fullBleed, children}) => {
  const {top, left, right} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const edge = useContext(BottomEdgeContext);
  const [isTucked, setTucked] = useState(false);
  const Bar = useContext(NavigationContext) ? FocusedStatusBar : StatusBar;

  return (
    <SurfaceContext value={surface}>
      <Bar barStyle={surface === 'dark' ? 'light-content' : 'dark-content'} />
      {/* Edge to edge, Android no longer resizes for the keyboard either. The
          keyboard covers the bottom inset, which the content already leaves. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[
          styles.fill,
          !fullBleed && {
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
          },
          {backgroundColor: GROUNDS[surface]},
        ]}>
        <BottomEdgeContext value={footer ? 'footer' : edge}>
          <SetTuckedContext value={setTucked}>
            <IsTuckedContext value={isTucked}>
              <View style={styles.fill}>{children}</View>
            </IsTuckedContext>
          </SetTuckedContext>
        </BottomEdgeContext>
        {footer && (
          <View style={[styles.footer, {paddingBottom: bottom + spacing.sm}]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
};

// Screens stay mounted behind the current one, and must not set the bar.
const FocusedStatusBar = props =>
  useIsFocused() ? <StatusBar {...props} /> : null;

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
