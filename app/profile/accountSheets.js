import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  passwordChangeInput,
  profileInput,
} from '../../domain/schemas/accounts';
import { changePassword } from '../../services/api/account';
import { updateProfile } from '../../services/session';
import {
  FormFooter,
  PasswordField,
  Sheet,
  showToast,
  TextField,
  useRecordForm,
} from '../components';
import NewPasswordField from '../signIn/NewPasswordField';

const nameInput = profileInput.pick({ name: true });

export const NameSheet = ({ name, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useRecordForm({
    schema: nameInput,
    defaults: { name },
    guard: false,
    onSubmit: async patch => {
      await dispatch(updateProfile(patch));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('profile.editName')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<FormFooter form={form} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
};

export const PasswordSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useRecordForm({
    schema: passwordChangeInput,
    defaults: { currentPassword: '', password: '' },
    guard: false,
    onSubmit: async passwords => {
      await dispatch(changePassword(passwords));
      onClose();
      showToast(t('profile.passwordChanged'));
    },
  });
  return (
    <Sheet
      title={t('profile.changePassword')}
      onClose={onClose}
      footer={<FormFooter form={form} />}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.currentPassword')}
      />
      <NewPasswordField form={form} />
    </Sheet>
  );
};
