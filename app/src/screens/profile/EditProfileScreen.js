import {TEXT_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  FormField,
  FormScreen,
  ModalHeader,
  useLeaveGuard,
} from '../../components';
import {AccountTypeField} from '../../components/auth/AccountTypeField';
import {AvatarField} from '../../components/profile/AvatarField';
import {NameFields} from '../../components/profile/NameFields';
import {useSession} from '../../contexts/SessionContext';
import {useProfileForm} from '../../hooks/profile/useProfileForm';
import {useUser} from '../../hooks/profile/useUser';
import {errorMessage} from '../../i18n';

export const EditProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {data: user} = useUser(useSession().user.id);
  const {control, formState, setFocus, submit, isSubmitting, formError} =
    useProfileForm(user, () => {
      allowLeaving();
      navigation.goBack();
    });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  return (
    <FormScreen
      header={
        <ModalHeader
          title={t('profile.edit.title')}
          action={
            <Button
              small
              title={t('common.save')}
              loading={isSubmitting}
              onPress={submit}
            />
          }
        />
      }
      footer={
        formError && <Banner tone="danger" message={errorMessage(formError)} />
      }>
      <AvatarField control={control} />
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
      <AccountTypeField control={control} />
    </FormScreen>
  );
};
