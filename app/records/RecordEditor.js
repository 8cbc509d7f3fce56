import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSession } from '../../services/session';
import {
  askToConfirm,
  FormFooter,
  Screen,
  showToast,
  useRecordForm,
} from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { editedFields } from './edits';
import RecordLinks from './RecordLinks';
import useRemoval from './useRemoval';

const fieldsOf = (blank, record) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => [
      name,
      record?.[name] ?? empty,
    ]),
  );

const RecordEditor = ({ definition, record, given, navigation }) => {
  const { resource, schema, texts, blank, removable, Fields, Created } =
    definition;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const remove = useRemoval(resource);
  const { settings } = useSession();
  const [opened] = useState(() =>
    fieldsOf(blank, record ?? { ...definition.presets?.(settings), ...given }),
  );
  const [created, setCreated] = useState(null);

  // What was typed is compared, since the schema fills in what was left blank.
  const edited = (body, values) =>
    Object.fromEntries(
      Object.keys(editedFields(values, opened)).map(name => [name, body[name]]),
    );
  const write = body =>
    dispatch(record ? resource.update(record.id, body) : resource.create(body));
  const writeOrAsk = body =>
    write(body).catch(async error => {
      const insists =
        error.code === 'outside_zone' &&
        (await askToConfirm({
          title: error.message,
          message: t('records.outsideZoneHint'),
          confirmLabel: t('records.saveAnyway'),
        }));
      if (!insists) throw error;
      return write({ ...body, allowOutsideZone: true });
    });

  const form = useRecordForm({
    schema,
    defaults: opened,
    onSubmit: async (body, values) => {
      const saved = await writeOrAsk(record ? edited(body, values) : body);
      if (!record && Created) return setCreated(saved);
      showToast(t('common.saved'));
      return navigation.goBack();
    },
  });

  const removeAndLeave = async () => {
    if (!(await remove(record))) return;
    form.allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen
      title={record ? nameOf(record) : t(`${texts}.add`)}
      actions={[
        record &&
          removable && {
            icon: 'trash-outline',
            color: 'danger',
            label: t('common.delete'),
            writes: true,
            onPress: removeAndLeave,
          },
      ]}
      footer={<FormFooter form={form} />}
    >
      <Fields form={form} record={record} />
      {record && <RecordLinks definition={definition} record={record} />}
      {created && (
        <Created record={created} onClose={() => navigation.goBack()} />
      )}
    </Screen>
  );
};

export default RecordEditor;
