import {TEXT_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {EditorScreen, FormField, useLeaveGuard} from '../../components/base';
import {AccountTypeField} from '../../components/auth/AccountTypeField';
import {AvatarField} from '../../components/profile/AvatarField';
import {DisciplinesField} from '../../components/profile/DisciplinesField';
import {NameFields} from '../../components/profile/NameFields';
import {useSession} from '../../contexts/SessionContext';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {useUser} from '../../hooks/profile/useUser';

export const EditProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {data: user} = useUser(useSession().user.id);
  const form = useProfileForm(user, () => {
    allowLeaving();
    navigation.goBack();
  });
  const {control, formState, setFocus} = form;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={t('profile.edit.title')}
      submitTitle={t('common.save')}>
      <AvatarField control={control} handle={user.handle} />
      <NameFields control={control} setFocus={setFocus} />
      <FormField
        multiline
        control={control}
        name="bio"
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        aside={t('common.optional')}
        limit={TEXT_LIMITS.bio}
      />
      <FormField
        control={control}
        name="region"
        label={t('profile.edit.region')}
        placeholder={t('profile.edit.regionPlaceholder')}
        hint={t('profile.edit.regionHint')}
        aside={t('common.optional')}
        autoCapitalize="words"
      />
      <DisciplinesField control={control} />
      <FormField
        control={control}
        name="website"
        label={t('profile.edit.website')}
        placeholder="https://"
        aside={t('common.optional')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AccountTypeField control={control} />
    </EditorScreen>
  );
};
