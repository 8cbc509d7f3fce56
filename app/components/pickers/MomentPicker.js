import { useTranslation } from 'react-i18next';
import DateTimePicker from '../../../services/device/DateTimePicker';
import Button from '../Button';
import Sheet from '../Sheet';

const WheelSheet = ({ onApply, ...sheet }) => {
  const { t } = useTranslation();
  const apply = () => {
    sheet.onClose();
    onApply();
  };
  return (
    <Sheet
      {...sheet}
      footer={<Button title={t('common.apply')} onPress={apply} />}
    />
  );
};

/** The platform's date or time picker, opened by pressing its children. */
const MomentPicker = props => {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker {...props} locale={i18n.language} Frame={WheelSheet} />
  );
};

export default MomentPicker;
