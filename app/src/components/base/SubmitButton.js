import {errorMessage} from '../../i18n';
import {Banner} from './Banner';
import {Button} from './Button';

/** Submits a `useApiForm` form, under any failure that belongs to no field. */
export const SubmitButton = ({form, title}) => (
  <>
    {form.formError && (
      <Banner tone="danger" message={errorMessage(form.formError)} />
    )}
    <Button title={title} loading={form.isSubmitting} onPress={form.submit} />
  </>
);
