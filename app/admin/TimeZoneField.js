import { useTranslation } from 'react-i18next';
import { timeZoneNames } from '../../domain/time';
import { PickerField } from '../components';

const OPTIONS = timeZoneNames().map(value => ({
  value,
  label: value.replace(/_/g, ' '),
}));

const TimeZoneField = props => {
  const { t } = useTranslation();
  return (
    <PickerField
      name="timeZone"
      label={t('admin.settings.timeZone')}
      hint={t('admin.settings.timeZoneHint')}
      options={OPTIONS}
      {...props}
    />
  );
};

export default TimeZoneField;
