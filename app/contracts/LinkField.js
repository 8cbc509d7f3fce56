import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LINK_FIELDS } from '../../domain/schemas/contracts';
import zones from '../../services/api/zones';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  PickerField,
  showToast,
  useAction,
} from '../components';
import { TARGETS } from './targets';

/** Picks what a contract links of one target type; one tap takes all of them in a linked zone. */
const LinkField = ({ form: { control, getValues, setValue }, type }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const name = LINK_FIELDS[type];
  const [chosen, zoneIds] = useWatch({ control, name: [name, 'zoneIds'] });
  const offered = zones
    .useAll()
    .items.filter(zone => type !== 'zone' && zoneIds.includes(zone.id));
  const choose = ids => setValue(name, ids, { shouldDirty: true });

  const addAllIn = zone =>
    run(async () => {
      const { items } = await dispatch(
        TARGETS[type].resource.endpoints.all.initiate(
          { filters: { zoneId: zone.id } },
          { subscribe: false, forceRefetch: true },
        ),
      ).unwrap();
      const before = getValues(name);
      const after = [...new Set([...before, ...items.map(item => item.id)])];
      choose(after);
      const count = after.length - before.length;
      showToast(
        count > 0
          ? t('contracts.links.added', { count })
          : t('contracts.links.nothingNew', { zone: zone.name }),
      );
    });

  return (
    <Column gap={0}>
      <PickerField
        multiple
        control={control}
        name={name}
        label={t(`contracts.field.${name}`)}
        placeholder={t('common.none')}
        header={
          chosen.length > 0 && (
            <Button
              variant="plain"
              title={t('contracts.links.clear')}
              onPress={() => choose([])}
            />
          )
        }
        {...TARGETS[type]}
      />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map(zone => (
            <Chip
              key={zone.id}
              icon="add"
              label={t('contracts.links.allIn', { zone: zone.name })}
              accessibilityLabel={t(`contracts.links.allOf.${type}`, {
                zone: zone.name,
              })}
              disabled={busy}
              onPress={() => addAllIn(zone)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
};

export default LinkField;
