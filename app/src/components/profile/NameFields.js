import {useTranslation} from 'react-i18next';
import {FormField, HandleField} from '../base';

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
      <HandleField
        control={control}
        label={t('auth.firstLogin.handle')}
        hint={t('auth.firstLogin.handleHint')}
      />
    </>
  );
};
