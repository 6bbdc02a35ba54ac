import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Screen} from './Screen';
import {ScrollArea} from './ScrollArea';

/** Fields that scroll between a fixed `header` and a pinned `footer`. */
export const FormScreen = ({
  surface = 'white',
  header,
  footer,
  scrollRef,
  children,
}) => (
  <Screen
    surface={surface}
    footer={footer && <View style={styles.footer}>{footer}</View>}>
    {header}
    <ScrollArea ref={scrollRef} contentContainerStyle={styles.fields}>
      {children}
    </ScrollArea>
  </Screen>
);

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.formGutter - spacing.gutter,
  },
  fields: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.formGutter,
  },
});
