import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { termEnd } from '../../domain/contractTerm';
import { riyalsText } from '../../domain/money';
import {
  CONTRACT_MOVES,
  contractInput,
  TARGET_TYPES,
} from '../../domain/schemas/contracts';
import contracts from '../../services/api/contracts';
import {
  ChoiceField,
  FormFooter,
  Screen,
  Section,
  showToast,
  termOptions,
  useFormat,
  useRecordForm,
} from '../components';
import { CONTRACT_STATUS_LOOK } from '../config/looks';
import { editedFields } from '../records/edits';
import WhenLoaded from '../records/WhenLoaded';
import AgreementFields from './AgreementFields';
import LinkField from './LinkField';
import { withHalalas } from './NumberAndValueFields';
import TermFields from './TermFields';
import useStatusMove from './useStatusMove';

const blankContract = today => ({
  number: '',
  beneficiaryId: null,
  valueHalalas: '',
  startDate: today,
  endDate: termEnd(today, 12),
  status: 'draft',
  zoneIds: [],
  facilityIds: [],
  containerIds: [],
  routeIds: [],
});

const ContractForm = ({ contract, navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const [opened] = useState(contract);
  const { confirm } = useStatusMove(contract);

  const create = async body => {
    const { id } = await dispatch(contracts.create(body));
    navigation.replace('ContractDetail', { id, tab: 'schedule' });
  };

  const update = async body => {
    const edits = editedFields(body, opened);
    if (edits.status && !(await confirm(edits.status))) return false;
    await dispatch(contracts.update(contract.id, edits));
    showToast(t('common.saved'));
    return navigation.goBack();
  };

  const form = useRecordForm({
    schema: contractInput,
    defaults: opened
      ? { ...opened, valueHalalas: riyalsText(opened.valueHalalas) }
      : blankContract(format.today()),
    toInput: withHalalas,
    onSubmit: opened ? update : create,
  });
  const { control } = form;
  const status = opened?.status ?? 'draft';

  return (
    <Screen
      title={t(opened ? 'contracts.edit' : 'contracts.add')}
      subtitle={opened?.number}
      footer={<FormFooter form={form} />}
    >
      <AgreementFields form={form} />
      {status !== 'ended' && (
        <Section title={t('contracts.term')}>
          <TermFields form={form} />
          <ChoiceField
            control={control}
            name="status"
            label={t('contracts.field.status')}
            hint={t('contracts.statusHint')}
            options={termOptions(
              t,
              'contractStatus',
              [status, ...CONTRACT_MOVES[status]],
              CONTRACT_STATUS_LOOK,
            )}
          />
        </Section>
      )}
      <Section
        title={t('contracts.links.title')}
        hint={t('contracts.links.hint')}
      >
        {TARGET_TYPES.map(type => (
          <LinkField key={type} form={form} type={type} />
        ))}
      </Section>
    </Screen>
  );
};

const ContractFormScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = contracts.useOne(id);
  return (
    <WhenLoaded title={t('contracts.edit')} queries={[id && query]}>
      {contract => <ContractForm contract={contract} navigation={navigation} />}
    </WhenLoaded>
  );
};

export default ContractFormScreen;
