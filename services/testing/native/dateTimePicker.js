import { View } from 'react-native';
import { phone } from '../phone';

export const DateTimePickerAndroid = {
  open: props => (phone.dateDialog = props),
};

const NativePicker = props => {
  phone.dateDialog = props;
  return <View testID="native-date-picker" />;
};

export default NativePicker;
