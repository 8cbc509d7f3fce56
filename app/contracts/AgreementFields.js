import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import beneficiaries from '../../services/api/beneficiaries';
import { PickerField, Section, useOpen } from '../components';
import NumberAndValueFields from './NumberAndValueFields';

/** A button that opens the beneficiary form; the one saved there is then chosen. */
const useNewBeneficiary = setValue => {
  const open = useOpen();
  const { items, isLoading } = beneficiaries.useAll();
  const known = useRef(null);
  useEffect(() => {
    const added =
      known.current && items.find(({ id }) => !known.current.has(id));
    if (!added) return;
    known.current = null;
    setValue('beneficiaryId', added.id, { shouldDirty: true });
  }, [items, setValue]);
  useFocusEffect(
    useCallback(() => {
      known.current = null;
    }, []),
  );
  return {
    disabled: isLoading,
    onPress: () => {
      known.current = new Set(items.map(({ id }) => id));
      open('BeneficiaryForm');
    },
  };
};

const AgreementFields = ({ form: { control, setValue } }) => {
  const { t } = useTranslation();
  const addBeneficiary = useNewBeneficiary(setValue);
  return (
    <Section
      title={t('contracts.agreement')}
      action={{ title: t('beneficiaries.add'), icon: 'add', ...addBeneficiary }}
    >
      <PickerField
        control={control}
        name="beneficiaryId"
        label={t('contracts.field.beneficiaryName')}
        icon="briefcase-outline"
        resource={beneficiaries}
        rowOf={({ type }) => ({
          subtitle: t(`messages.beneficiaryType.${type}`),
        })}
        emptyHint={t('contracts.noBeneficiaryHint')}
      />
      <NumberAndValueFields control={control} />
    </Section>
  );
};

export default AgreementFields;
