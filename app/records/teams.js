import { useTranslation } from 'react-i18next';
import { teamInput } from '../../domain/schemas/accounts';
import teams from '../../services/api/teams';
import zones from '../../services/api/zones';
import { PickerField, Section, Text, TextField } from '../components';
import ChosenLabel from '../components/pickers/ChosenLabel';
import { NO_VALUE } from '../i18n/createFormat';
import defineRecord from './defineRecord';

const Fields = ({ form: { control } }) => {
  const { t } = useTranslation();
  return (
    <Section>
      <TextField control={control} name="name" label={t('records.name')} />
      <PickerField
        multiple
        optional
        control={control}
        name="zoneIds"
        label={t('records.teams.zones')}
        resource={zones}
        emptyHint={t('records.noZonesHint')}
      />
      <Text variant="caption" color="muted">
        {t('records.teams.membersHint')}
      </Text>
    </Section>
  );
};

const zoneNames = team => (
  <ChosenLabel resource={zones} value={team.zoneIds}>
    {names => names ?? NO_VALUE}
  </ChosenLabel>
);

export default defineRecord({
  resource: teams,
  schema: teamInput,
  texts: 'records.teams',
  icon: 'people-outline',
  formScreen: 'TeamForm',
  blank: { name: '', zoneIds: [] },
  Fields,
  row: (team, { t, format }) => ({
    subtitle: format.line(
      t('records.teams.memberCount', { count: team.memberCount }),
      t('records.teams.zoneCount', { count: team.zoneIds.length }),
    ),
  }),
  facts: (team, { t }) => [
    [t('records.teams.members'), team.memberCount],
    [t('records.teams.zones'), zoneNames(team)],
  ],
  links: (team, t) => [
    {
      screen: 'Users',
      params: { teamId: team.id },
      icon: 'people-outline',
      title: t('records.teams.members'),
    },
    {
      screen: 'TeamFigures',
      params: { id: team.id },
      icon: 'stats-chart-outline',
      title: t('records.users.figures'),
    },
  ],
});
