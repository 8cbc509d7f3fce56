import { useTranslation } from 'react-i18next';
import { containerInput } from '../../domain/schemas/places';
import {
  CONTAINER_STATUSES,
  CONTAINER_TYPES,
  DEFAULT_CAPACITY_L,
} from '../../domain/vocabulary';
import containers from '../../services/api/containers';
import {
  ChoiceField,
  NumberField,
  Section,
  SwitchField,
  termOptions,
  TextField,
} from '../components';
import LocationField from '../map/LocationField';
import { ConditionPill } from '../map/statePills';
import defineRecord from './defineRecord';
import { BLANK_SITE, mapLink, siteFacts, zoneFilter } from './sites';

const typeOptions = t => termOptions(t, 'containerType', CONTAINER_TYPES);

const Fields = ({ form: { control, setValue, watch }, record }) => {
  const { t } = useTranslation();
  return (
    <>
      <Section>
        <TextField
          control={control}
          name="code"
          label={t('records.containers.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="type"
          label={t('records.containers.type')}
          options={typeOptions(t)}
        />
        <NumberField
          optional
          control={control}
          name="capacityL"
          label={t('records.capacity')}
          hint={t('records.containers.capacityHint')}
          unit={t('records.containers.litres')}
          placeholder={String(DEFAULT_CAPACITY_L[watch('type')])}
        />
        <TextField
          optional
          control={control}
          name="sensorId"
          label={t('records.containers.sensor')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {record && (
          <SwitchField
            control={control}
            name="damaged"
            label={t('messages.containerStatus.damaged')}
          />
        )}
      </Section>
      <Section title={t('records.location')}>
        <LocationField control={control} setValue={setValue} />
      </Section>
    </>
  );
};

export default defineRecord({
  resource: containers,
  schema: containerInput,
  texts: 'records.containers',
  icon: 'trash-outline',
  formScreen: 'ContainerForm',
  blank: {
    code: '',
    type: 'bin1100',
    capacityL: null,
    sensorId: '',
    damaged: false,
    ...BLANK_SITE,
  },
  Fields,
  row: (container, tools) => ({
    subtitle: tools.format.line(
      tools.t(`messages.containerType.${container.type}`),
      container.zoneName,
    ),
    trailing: <ConditionPill container={container} />,
  }),
  facts: (container, { t, format }) => [
    [
      t('records.containers.status'),
      t(`messages.containerStatus.${container.status}`),
    ],
    [t('records.containers.fill'), format.percent(container.fillPct)],
    [
      t('records.containers.type'),
      t(`messages.containerType.${container.type}`),
    ],
    [
      t('records.capacity'),
      `${format.number(container.capacityL)} ${t('records.containers.litres')}`,
    ],
    [t('records.containers.sensor'), container.sensorId],
    ...siteFacts(container, { t, format }),
  ],
  filters: t => [
    { name: 'full', label: t('records.containers.atThreshold') },
    zoneFilter(t),
    {
      name: 'type',
      label: t('records.containers.type'),
      options: typeOptions(t),
    },
    {
      name: 'status',
      label: t('records.containers.status'),
      options: termOptions(t, 'containerStatus', CONTAINER_STATUSES),
    },
  ],
  listLinks: t => [
    {
      screen: 'Import',
      icon: 'cloud-upload-outline',
      title: t('records.containers.import'),
    },
  ],
  links: (container, t) => [mapLink(t, { containerId: container.id })],
});
