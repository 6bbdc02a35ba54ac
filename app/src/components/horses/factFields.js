// The fields that a horse and a typed ancestor share.
import {birthYearSchema, SEXES, sexTerm} from '@equestrian/rules';
import {Children} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {FormField} from '../base/FormField';
import {Segments} from '../base/Segments';
import {ChoiceField} from './ChoiceField';

const NARROWEST_FIELD = 130;

export const NameField = props => {
  const {t} = useTranslation();
  return (
    <FormField
      name="name"
      label={t('horses.editor.name')}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
};

export const SexField = ({sexes = SEXES, ...props}) => {
  const {t} = useTranslation();
  const label = t('horses.editor.sex');
  const typedYear = useWatch({control: props.control, name: 'birthYear'});
  const birthYear = birthYearSchema.safeParse(typedYear).data;
  return (
    <ChoiceField name="sex" label={label} {...props}>
      {field => (
        <Segments
          label={label}
          options={sexes.map(value => ({
            value,
            label: t(`horses.sex.${sexTerm({sex: value, birthYear})}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </ChoiceField>
  );
};

export const BirthYearField = props => {
  const {t} = useTranslation();
  return (
    <FormField
      name="birthYear"
      label={t('horses.editor.birthYear')}
      inputMode="numeric"
      {...props}
    />
  );
};

/** Two short fields side by side, for as long as the text size allows. */
export const FieldPair = ({children}) => {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <View style={[styles.half, {flexBasis}]}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xl,
    columnGap: spacing.md,
  },
  half: {flexGrow: 1, flexShrink: 1},
});
