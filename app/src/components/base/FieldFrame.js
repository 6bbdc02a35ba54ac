import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {Overline} from './Overline';
import {Text} from './Text';

/** A label above any control, and its hint or error beneath. */
export const FieldFrame = ({label, aside, hint, error, style, children}) => {
  const problem = error ? errorMessage(error) : null;

  useEffect(() => {
    if (problem) {
      AccessibilityInfo.announceForAccessibility(problem);
    }
  }, [problem]);

  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <Overline aside={aside}>{label}</Overline>}
      {children}
      {problem && (
        <Text role="alert" variant="chip" tone="danger">
          {problem}
        </Text>
      )}
      {!problem && Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: spacing.sm},
});
