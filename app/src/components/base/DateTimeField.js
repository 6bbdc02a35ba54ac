import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {formatDay, formatTime} from '../../i18n';
import {colors, spacing} from '../../theme';
import {FieldFrame} from './FieldFrame';
import {fieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PARTS = {
  date: {icon: Calendar, format: formatDay, iosDisplay: 'inline'},
  time: {icon: Clock, format: formatTime, iosDisplay: 'spinner'},
};

// Android's dialog would jump back to `value` each time its form is drawn again.
const Dialog = memo(DateTimePicker, () => true);

/**
 * `mode` is date, time or datetime; `onChange` gets a Date. Android shows its
 * dialog, and iOS unfolds its picker beneath the field.
 */
export const DateTimeField = ({
  label,
  value,
  onChange,
  mode = 'datetime',
  timeZone,
  minimumDate,
  maximumDate,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const [openPart, setOpenPart] = useState(null);
  const isDialog = Platform.OS === 'android';
  const Picker = isDialog ? Dialog : DateTimePicker;

  const toggle = part => {
    Keyboard.dismiss();
    setOpenPart(part === openPart ? null : part);
  };
  const choose = (_event, date) => {
    if (isDialog) {
      setOpenPart(null);
    }
    onChange(date);
  };

  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={styles.parts}>
        {(mode === 'datetime' ? ['date', 'time'] : [mode]).map(part => {
          const shown = value
            ? PARTS[part].format(value, timeZone)
            : t(`common.picker.${part}`);
          return (
            <Touchable
              key={part}
              label={t(`common.picker.${part}Label`, {label, value: shown})}
              aria-expanded={part === openPart}
              onPress={() => toggle(part)}
              style={[
                fieldStyles.box,
                styles.part,
                part === openPart && fieldStyles.active,
                frameProps.error && fieldStyles.invalid,
              ]}>
              <Icon icon={PARTS[part].icon} size={18} tone="muted" />
              <Text
                variant="input"
                tone={value ? 'main' : 'muted'}
                style={styles.value}>
                {shown}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {openPart && (
        <Picker
          key={openPart}
          testID={`${openPart}-picker`}
          mode={openPart}
          display={isDialog ? 'default' : PARTS[openPart].iosDisplay}
          value={value ? new Date(value) : new Date()}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant="light"
          accentColor={colors.brand}
          onValueChange={choose}
          onDismiss={() => setOpenPart(null)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  parts: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  part: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  value: {flexShrink: 1},
});
