import { useTranslation } from 'react-i18next';
import { COLUMN_FIELDS, containerChoices } from '../../domain/schemas/imports';
import { CONTAINER_TYPES } from '../../domain/vocabulary';
import zones from '../../services/api/zones';
import {
  ChoiceField,
  PickerField,
  Section,
  termOptions,
  useRecordForm,
} from '../components';
import ColumnField from './ColumnField';
import ColumnsFrame from './ColumnsFrame';

const NOTHING_CHOSEN = Object.fromEntries(
  [...COLUMN_FIELDS, 'defaultType', 'zoneId'].map(field => [field, null]),
);

const ContainerColumnsStep = ({ upload, onConfirm, onRestart }) => {
  const { t } = useTranslation();
  const { headings, columns: suggested, hasGeometry } = upload.outline;
  const form = useRecordForm({
    schema: containerChoices(hasGeometry),
    defaults: upload.values ?? { ...NOTHING_CHOSEN, ...suggested },
    guard: false,
    onSubmit: ({ defaultType, zoneId, ...columns }, values) =>
      onConfirm(values, { columns, type: defaultType, zoneId }),
  });
  const { control } = form;
  const [lat, lng] = form.watch(['lat', 'lng']);
  const column = { control, headings };

  const defaults = (
    <Section title={t('imports.defaults')}>
      <ChoiceField
        control={control}
        name="defaultType"
        label={t('imports.field.defaultType')}
        options={termOptions(t, 'containerType', CONTAINER_TYPES)}
      />
      <PickerField
        optional
        control={control}
        name="zoneId"
        label={t('imports.field.zoneId')}
        hint={t('imports.zoneHint')}
        resource={zones}
      />
    </Section>
  );

  return (
    <ColumnsFrame upload={upload} form={form} onRestart={onRestart}>
      {/* With no type column a type must be chosen, so that comes first. */}
      {!suggested.type && defaults}
      <Section title={t('imports.columns')} hint={t('imports.columnsHint')}>
        <ColumnField
          {...column}
          name="code"
          emptyHint={t('imports.madeUpCodes')}
        />
        {!hasGeometry && (
          <>
            <ColumnField {...column} name="lat" />
            <ColumnField {...column} name="lng" />
            {!(lat && lng) && (
              <ColumnField
                {...column}
                name="location"
                onPick={() => form.clearErrors(['lat', 'lng'])}
              />
            )}
          </>
        )}
        <ColumnField
          {...column}
          name="type"
          onPick={() => form.clearErrors('defaultType')}
        />
        <ColumnField
          {...column}
          name="capacityL"
          emptyHint={t('imports.capacityFollows')}
        />
        <ColumnField {...column} name="sensorId" />
      </Section>
      {suggested.type && defaults}
    </ColumnsFrame>
  );
};

export default ContainerColumnsStep;
