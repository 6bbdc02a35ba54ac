import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {startTransition, useOptimistic} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../theme';
import {fieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

/** Shows each key at once. What `onChangeText` draws gives way to the next key. */
export const SearchField = ({label, value, onChangeText, style, ...props}) => {
  const {t} = useTranslation();
  const [shown, show] = useOptimistic(value);
  const change = text =>
    startTransition(() => {
      show(text);
      onChangeText(text);
    });

  return (
    <View style={[fieldStyles.box, styles.pill, style]}>
      <Icon icon={Search} size={18} tone="muted" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={shown}
        onChangeText={change}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {Boolean(shown) && (
        <IconButton
          variant="plain"
          tone="muted"
          icon={X}
          label={t('common.clear')}
          onPress={() => change('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: {flexBasis: 0, minHeight: sizes.touch},
});
