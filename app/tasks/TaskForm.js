import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, taskInput } from '../../domain/schemas/tasks';
import { PRIORITIES, SERVICE_TYPES } from '../../domain/vocabulary';
import contracts from '../../services/api/contracts';
import {
  ChoiceField,
  FormFooter,
  Notice,
  PickerField,
  Screen,
  Section,
  showToast,
  termOptions,
  TextField,
  useRecordForm,
} from '../components';
import { SERVICE_TYPE_LOOK } from '../config/looks';
import AssigneeField, {
  assigneeDefaults,
  toAssigneeInput,
} from './AssigneeField';
import { suggestTitle } from './drafts';
import DueField from './DueField';
import SiteFields, { SITES } from './SiteFields';
import { contractRow } from './TaskFilters';
import useSaveTask from './useSaveTask';

const defaultsOf = draft => {
  const siteKind = Object.keys(SITES).find(kind => draft[`${kind}Id`]);
  return {
    ...Object.fromEntries(
      Object.keys(taskInput.shape).map(field => [field, draft[field] ?? null]),
    ),
    ...assigneeDefaults(draft),
    siteKind: siteKind ?? 'zone',
  };
};

/** Edits `task`, or makes one from `draft`, perhaps as a redo of `original`. */
const TaskForm = ({ title, task, draft = task, original }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveTask(task);
  const form = useRecordForm({
    schema: taskInput,
    defaults: defaultsOf(draft),
    toInput: toAssigneeInput,
    onSubmit: async body => {
      await save(body);
      showToast(t(task ? 'common.saved' : 'tasks.form.created'));
      navigation.goBack();
    },
  });
  const { control } = form;

  // The title follows the site and the service until someone types their own.
  const suggested = useRef({
    site: task ? null : draft.site,
    title: draft.site && !task ? draft.title : '',
  });
  const suggest = (site = suggested.current.site) => {
    const untouched = ['', suggested.current.title].includes(
      form.getValues('title'),
    );
    suggested.current = {
      site,
      title: suggestTitle(t, form.getValues('serviceType'), site),
    };
    if (untouched) form.setValue('title', suggested.current.title);
  };

  return (
    <Screen
      title={title}
      subtitle={task?.reference}
      footer={
        <FormFooter
          form={form}
          title={task ? undefined : t('tasks.form.create')}
        />
      }
    >
      {original && (
        <Notice
          icon="refresh"
          title={t('tasks.form.redoOf', { reference: original.reference })}
          message={t('tasks.form.redoHint')}
        />
      )}
      <Section title={t('tasks.form.what')}>
        <TextField
          control={control}
          name="title"
          label={t('tasks.form.title')}
          placeholder={t('tasks.form.titleExample')}
        />
        <ChoiceField
          tiles
          control={control}
          name="serviceType"
          label={t('tasks.filter.serviceType')}
          options={termOptions(
            t,
            'serviceType',
            SERVICE_TYPES,
            SERVICE_TYPE_LOOK,
          )}
          onPick={() => suggest()}
        />
        <ChoiceField
          control={control}
          name="priority"
          label={t('tasks.filter.priority')}
          options={termOptions(t, 'priority', PRIORITIES)}
        />
      </Section>
      <Section title={t('tasks.form.where')}>
        <SiteFields form={form} editing={Boolean(task)} onSite={suggest} />
      </Section>
      <Section title={t('tasks.form.who')}>
        <AssigneeField
          control={control}
          label={t('tasks.filter.assigneeId')}
          zoneId={form.watch('zoneId')}
          optional={!task?.assigneeName}
          hint={t('tasks.form.assigneeHint')}
        />
        <DueField form={form} />
      </Section>
      <Section title={t('tasks.form.more')}>
        <PickerField
          optional
          control={control}
          name="contractId"
          label={t('tasks.filter.contractId')}
          icon="document-text-outline"
          resource={contracts}
          filters={{ status: 'active' }}
          rowOf={contractRow}
          emptyHint={t('tasks.form.noContracts')}
          disabled={Boolean(task?.serviceLineId)}
          hint={t(
            task?.serviceLineId
              ? 'messages.field.set_by_schedule'
              : 'tasks.form.contractHint',
          )}
        />
        <TextField
          optional
          multiline
          control={control}
          name="description"
          label={t('tasks.form.description')}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Section>
    </Screen>
  );
};

export default TaskForm;
