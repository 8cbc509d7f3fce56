import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components';

const NewPasswordField = ({ form, ...props }) => {
  const { t } = useTranslation();
  return (
    <PasswordField
      control={form.control}
      name="password"
      label={t('signIn.newPassword.label')}
      hint={t('signIn.newPassword.hint')}
      autoComplete="new-password"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
};

export default NewPasswordField;
