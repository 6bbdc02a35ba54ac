import AtSign from 'lucide-react-native/icons/at-sign';
import {useTranslation} from 'react-i18next';
import {FormField} from '..';

/** A form's `displayName` and `handle`. */
export const NameFields = ({control, setFocus}) => {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('auth.firstLogin.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormField
        control={control}
        name="handle"
        label={t('auth.firstLogin.handle')}
        hint={t('auth.firstLogin.handleHint')}
        icon={AtSign}
        transform={text => text.toLowerCase()}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
};
