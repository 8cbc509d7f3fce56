import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeLine } from '../../domain/scheduleWords';
import {
  lineTiming,
  LINK_FIELDS,
  serviceLineInput,
  serviceLinesInput,
  TARGET_TYPES,
} from '../../domain/schemas/contracts';
import { PRIORITIES, SERVICE_TYPES } from '../../domain/vocabulary';
import contracts from '../../services/api/contracts';
import serviceLines, { addServiceLines } from '../../services/api/serviceLines';
import teams from '../../services/api/teams';
import {
  ChoiceField,
  FormFooter,
  Notice,
  PickerField,
  Screen,
  Section,
  showToast,
  termOptions,
  Text,
  useRecordForm,
} from '../components';
import ChosenLabel from '../components/pickers/ChosenLabel';
import { SERVICE_TYPE_LOOK } from '../config/looks';
import { editedFields } from '../records/edits';
import WhenLoaded from '../records/WhenLoaded';
import LineTargetFields, { obviousTargets } from './LineTargetFields';
import LineTimingFields from './LineTimingFields';
import { TARGETS } from './targets';
import useWords from './useWords';

const blankLine = contract => {
  const targetType =
    TARGET_TYPES.find(type => contract[LINK_FIELDS[type]].length > 0) ?? 'zone';
  return {
    contractId: contract.id,
    serviceType: 'collection',
    targetType,
    targetIds: obviousTargets(contract, targetType),
    frequency: 'daily',
    weekdays: [],
    dayOfMonth: null,
    windowStart: '06:00',
    windowEnd: '14:00',
    teamId: null,
    priority: 'normal',
  };
};

const Sentence = ({ control }) => {
  const words = useWords();
  const line = useWatch({ control });
  const { record: team } = teams.useOne(line.teamId);
  if (!lineTiming.safeParse(line).success) return null;
  return (
    <ChosenLabel
      resource={TARGETS[line.targetType].resource}
      value={line.targetIds ?? line.targetId}
    >
      {targetName => (
        <Text
          variant="caption"
          weight="medium"
          align="center"
          numberOfLines={2}
        >
          {describeLine({ ...line, targetName, teamName: team?.name }, words)}
        </Text>
      )}
    </ChosenLabel>
  );
};

const LineForm = ({ contract, line, navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [opened] = useState(line);

  const form = useRecordForm({
    schema: opened ? serviceLineInput : serviceLinesInput,
    defaults: opened ?? blankLine(contract),
    onSubmit: async body => {
      if (opened) {
        await dispatch(
          serviceLines.update(opened.id, editedFields(body, opened)),
        );
        showToast(t('common.saved'));
      } else {
        const count = await dispatch(addServiceLines(body));
        showToast(t('contracts.line.added', { count }));
      }
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Screen
      title={t(opened ? 'contracts.line.edit' : 'contracts.line.add')}
      subtitle={contract.number}
      footer={
        <>
          <Sentence control={control} />
          <FormFooter form={form} />
        </>
      }
    >
      <Section title={t('contracts.line.service')}>
        <ChoiceField
          tiles
          control={control}
          name="serviceType"
          options={termOptions(
            t,
            'serviceType',
            SERVICE_TYPES,
            SERVICE_TYPE_LOOK,
          )}
        />
      </Section>
      <LineTargetFields form={form} contract={contract} multiple={!opened} />
      <LineTimingFields form={form} contract={contract} />
      <Section title={t('contracts.line.who')}>
        <PickerField
          optional
          control={control}
          name="teamId"
          label={t('contracts.line.team')}
          hint={t('contracts.line.teamHint')}
          icon="people-outline"
          resource={teams}
        />
        <ChoiceField
          control={control}
          name="priority"
          label={t('contracts.line.priority')}
          options={termOptions(t, 'priority', PRIORITIES)}
        />
      </Section>
      {opened && contract.status === 'active' && (
        <Notice message={t('contracts.planChangeNote')} />
      )}
    </Screen>
  );
};

const LineFormScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { contractId, id } = route.params;
  const contractQuery = contracts.useOne(contractId);
  const lineQuery = serviceLines.useOne(id);
  return (
    <WhenLoaded
      title={t('contracts.line.title')}
      queries={[contractQuery, id && lineQuery]}
    >
      {(contract, line) => (
        <LineForm contract={contract} line={line} navigation={navigation} />
      )}
    </WhenLoaded>
  );
};

export default LineFormScreen;
