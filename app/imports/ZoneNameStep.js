import { zoneChoices } from '../../domain/schemas/imports';
import { Section, useRecordForm } from '../components';
import ColumnField from './ColumnField';
import ColumnsFrame from './ColumnsFrame';

const ZoneNameStep = ({ upload, onConfirm, onRestart }) => {
  const { headings, nameProperty } = upload.outline;
  const form = useRecordForm({
    schema: zoneChoices,
    defaults: upload.values ?? { nameProperty },
    guard: false,
    onSubmit: (choices, values) => onConfirm(values, choices),
  });
  return (
    <ColumnsFrame upload={upload} form={form} onRestart={onRestart}>
      <Section>
        <ColumnField
          control={form.control}
          name="nameProperty"
          headings={headings}
          clearLabel={null}
        />
      </Section>
    </ColumnsFrame>
  );
};

export default ZoneNameStep;
