import {TEXT_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {
  EditorScreen,
  FormField,
  WaitingEditor,
  useLeaveGuard,
} from '../../components/base';
import {useGroup, useGroupForm} from '../../hooks/groups/useGroups';

/** Edits `groupId`, or without one creates a group. */
export const GroupEditorScreen = ({navigation, route}) => {
  const groupId = route.params?.groupId;
  const {t} = useTranslation();
  const query = useGroup(groupId);
  const title = t(groupId ? 'groups.editor.editTitle' : 'groups.editor.title');

  if (groupId && !query.data) {
    return <WaitingEditor title={title} query={query} />;
  }
  return (
    <GroupForm
      title={title}
      group={query.data}
      onSaved={({id}) =>
        groupId
          ? navigation.goBack()
          : navigation.replace('Group', {groupId: id})
      }
    />
  );
};

const GroupForm = ({title, group, onSaved}) => {
  const {t} = useTranslation();
  const form = useGroupForm(group, saved => {
    allowLeaving();
    onSaved(saved);
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={title}
      submitTitle={t(group ? 'common.save' : 'groups.editor.create')}>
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
