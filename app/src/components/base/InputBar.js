import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {CharacterCount} from './CharacterCount';
import {FieldFrame} from './FieldFrame';
import {fieldStyles} from './fieldStyles';
import {IconButton} from './IconButton';
import {Input} from './Input';

const HEIGHT = 48;
const COUNT_FROM = 0.8;

/** A Screen's footer for comments and chat. The caller clears `value` once sent. */
export const InputBar = ({
  label,
  value,
  onSend,
  sendLabel,
  sending,
  canSend = value.trim() !== '',
  limit,
  error,
  leading,
  ...props
}) => {
  const {t} = useTranslation();
  return (
    <FieldFrame error={error}>
      {value.length > limit * COUNT_FROM && (
        <CharacterCount text={value} limit={limit} />
      )}
      <View style={styles.bar}>
        {leading}
        <View
          style={[fieldStyles.box, styles.pill, error && fieldStyles.invalid]}>
          <Input
            multiline
            label={label}
            placeholder={label}
            value={value}
            style={styles.input}
            {...props}
          />
        </View>
        <IconButton
          variant="blue"
          size={HEIGHT}
          icon={ArrowUp}
          label={sendLabel ?? t('common.send')}
          loading={sending}
          disabled={!canSend}
          onPress={() => onSend(value)}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  pill: {flex: 1, minHeight: HEIGHT, borderRadius: HEIGHT / 2},
  input: {maxHeight: 112},
});
