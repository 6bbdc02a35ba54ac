import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, DateTimeField} from '../base';

/** Choosing a date also fills in the form's `birthYear`. */
export const BirthDateField = ({form}) => {
  const {t} = useTranslation();
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'birthDate'});
  const year = useWatch({control, name: 'birthYear'});
  const today = new Date();

  const choose = date => {
    field.onChange(format(date, 'yyyy-MM-dd'));
    form.setValue('birthYear', format(date, 'yyyy'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
  // iOS's picker opens on today, and reports only a change.
  const mayBeNewborn = !year || year === format(today, 'yyyy');
  const action = field.value
    ? {title: t('records.birth.remove'), onPress: () => field.onChange('')}
    : mayBeNewborn && {
        title: t('records.birth.today'),
        onPress: () => choose(today),
      };

  return (
    <View>
      <DateTimeField
        mode="date"
        label={t('records.birth.label')}
        hint={t('records.birth.hint')}
        error={fieldState.error}
        value={field.value && parseISO(field.value)}
        maximumDate={today}
        onChange={choose}
      />
      {action && (
        <Button small variant="plain" style={styles.action} {...action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({action: {alignSelf: 'flex-start'}});
