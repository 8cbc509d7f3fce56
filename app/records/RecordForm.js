import { useTranslation } from 'react-i18next';
import { Fact, Notice, Screen, Section, useFormat } from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';
import { useRole } from '../navigation/useOpen';
import RecordEditor from './RecordEditor';
import RecordLinks from './RecordLinks';
import WhenLoaded from './WhenLoaded';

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
          <RecordLinks definition={definition} record={record} />
        </>
      )}
      <Notice icon="lock-closed-outline" message={t('admin.adminsOnly')} />
    </Screen>
  );
};

/** A record's page: its form for those who may write it, and its facts for the others. */
const RecordForm = ({ definition, route, navigation }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = definition.resource.useOne(id);
  const Body = definition.writers.includes(useRole()) ? RecordEditor : Viewer;
  return (
    <WhenLoaded title={t(`${definition.texts}.title`)} queries={[id && query]}>
      {record => (
        <Body
          definition={definition}
          record={record}
          given={route.params}
          navigation={navigation}
        />
      )}
    </WhenLoaded>
  );
};

export default RecordForm;
