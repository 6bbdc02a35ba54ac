import {useTranslation} from 'react-i18next';
import {EditorScreen, FormField, useLeaveGuard} from '../../components/base';
import {NumberChoice} from '../../components/calendar/NumberChoice';
import {DurationField, StartField} from '../../components/calendar/TimeFields';
import {useClassForm} from '../../hooks/classes/useClassForm';
import {useOwnPacks} from '../../hooks/credits/useSelling';

const USUAL_MINUTES = [30, 45, 60];
const USUAL_SEATS = [1, 2, 4, 6, 8];
const USUAL_PRICES = [0, 1, 2, 3];

export const ClassEditorScreen = ({navigation}) => {
  const {t} = useTranslation();
  const form = useClassForm(({id}) => {
    allowLeaving();
    navigation.replace('Class', {classId: id});
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const {control} = form;
  const hasNoPacks = useOwnPacks().data?.packs.length === 0;

  return (
    <EditorScreen
      form={form}
      title={t('classes.editor.title')}
      submitTitle={t('classes.editor.publish')}>
      <FormField
        control={control}
        name="title"
        label={t('classes.editor.name')}
        placeholder={t('classes.editor.nameExample')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('location')}
      />
      <FormField
        control={control}
        name="location"
        label={t('classes.editor.location')}
        placeholder={t('classes.editor.locationExample')}
        enterKeyHint="done"
      />
      <StartField control={control} />
      <DurationField control={control} usualMinutes={USUAL_MINUTES} />
      <NumberChoice
        control={control}
        name="capacity"
        label={t('classes.editor.seats')}
        otherLabel={t('classes.editor.seatsOther')}
        values={USUAL_SEATS}
        titleOf={String}
      />
      <NumberChoice
        control={control}
        name="priceCredits"
        label={t('classes.editor.price')}
        otherLabel={t('classes.editor.priceOther')}
        hint={t(
          hasNoPacks
            ? 'classes.editor.noPacksHint'
            : 'classes.editor.priceHint',
        )}
        values={USUAL_PRICES}
        titleOf={price => (price > 0 ? String(price) : t('classes.free'))}
      />
    </EditorScreen>
  );
};
