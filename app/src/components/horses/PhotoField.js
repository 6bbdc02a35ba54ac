import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Icon, Photo, Text} from '../base';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import {radii, spacing} from '../../theme';
import {ChoiceField} from './ChoiceField';
import {FocusPicker} from './FocusPicker';

// A head is more often above the middle of a picture than below it.
const FIRST_FOCUS = {focusX: 0.5, focusY: 0.4};

/** The horse's photo and its focus, beside the crops that the app makes of it. */
export const PhotoField = ({form, scrollRef}) => {
  const {t} = useTranslation();
  const pickPhotos = usePhotoPicker();

  const pick = async field => {
    const [file] = await pickPhotos({
      onError: ({message}) => form.setError('photo', {message}),
    });
    if (file) {
      form.clearErrors('photo');
      field.onChange({...file, ...FIRST_FOCUS});
    }
  };

  return (
    <ChoiceField control={form.control} name="photo" scrollRef={scrollRef}>
      {field =>
        field.value ? (
          <ChosenPhoto field={field} onReplace={() => pick(field)} />
        ) : (
          <Card dashed onPress={() => pick(field)} style={styles.slot}>
            <Icon icon={ImagePlus} size={26} tone="brand" />
            <Text centred variant="row" tone="brand">
              {t('horses.photo.add')}
            </Text>
          </Card>
        )
      }
    </ChoiceField>
  );
};

const ChosenPhoto = ({field: {value: photo, onChange}, onReplace}) => {
  const {t} = useTranslation();
  return (
    <View>
      <View style={styles.pictures}>
        <FocusPicker photo={photo} onChange={onChange} style={styles.picker} />
        <View style={styles.crops}>
          <Photo photo={photo} style={styles.wide} />
          <Photo photo={photo} style={styles.square} />
          <Photo photo={photo} style={styles.round} />
        </View>
      </View>
      <Text variant="small" tone="muted">
        {t('horses.photo.hint')}
      </Text>
      <View style={styles.actions}>
        <Button
          small
          variant="plain"
          title={t('horses.photo.change')}
          onPress={onReplace}
        />
        <Button
          small
          variant="plain"
          tone="danger"
          title={t('horses.photo.remove')}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl},
  pictures: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm},
  picker: {flex: 1},
  crops: {width: 76, alignItems: 'center', justifyContent: 'space-between'},
  wide: {width: 76, height: 54, borderRadius: radii.photo},
  square: {width: 76, height: 76, borderRadius: radii.photo},
  round: {width: 54, height: 54, borderRadius: radii.pill},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginBottom: -spacing.md,
  },
});
