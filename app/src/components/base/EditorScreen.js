import {useTranslation} from 'react-i18next';
import {errorMessage} from '../../i18n';
import {Banner} from './Banner';
import {Button} from './Button';
import {FormScreen} from './FormScreen';
import {ModalHeader} from './ModalHeader';

/** A modal's fields, with Cancel, the button that submits a `useApiForm` form, and its failure. */
export const EditorScreen = ({title, submitTitle, form, ...props}) => {
  const {t} = useTranslation();
  return (
    <FormScreen
      {...props}
      header={
        <ModalHeader
          title={title}
          action={
            <Button
              small
              title={submitTitle}
              loading={form.isSubmitting}
              onPress={form.submit}
            />
          }
        />
      }
      footer={
        form.formError && (
          <Banner
            tone="danger"
            message={errorMessage(form.formError)}
            action={{title: t('common.retry'), onPress: form.submit}}
          />
        )
      }
    />
  );
};
