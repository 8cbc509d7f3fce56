import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChosenLabel from '../pickers/ChosenLabel';
import PickerSheet from '../pickers/PickerSheet';
import Tap from '../Tap';
import Field from './Field';
import ValueBox from './ValueBox';

/** Opens a `PickerSheet`, whose props it takes. `onPick(value, record)` follows each choice. */
const PickerField = ({
  control,
  name,
  label,
  hint,
  optional,
  fill,
  icon,
  placeholder,
  disabled,
  onPick,
  ...picker
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const prompt = placeholder ?? t('common.choose');
  return (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      fill={fill}
      error={fieldState.error}
    >
      <ChosenLabel value={field.value} {...picker}>
        {chosen => (
          <Tap
            label={`${label}: ${chosen ?? prompt}`}
            disabled={disabled}
            onPress={() => setOpen(true)}
          >
            <ValueBox
              text={chosen}
              placeholder={prompt}
              icon={icon}
              invalid={fieldState.invalid}
            />
          </Tap>
        )}
      </ChosenLabel>
      <PickerSheet
        visible={open}
        title={label}
        value={field.value}
        clearLabel={optional && t('common.none')}
        onChange={(value, record) => {
          field.onChange(value);
          onPick?.(value, record);
        }}
        onClose={() => setOpen(false)}
        {...picker}
      />
    </Field>
  );
};

export default PickerField;
