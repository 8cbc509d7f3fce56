import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Notice from '../Notice';

/** A form's failure and its Save button, for the `footer` of a screen or a sheet. */
const FormFooter = ({ form, title, ...button }) => {
  const { t } = useTranslation();
  return (
    <>
      {form.failure && <Notice tone="danger" message={form.failure} />}
      <Button
        writes
        title={title ?? t('common.save')}
        loading={form.saving}
        onPress={form.submit}
        {...button}
      />
    </>
  );
};

export default FormFooter;
