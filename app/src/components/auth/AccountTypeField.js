import {ACCOUNT_TYPES} from '@equestrian/rules';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldFrame, Icon, Text, Touchable, fieldStyles} from '../base';
import {colors, spacing} from '../../theme';

/** Rider, trainer or centre as radio cards, bound to a form's `type`. */
export const AccountTypeField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'type'});
  const label = t('auth.firstLogin.type');

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.cards}>
        {ACCOUNT_TYPES.map(type => {
          const selected = type === field.value;
          const title = t(`auth.types.${type}.title`);
          const hint = t(`auth.types.${type}.hint`);
          return (
            <Touchable
              key={type}
              role="radio"
              label={title}
              accessibilityHint={hint}
              aria-checked={selected}
              onPress={() => field.onChange(type)}
              style={[
                fieldStyles.box,
                styles.card,
                selected && [fieldStyles.active, styles.selected],
              ]}>
              <View style={styles.texts}>
                <Text variant="button">{title}</Text>
                <Text variant="small" tone="muted">
                  {hint}
                </Text>
              </View>
              <Icon
                icon={selected ? CircleCheck : Circle}
                size={24}
                tone={selected ? 'brand' : 'muted'}
              />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  cards: {gap: spacing.sm},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  selected: {backgroundColor: colors.brandTint},
  texts: {flex: 1},
});
