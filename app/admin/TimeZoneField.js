import { useTranslation } from 'react-i18next';
import { timeZoneNames } from '../../domain/time';
import { PickerField } from '../components';
import texts from '../locales/en/admin.json';

// Hermes cannot translate a zone's name, so the Arab world's are among our texts.
const NAMED = Object.keys(texts.timeZones);
const OTHERS = timeZoneNames()
  .filter(value => !NAMED.includes(value))
  .map(value => ({ value, label: value.replace(/_/g, ' ') }));

const TimeZoneField = props => {
  const { t } = useTranslation();
  const named = NAMED.map(value => ({
    value,
    label: t(`admin.timeZones.${value}`),
    subtitle: value,
  }));
  return (
    <PickerField
      name="timeZone"
      label={t('admin.settings.timeZone')}
      hint={t('admin.settings.timeZoneHint')}
      options={[...named, ...OTHERS]}
      {...props}
    />
  );
};

export default TimeZoneField;
