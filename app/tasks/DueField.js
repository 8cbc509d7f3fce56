import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  DateTimeField,
  useFormat,
  useNow,
} from '../components';
import { space } from '../config/theme';
import { dueChoices } from './drafts';

const DueField = ({ form }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const dueAt = form.watch('dueAt');
  return (
    <Column gap={space.xs}>
      <DateTimeField
        control={form.control}
        name="dueAt"
        label={t('tasks.filter.due')}
        hint={Date.parse(dueAt) < now && t('tasks.form.pastDue')}
      />
      <ChipRow wrap>
        {Object.entries(dueChoices(format, now)).map(([name, instant]) => (
          <Chip
            key={name}
            label={t(`tasks.form.due.${name}`)}
            selected={instant === dueAt}
            onPress={() =>
              form.setValue('dueAt', instant, { shouldDirty: true })
            }
          />
        ))}
      </ChipRow>
    </Column>
  );
};

export default DueField;
