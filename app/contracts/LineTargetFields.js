import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LINK_FIELDS, TARGET_TYPES } from '../../domain/schemas/contracts';
import {
  Chip,
  ChipRow,
  ChoiceField,
  Column,
  Notice,
  PickerField,
  Section,
  termOptions,
  useOpen,
} from '../components';
import { TARGETS } from './targets';

/** The contract's one link of a type is the obvious target. */
export const obviousTargets = (contract, type) => {
  const linked = contract[LINK_FIELDS[type]];
  return linked.length === 1 ? linked : [];
};

/** A new line takes `multiple` targets, as `targetIds`; a stored one has its `targetId`. */
const LineTargetFields = ({
  form: { control, setValue },
  contract,
  multiple,
}) => {
  const { t } = useTranslation();
  const open = useOpen();
  const name = multiple ? 'targetIds' : 'targetId';
  const [type, chosen] = useWatch({ control, name: ['targetType', name] });
  const linked = contract[LINK_FIELDS[type]];
  const choose = ids =>
    setValue(name, multiple ? ids : (ids[0] ?? null), { shouldDirty: true });
  const allChosen = multiple && chosen.length === linked.length;

  return (
    <Section title={t('contracts.line.where')}>
      <ChoiceField
        control={control}
        name="targetType"
        label={t('contracts.line.targetType')}
        options={termOptions(t, 'targetType', TARGET_TYPES)}
        onPick={picked =>
          picked !== type && choose(obviousTargets(contract, picked))
        }
      />
      {linked.length === 0 && (
        <Notice
          tone="warning"
          message={t(`contracts.line.noneLinked.${type}`)}
          action={{
            title: t('contracts.line.link'),
            onPress: () => open('ContractForm', { id: contract.id }),
          }}
        />
      )}
      <Column gap={0}>
        <PickerField
          key={type}
          control={control}
          name={name}
          multiple={multiple}
          label={t(
            multiple
              ? `contracts.field.${LINK_FIELDS[type]}`
              : `messages.targetType.${type}`,
          )}
          hint={multiple && chosen.length > 1 && t('contracts.line.oneEach')}
          filters={{ contractId: contract.id }}
          emptyHint={t(`contracts.line.noneLinked.${type}`)}
          {...TARGETS[type]}
        />
        {multiple && linked.length > 1 && (
          <ChipRow wrap>
            <Chip
              label={t('contracts.line.allLinked')}
              count={linked.length}
              selected={allChosen}
              onPress={() => choose(allChosen ? [] : linked)}
            />
          </ChipRow>
        )}
      </Column>
    </Section>
  );
};

export default LineTargetFields;
