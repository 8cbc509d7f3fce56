import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { settingsInput } from '../../domain/schemas/accounts';
import { updateSettings } from '../../services/api/account';
import { useSession } from '../../services/session';
import {
  ChoiceField,
  Divider,
  FormFooter,
  Notice,
  NumberField,
  Screen,
  Section,
  showToast,
  SwitchField,
  TextField,
  useRecordForm,
} from '../components';
import { editedFields } from '../records/edits';
import languageOptions from '../records/languageOptions';
import TimeZoneField from './TimeZoneField';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, settings } = useSession();
  const readOnly = user.role !== 'admin';
  const form = useRecordForm({
    schema: settingsInput,
    defaults: settings,
    onSubmit: async body => {
      await dispatch(
        updateSettings(editedFields(body, form.formState.defaultValues)),
      );
      showToast(t('common.saved'));
    },
  });
  const { control } = form;
  const typed = (name, label) => ({
    control,
    name,
    readOnly,
    label: t(`admin.settings.${label}`),
  });
  const chosen = (name, label) => ({
    control,
    name,
    disabled: readOnly,
    label: t(`admin.settings.${label}`),
    hint: t(`admin.settings.${label}Hint`),
  });
  const minutes = t('admin.settings.minutes');

  return (
    <Screen
      title={t('common.screen.Settings')}
      footer={!readOnly && <FormFooter form={form} />}
    >
      {readOnly && (
        <Notice icon="lock-closed-outline" message={t('admin.adminsOnly')} />
      )}
      <Section title={t('admin.settings.thresholds')}>
        <NumberField {...typed('fullThresholdPct', 'full')} unit="%" />
        <NumberField
          {...typed('sensorOfflineMin', 'sensorOffline')}
          unit={minutes}
        />
        <NumberField
          {...typed('vehicleStaleMin', 'vehicleStale')}
          unit={minutes}
        />
      </Section>
      <Section title={t('admin.settings.automation')}>
        <SwitchField {...chosen('autoTaskOnFull', 'autoTask')} />
        <Divider />
        <SwitchField {...chosen('autoDistribute', 'autoDistribute')} />
      </Section>
      <Section title={t('admin.settings.organisation')}>
        <TextField {...typed('name', 'name')} />
        <TimeZoneField control={control} disabled={readOnly} />
        <ChoiceField
          {...chosen('locale', 'language')}
          options={languageOptions(t)}
        />
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
