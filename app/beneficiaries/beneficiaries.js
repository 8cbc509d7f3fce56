import { useTranslation } from 'react-i18next';
import {
  BENEFICIARY_TYPES,
  beneficiaryInput,
} from '../../domain/schemas/contracts';
import beneficiaries from '../../services/api/beneficiaries';
import contracts from '../../services/api/contracts';
import {
  ChoiceField,
  ContractStatusPill,
  ListRow,
  MenuGroup,
  Section,
  termOptions,
  TextField,
  useFormat,
  useOpen,
} from '../components';
import { STAFF } from '../navigation/roles';
import defineRecord from '../records/defineRecord';

const TheirContracts = ({ beneficiaryId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { items } = contracts.useAll({ beneficiaryId });
  return (
    <MenuGroup title={t('common.screen.Contracts')}>
      {items.map(({ id, number, startDate, endDate, status }) => (
        <ListRow
          key={id}
          chevron
          title={number}
          subtitle={format.range(startDate, endDate)}
          trailing={<ContractStatusPill status={status} />}
          onPress={() => open('ContractDetail', { id })}
        />
      ))}
    </MenuGroup>
  );
};

const Fields = ({ form: { control }, record }) => {
  const { t } = useTranslation();
  return (
    <>
      <Section>
        <TextField control={control} name="name" label={t('records.name')} />
        <ChoiceField
          control={control}
          name="type"
          label={t('beneficiaries.type')}
          options={termOptions(t, 'beneficiaryType', BENEFICIARY_TYPES)}
        />
        <TextField
          optional
          control={control}
          name="contactLabel"
          label={t('beneficiaries.contact')}
          hint={t('beneficiaries.contactHint')}
        />
        <TextField
          optional
          multiline
          control={control}
          name="notes"
          label={t('beneficiaries.notes')}
        />
      </Section>
      {record && <TheirContracts beneficiaryId={record.id} />}
    </>
  );
};

export default defineRecord({
  resource: beneficiaries,
  schema: beneficiaryInput,
  writers: STAFF,
  texts: 'beneficiaries',
  icon: 'briefcase-outline',
  formScreen: 'BeneficiaryForm',
  blank: { name: '', type: 'municipality', contactLabel: '', notes: '' },
  Fields,
  row: ({ type, contactLabel }, { t, format }) => ({
    subtitle: format.line(t(`messages.beneficiaryType.${type}`), contactLabel),
  }),
});
