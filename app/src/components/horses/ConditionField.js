import {CONDITION_LABELS} from '@equestrian/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FieldFrame, Text, Touchable} from '../base';
import {translateMessage} from '../../i18n';
import {colors, radii, spacing} from '../../theme';

const SCORES = Object.keys(CONDITION_LABELS).map(Number);
const NARROWEST_SCORE = 88;

/** Henneke's nine scores by name, thin ones first, and the signs of the chosen one. */
export const ConditionField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'conditionScore'});
  const flexBasis = NARROWEST_SCORE * useWindowDimensions().fontScale;
  const label = t('horses.condition.label');

  return (
    <FieldFrame
      label={label}
      aside={t('horses.condition.scale')}
      error={fieldState.error}
      hint={t('horses.condition.hint')}>
      <View role="radiogroup" aria-label={label} style={styles.scores}>
        {SCORES.map(score => {
          const selected = score === field.value;
          const name = translateMessage(CONDITION_LABELS[score]);
          return (
            <Touchable
              key={score}
              role="radio"
              label={`${score}, ${name}`}
              aria-checked={selected}
              onPress={() => field.onChange(selected ? null : score)}
              style={[styles.score, {flexBasis}, selected && styles.selected]}>
              <Text variant="cardTitle" tone={selected ? 'inverse' : 'main'}>
                {score}
              </Text>
              <Text
                centred
                variant="caption"
                tone={selected ? 'inverse' : 'muted'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {field.value && (
        <Text aria-live="polite" variant="chip">
          {t(`horses.condition.signs.${field.value}`)}
        </Text>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  scores: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  score: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.tile,
  },
  selected: {backgroundColor: colors.brand},
});
