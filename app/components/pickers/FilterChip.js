import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import ChosenLabel from './ChosenLabel';
import PickerSheet from './PickerSheet';

/** A chip that shows its choice and opens a `PickerSheet`, whose props it takes. */
const FilterChip = ({ label, icon, ...picker }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChosenLabel {...picker}>
        {chosen => (
          <Chip
            role="button"
            icon={icon}
            endIcon="chevron-down"
            label={chosen ?? label}
            accessibilityLabel={chosen ? `${label}: ${chosen}` : label}
            selected={chosen !== null}
            onPress={() => setOpen(true)}
          />
        )}
      </ChosenLabel>
      <PickerSheet
        visible={open}
        title={label}
        clearLabel={t('common.all')}
        onClose={() => setOpen(false)}
        {...picker}
      />
    </>
  );
};

export default FilterChip;
