import {TEXT_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {EditorScreen, FormField, useLeaveGuard} from '../../components/base';
import {useGroupForm} from '../../hooks/groups/useGroups';

export const GroupEditorScreen = ({navigation}) => {
  const {t} = useTranslation();
  const form = useGroupForm(({id}) => {
    allowLeaving();
    navigation.replace('Group', {groupId: id});
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={t('groups.editor.title')}
      submitTitle={t('groups.editor.create')}>
      <FormField
        control={form.control}
        name="name"
        label={t('groups.editor.name')}
        placeholder={t('groups.editor.nameExample')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormField
        multiline
        control={form.control}
        name="description"
        label={t('groups.editor.description')}
        aside={t('common.optional')}
        limit={TEXT_LIMITS.bio}
      />
    </EditorScreen>
  );
};
