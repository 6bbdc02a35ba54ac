import {
  formatHeight,
  HORSE_STATUSES,
  isPastHorse,
  parseHeight,
  STORY_LIMIT,
  suggestBreeds,
  suggestColours,
} from '@equestrian/rules';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  ChipRow,
  Divider,
  FieldFrame,
  FormField,
  Segments,
  Text,
} from '../base';
import {spacing} from '../../theme';
import {BirthDateField} from './BirthDateField';
import {BreedingFields} from './BreedingFields';
import {ConditionField} from './ConditionField';
import {BirthYearField, FieldPair, NameField, SexField} from './factFields';
import {PhotoField} from './PhotoField';
import {PrivacyField} from './PrivacyField';
import {SuggestingField} from './SuggestingField';

/** Every field of the editor, with the two that are required before the rest. */
export const HorseFields = ({form, horse, scrollRef}) => {
  const {t} = useTranslation();
  const {control} = form;
  const hasBirthDate = Boolean(useWatch({control, name: 'birthDate'}));
  const required = t('horses.editor.required');

  return (
    <>
      <PhotoField form={form} scrollRef={scrollRef} />
      <NameField control={control} aside={required} />
      <SexField control={control} aside={required} scrollRef={scrollRef} />

      <Heading
        title={t('horses.editor.about')}
        hint={!horse && t('horses.editor.aboutHint')}
      />
      <SuggestingField
        control={control}
        name="breed"
        label={t('horses.editor.breed')}
        suggest={suggestBreeds}
      />
      <SuggestingField
        control={control}
        name="colour"
        label={t('horses.editor.colour')}
        suggest={suggestColours}
      />
      <FieldPair>
        <BirthYearField
          control={control}
          readOnly={hasBirthDate}
          hint={hasBirthDate && t('records.birth.setsYear')}
        />
        <HeightField control={control} />
      </FieldPair>
      <BirthDateField form={form} />
      <FormField
        multiline
        control={control}
        name="story"
        label={t('horses.editor.story')}
        placeholder={t('horses.editor.storyPlaceholder')}
        limit={STORY_LIMIT}
      />
      <StatusField control={control} />
      <PrivacyField control={control} />

      <Heading title={t('horses.editor.breeding')} />
      <BreedingFields form={form} horse={horse} scrollRef={scrollRef} />

      <Heading
        title={t('horses.editor.private')}
        hint={t('horses.editor.privateHint')}
      />
      <ConditionField control={control} />
      {['passportNumber', 'microchipNumber'].map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`horses.editor.${name}`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
    </>
  );
};

const Heading = ({title, hint}) => (
  <View>
    <Divider style={styles.divider} />
    <Text role="heading" variant="section">
      {title}
    </Text>
    {hint && (
      <Text variant="small" tone="muted">
        {hint}
      </Text>
    )}
  </View>
);

// The keypad has no letters, so a unit in doubt is chosen from chips.
const HeightField = ({control}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'heightCm'});
  const {cm, choices} = parseHeight(field.value);
  return (
    <>
      <FormField
        control={control}
        name="heightCm"
        label={t('horses.editor.height')}
        hint={cm ? formatHeight(cm) : t('horses.editor.heightHint')}
        inputMode="decimal"
      />
      {choices && (
        <ChipRow wrap>
          {choices.map(choice => (
            <Chip
              tinted
              key={choice}
              title={choice}
              onPress={() => field.onChange(choice)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

const StatusField = ({control}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'status'});
  const label = t('horses.editor.status');
  return (
    <FieldFrame
      label={label}
      hint={isPastHorse({status: field.value}) && t('horses.editor.pastHint')}>
      <Segments
        label={label}
        options={HORSE_STATUSES.map(value => ({
          value,
          label: t(`horses.status.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  divider: {marginTop: spacing.xs, marginBottom: spacing.xl},
});
