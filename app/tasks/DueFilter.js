import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../domain/time';
import {
  Chip,
  ChoiceMark,
  Icon,
  ListRow,
  MomentPicker,
  Sheet,
  useFormat,
} from '../components';

// First and last day, counted from today.
const PRESETS = {
  today: [0, 0],
  tomorrow: [1, 1],
  yesterday: [-1, -1],
  next7: [0, 6],
  last7: [-6, 0],
};

/** The list's filters for a preset's name or a day. */
export const dueFilters = (due, today) => {
  if (!Object.keys(PRESETS).includes(due)) return { due };
  const [dueFrom, dueTo] = PRESETS[due].map(days => addDays(today, days));
  return { dueFrom, dueTo };
};

const DueFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const sheet = useRef(null);
  const label = t('tasks.filter.due');
  const day = /^\d{4}-\d\d-\d\d$/.test(value) ? value : null;
  const chosen = day
    ? format.day(day)
    : PRESETS[value] && t(`tasks.due.${value}`);
  const pick = due => {
    sheet.current.dismiss();
    onChange(due);
  };

  return (
    <>
      <Chip
        role="button"
        endIcon="chevron-down"
        label={chosen ?? label}
        accessibilityLabel={chosen ? `${label}: ${chosen}` : label}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        ref={sheet}
        flush
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
      >
        {[undefined, ...Object.keys(PRESETS)].map(preset => (
          <ListRow
            key={preset ?? 'all'}
            role="radio"
            aria-checked={preset === value}
            title={preset ? t(`tasks.due.${preset}`) : t('common.all')}
            trailing={<ChoiceMark selected={preset === value} />}
            onPress={() => pick(preset)}
          />
        ))}
        <MomentPicker
          mode="date"
          value={day}
          label={t('tasks.due.pick')}
          onChange={pick}
        >
          <ListRow
            title={t('tasks.due.pick')}
            subtitle={day && format.date(day)}
            trailing={
              day ? (
                <ChoiceMark selected />
              ) : (
                <Icon name="calendar-outline" size={24} color="muted" />
              )
            }
          />
        </MomentPicker>
      </Sheet>
    </>
  );
};

export default DueFilter;
