import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import useFormat from '../../i18n/useFormat';
import Column from '../Column';
import MomentPicker from '../pickers/MomentPicker';
import Row from '../Row';
import Field from './Field';
import ValueBox from './ValueBox';

export const END_OF_WORKDAY = '17:00';
// Below this, half a row holds an Arabic date only without its icon.
const NARROW_WINDOW = 400;

const MomentBox = ({ mode, value, onChange, label, invalid, half }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const isDate = mode === 'date';
  const icon = isDate ? 'calendar-outline' : 'time-outline';
  const cramped = isDate && half && width < NARROW_WINDOW;
  return (
    <MomentPicker mode={mode} value={value} onChange={onChange} label={label}>
      <ValueBox
        icon={cramped ? null : icon}
        endIcon={null}
        text={value ? (isDate ? format.date(value) : value) : null}
        placeholder={t('common.choose')}
        invalid={invalid}
      />
    </MomentPicker>
  );
};

const MomentField = ({ control, name, mode, ...frame }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error} {...frame}>
      <MomentBox
        mode={mode}
        half={frame.fill}
        label={frame.label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
};

/** Holds `YYYY-MM-DD`. */
export const DateField = props => <MomentField mode="date" {...props} />;

/** Holds `HH:mm`. */
export const TimeField = props => <MomentField mode="time" {...props} />;

/** Holds an ISO instant, picked as a day and a time in the organisation's time zone. */
export const DateTimeField = ({ control, name, ...frame }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const day = field.value ? format.dayOf(field.value) : null;
  const time = field.value ? format.time(field.value) : null;
  const change = (onDay, at) =>
    onDay && at && field.onChange(format.instantAt(onDay, at));
  return (
    <Field error={fieldState.error} {...frame}>
      <Row>
        <Column style={{ flex: 3 }}>
          <MomentBox
            mode="date"
            label={t('common.dateOf', { label: frame.label })}
            value={day}
            onChange={picked => change(picked, time ?? END_OF_WORKDAY)}
            invalid={fieldState.invalid}
          />
        </Column>
        <Column style={{ flex: 2 }}>
          <MomentBox
            mode="time"
            label={t('common.timeOf', { label: frame.label })}
            value={time}
            onChange={picked => change(day ?? format.today(), picked)}
            invalid={fieldState.invalid}
          />
        </Column>
      </Row>
    </Field>
  );
};
