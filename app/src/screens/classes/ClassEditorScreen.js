import {TEXT_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EditorScreen,
  FormField,
  WaitingEditor,
  useLeaveGuard,
  useToast,
} from '../../components/base';
import {NumberChoice} from '../../components/calendar/NumberChoice';
import {DurationField, StartField} from '../../components/calendar/TimeFields';
import {useClassForm} from '../../hooks/classes/useClassForm';
import {useClass} from '../../hooks/classes/useClasses';
import {useOwnPacks} from '../../hooks/credits/useSelling';

const USUAL_MINUTES = [30, 45, 60];
const USUAL_SEATS = [1, 2, 4, 6, 8];
const USUAL_PRICES = [0, 1, 2, 3];
const USUAL_WEEKS = [1, 4, 6, 10, 12];

/** Edits `classId`, or announces a class, filled in from `copyOfId` if given. */
export const ClassEditorScreen = ({navigation, route}) => {
  const {classId, copyOfId} = route.params ?? {};
  const {t} = useTranslation();
  const sourceId = classId ?? copyOfId;
  const source = useClass(sourceId);
  const title = t(
    classId ? 'classes.editor.editTitle' : 'classes.editor.title',
  );

  if (sourceId && !source.data) {
    return <WaitingEditor title={title} query={source} />;
  }
  return (
    <ClassForm
      title={title}
      source={source.data}
      isEdit={Boolean(classId)}
      onSaved={({id}) =>
        // A copy takes the place of its original, so that Back leads to the list.
        sourceId
          ? navigation.popTo('Class', {classId: id})
          : navigation.replace('Class', {classId: id})
      }
    />
  );
};

const ClassForm = ({title, source, isEdit, onSaved}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useClassForm({source, isEdit}, (lesson, weeks) => {
    allowLeaving();
    onSaved(lesson);
    if (!isEdit) {
      toast.show(t('classes.editor.published', {count: weeks}));
    }
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const {control} = form;
  const hasNoPacks = useOwnPacks().data?.packs.length === 0;

  return (
    <EditorScreen
      form={form}
      title={title}
      submitTitle={t(isEdit ? 'common.save' : 'classes.editor.publish')}>
      {isEdit && source.seatsLeft < source.capacity && (
        <Banner tone="brand" message={t('classes.editor.booked')} />
      )}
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
      {!isEdit && (
        <NumberChoice
          control={control}
          name="weeks"
          label={t('classes.editor.repeat')}
          otherLabel={t('classes.editor.weeksOther')}
          values={USUAL_WEEKS}
          titleOf={count => t('classes.editor.weeks', {count})}
        />
      )}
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
      <FormField
        multiline
        control={control}
        name="description"
        label={t('classes.editor.description')}
        aside={t('common.optional')}
        limit={TEXT_LIMITS.bio}
      />
    </EditorScreen>
  );
};
