import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSession } from '../../services/session';
import {
  askToConfirm,
  Fact,
  FormFooter,
  ListRow,
  Loaded,
  MenuGroup,
  Notice,
  Screen,
  Section,
  showToast,
  useAction,
  useCanOpen,
  useFormat,
  useOpen,
  useRecordForm,
} from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { useRole } from '../navigation/useOpen';

const fieldsOf = (blank, record) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => [
      name,
      record?.[name] ?? empty,
    ]),
  );

// Only what was edited is sent, so that a colleague's change to another field stands.
const editedIn = (body, values, opened) =>
  Object.fromEntries(
    Object.keys(opened)
      .filter(
        name => JSON.stringify(values[name]) !== JSON.stringify(opened[name]),
      )
      .map(name => [name, body[name]]),
  );

const Links = ({ definition, record }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const canOpen = useCanOpen();
  const links = (definition.links?.(record, t) ?? []).filter(
    link => link && canOpen(link.screen),
  );
  return (
    <MenuGroup>
      {links.map(({ screen, params, ...row }) => (
        <ListRow key={screen} onPress={() => open(screen, params)} {...row} />
      ))}
    </MenuGroup>
  );
};

const Editor = ({ definition, record, navigation }) => {
  const { resource, schema, texts, blank, removable, Fields, Created } =
    definition;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const { settings } = useSession();
  const [opened] = useState(() =>
    fieldsOf(blank, record ?? definition.presets?.(settings)),
  );
  const [created, setCreated] = useState(null);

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
      const saved = await writeOrAsk(
        record ? editedIn(body, values, opened) : body,
      );
      if (!record && Created) return setCreated(saved);
      showToast(t('common.saved'));
      return navigation.goBack();
    },
  });

  const remove = async () => {
    const sure = await askToConfirm({
      title: t('records.deleteQuestion', { name: nameOf(record) }),
      message: t('records.deleteWarning'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!sure) return;
    await run(async () => {
      await dispatch(resource.remove(record.id));
      form.allowLeaving();
      navigation.goBack();
    }, t('records.deleted'));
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
            disabled: busy,
            onPress: remove,
          },
      ]}
      footer={<FormFooter form={form} />}
    >
      <Fields form={form} record={record} />
      {record && <Links definition={definition} record={record} />}
      {created && (
        <Created record={created} onClose={() => navigation.goBack()} />
      )}
    </Screen>
  );
};

const Viewer = ({ definition, record }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={record ? nameOf(record) : t(`${definition.texts}.add`)}>
      {record && (
        <>
          <Section>
            {definition.facts(record, { t, format }).map(([label, value]) => (
              <Fact key={label} label={label} value={value} />
            ))}
          </Section>
          <Links definition={definition} record={record} />
        </>
      )}
      <Notice icon="lock-closed-outline" message={t('admin.adminsOnly')} />
    </Screen>
  );
};

const RecordForm = ({ definition, route, navigation }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = definition.resource.useOne(id);
  const Body = definition.writers.includes(useRole()) ? Editor : Viewer;

  // A record deleted while it is open stays on screen, and what was typed with it.
  const [record, setRecord] = useState(query.record);
  if (query.record && query.record !== record) setRecord(query.record);

  if (id && !record) {
    return (
      <Screen title={t(`${definition.texts}.title`)}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <Body definition={definition} record={record} navigation={navigation} />
  );
};

export default RecordForm;
