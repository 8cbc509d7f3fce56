import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { checkDayRange, day } from '../../domain/schemas/fields';
import useFormat from '../i18n/useFormat';
import Chip from './Chip';
import ChipRow from './ChipRow';
import { DateField } from './forms/dateFields';
import FormFooter from './forms/FormFooter';
import useRecordForm from './forms/useRecordForm';
import { RANGE_PRESETS } from './months';
import Sheet from './Sheet';
import useNow from './useNow';

const rangeInput = z.object({ from: day, to: day }).superRefine(checkDayRange);

/** `[{from, to, preset}, setRange]`. A preset moves on with the organisation's day. */
export const useDateRange = (start = { preset: 'last7' }) => {
  const format = useFormat();
  const today = format.today(useNow());
  const [chosen, choose] = useState(start);
  const { preset } = chosen;
  return [
    preset ? { ...RANGE_PRESETS[preset](today), preset } : chosen,
    choose,
  ];
};

const CustomRangeSheet = ({ value: { from, to }, onChange, onClose }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: rangeInput,
    defaults: { from, to },
    guard: false,
    onSubmit: range => {
      onChange({ ...range, preset: null });
      onClose();
    },
  });
  return (
    <Sheet
      title={t('common.range.title')}
      onClose={onClose}
      footer={
        <FormFooter form={form} title={t('common.apply')} writes={false} />
      }
    >
      <DateField
        control={form.control}
        name="from"
        label={t('common.range.from')}
      />
      <DateField
        control={form.control}
        name="to"
        label={t('common.range.to')}
      />
    </Sheet>
  );
};

/** Preset chips and a custom range. */
const DateRangePicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const custom = !value.preset;
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon="calendar-outline"
          label={
            custom
              ? format.range(value.from, value.to)
              : t('common.range.custom')
          }
          selected={custom}
          onPress={() => setEditing(true)}
        />
        {Object.keys(RANGE_PRESETS).map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`common.range.${preset}`)}
            selected={preset === value.preset}
            onPress={() => onChange({ preset })}
          />
        ))}
      </ChipRow>
      {editing && (
        <CustomRangeSheet
          value={value}
          onChange={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
};

export default DateRangePicker;
