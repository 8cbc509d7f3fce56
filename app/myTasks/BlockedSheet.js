import { useTranslation } from 'react-i18next';
import { blockedInput } from '../../domain/schemas/fieldWork';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/tasks';
import {
  Button,
  Icon,
  Notice,
  Row,
  Sheet,
  Tap,
  Text,
  TextField,
  useRecordForm,
} from '../components';
import { radius, space, themedStyles } from '../config/theme';

const REASON_ICONS = {
  road: 'remove-circle-outline',
  parked: 'car-outline',
  locked: 'lock-closed-outline',
  missing: 'help-circle-outline',
  damaged: 'build-outline',
  unsafe: 'warning-outline',
  breakdown: 'construct-outline',
  truckFull: 'bus-outline',
};

const Reason = ({ icon, label, chosen, onPress }) => {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      label={label}
      onPress={onPress}
      style={[styles.reason, chosen && styles.chosen]}
    >
      <Icon name={icon} size={24} color={chosen ? 'brand' : 'muted'} />
      <Text
        variant="label"
        color={chosen ? 'brand' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
};

const OpenBlockedSheet = ({ steps }) => {
  const { t } = useTranslation();
  const close = () => steps.setBlocking(null);
  const form = useRecordForm({
    schema: blockedInput,
    defaults: { note: '' },
    guard: false,
    onSubmit: ({ note }) => steps.block(note).then(close),
  });
  const note = form.watch('note');
  const reasons = Object.entries(REASON_ICONS).map(([name, icon]) => ({
    icon,
    label: t(`myTasks.blocked.reason.${name}`),
  }));

  const typed =
    note.trim() !== '' && !reasons.some(({ label }) => label === note);

  return (
    <Sheet
      title={t('myTasks.blocked.title')}
      subtitle={steps.blocking.title}
      unsaved={typed}
      onClose={close}
      footer={
        <Button
          large
          icon="hand-left"
          title={t('myTasks.blocked.submit')}
          onPress={form.submit}
        />
      }
    >
      <Row
        wrap
        align="stretch"
        role="radiogroup"
        aria-label={t('myTasks.blocked.presets')}
      >
        {reasons.map(reason => (
          <Reason
            key={reason.icon}
            chosen={reason.label === note}
            onPress={() => form.setValue('note', reason.label)}
            {...reason}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="note"
        label={t('myTasks.blocked.field')}
        placeholder={t('myTasks.blocked.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        onSubmitEditing={form.submit}
      />
      {form.failure && !form.formState.errors.note && (
        <Notice tone="danger" message={form.failure} />
      )}
    </Sheet>
  );
};

/** Asks why the task that `useSteps` is `blocking` cannot be done. */
const BlockedSheet = ({ steps }) =>
  steps.blocking && <OpenBlockedSheet steps={steps} />;

const useStyles = themedStyles(({ colors, tones }) => ({
  reason: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
  label: { flex: 1 },
}));

export default BlockedSheet;
