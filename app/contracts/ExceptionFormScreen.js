import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { laterDay } from '../../domain/schedule';
import {
  EXCEPTION_ACTIONS,
  exceptionInput,
} from '../../domain/schemas/contracts';
import { addDays } from '../../domain/time';
import contracts from '../../services/api/contracts';
import scheduleExceptions from '../../services/api/scheduleExceptions';
import {
  ChoiceField,
  FormFooter,
  Notice,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
  useFormat,
  useRecordForm,
} from '../components';
import { editedFields } from '../records/edits';
import useRemoval from '../records/useRemoval';
import WhenLoaded from '../records/WhenLoaded';
import DayRangeFields from './DayRangeFields';
import { EXCEPTION_LOOK } from './exceptionWords';
import WindowFields from './WindowFields';

const AFTER_IFTAR = { windowStart: '21:00', windowEnd: '03:00' };

/** `season` holds the fields of a suggested Ramadan or Eid. */
const ExceptionForm = ({ contract, exception, season, navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const remove = useRemoval(scheduleExceptions);
  const [opened] = useState(exception);
  const firstDay = laterDay(addDays(format.today(), 1), contract.startDate);
  const given = opened ?? {
    contractId: contract.id,
    label: '',
    from: firstDay,
    to: firstDay,
    action: 'skip',
    ...season,
  };

  const form = useRecordForm({
    schema: exceptionInput,
    defaults: given.windowStart ? given : { ...given, ...AFTER_IFTAR },
    onSubmit: async body => {
      await dispatch(
        opened
          ? scheduleExceptions.update(opened.id, editedFields(body, opened))
          : scheduleExceptions.create(body),
      );
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const action = useWatch({ control, name: 'action' });

  const deleteException = async () => {
    const removed = await remove(opened, {
      title: t('records.deleteQuestion', { name: opened.label }),
      message: t('contracts.exception.deleteWarning'),
    });
    if (!removed) return;
    form.allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen
      title={t(opened ? 'contracts.exception.edit' : 'contracts.exception.add')}
      subtitle={contract.number}
      actions={[
        opened && {
          icon: 'trash-outline',
          color: 'danger',
          label: t('common.delete'),
          writes: true,
          onPress: deleteException,
        },
      ]}
      footer={<FormFooter form={form} />}
    >
      <Section>
        <TextField
          control={control}
          name="label"
          label={t('records.name')}
          placeholder={t('contracts.exception.example')}
        />
        <DayRangeFields control={control} />
        {season.from && (
          <Text variant="caption" color="muted">
            {t('contracts.exception.sighting')}
          </Text>
        )}
      </Section>
      <Section title={t('contracts.exception.onTheseDays')}>
        <ChoiceField
          tiles
          control={control}
          name="action"
          hint={t(`contracts.exception.${action}Hint`)}
          options={EXCEPTION_ACTIONS.map(value => ({
            value,
            label: t(`contracts.exception.${value}`),
            ...EXCEPTION_LOOK[value],
          }))}
        />
        {action === 'window' && <WindowFields control={control} />}
      </Section>
      {contract.status === 'active' && (
        <Notice message={t('contracts.planChangeNote')} />
      )}
    </Screen>
  );
};

const ExceptionFormScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { contractId, id, ...season } = route.params;
  const contractQuery = contracts.useOne(contractId);
  const exceptionQuery = scheduleExceptions.useOne(id);
  return (
    <WhenLoaded
      title={t('contracts.exception.title')}
      queries={[contractQuery, id && exceptionQuery]}
    >
      {(contract, exception) => (
        <ExceptionForm
          contract={contract}
          exception={exception}
          season={season}
          navigation={navigation}
        />
      )}
    </WhenLoaded>
  );
};

export default ExceptionFormScreen;
