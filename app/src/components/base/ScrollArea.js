import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {useBottomClearance} from './clearance';

/** A screen's scrolling body, with gutters, clear of the tab bar. */
export const ScrollArea = ({
  floatingButton,
  contentContainerStyle,
  ...props
}) => {
  const paddingBottom = useBottomClearance({floatingButton});
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter},
});
