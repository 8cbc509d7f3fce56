import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { nextTerm } from '../../domain/contractTerm';
import { riyalsText } from '../../domain/money';
import { renewalInput } from '../../domain/schemas/contracts';
import { renewContract } from '../../services/api/contracts';
import {
  FormFooter,
  Sheet,
  showToast,
  useOpen,
  useRecordForm,
} from '../components';
import NumberAndValueFields, { withHalalas } from './NumberAndValueFields';
import TermFields from './TermFields';

const RenewSheet = ({ contract, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const term = nextTerm(contract);
  const form = useRecordForm({
    schema: renewalInput,
    defaults: {
      ...term,
      number: `${contract.number.replace(/\/\d{4}$/, '')}/${term.startDate.slice(0, 4)}`,
      valueHalalas: riyalsText(contract.valueHalalas),
    },
    toInput: withHalalas,
    guard: false,
    onSubmit: async body => {
      const { id } = await dispatch(renewContract(contract.id, body));
      onClose();
      open('ContractDetail', { id, tab: 'schedule' });
      showToast(t('contracts.renew.done'));
    },
  });
  return (
    <Sheet
      title={t('contracts.renew.title', { number: contract.number })}
      subtitle={t('contracts.renew.explained')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<FormFooter form={form} title={t('contracts.renew.submit')} />}
    >
      <NumberAndValueFields control={form.control} />
      <TermFields form={form} />
    </Sheet>
  );
};

export default RenewSheet;
