import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { areaM2 } from '../../domain/zoneShapes';
import zones, { distributeTasks } from '../../services/api/zones';
import {
  ActionMenu,
  Button,
  Card,
  Column,
  Divider,
  Fact,
  IconButton,
  Notice,
  Pill,
  Row,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import useRemoval from '../records/useRemoval';
import { areaText } from './words';
import ZoneShape from './ZoneShape';

const Distribution = ({ result: { assigned, teams } }) => {
  const { t } = useTranslation();
  if (assigned === 0)
    return <Notice message={t('zones.nothingToDistribute')} />;
  return (
    <Column gap={space.sm}>
      <Notice
        tone="success"
        message={t('zones.distributed', { total: assigned })}
      />
      {teams.map(team => (
        <Fact
          key={team.id}
          icon="people-outline"
          label={team.name}
          value={team.assigned}
        />
      ))}
    </Column>
  );
};

const ZoneCard = ({ zone, teams }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const dispatch = useDispatch();
  const { run, busy } = useAction();
  const remove = useRemoval(zones);
  const [menuOpen, setMenuOpen] = useState(false);
  const [result, setResult] = useState(null);
  const { id, name, teamIds } = zone;
  const edit = () => open('ZoneEditor', { id });

  const distribute = () => {
    setResult(null);
    run(async () => setResult(await dispatch(distributeTasks(id))));
  };

  return (
    <Card>
      <Row gap={space.md}>
        <ZoneShape polygon={zone.polygon} />
        <Column fill gap={0}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {areaText(t, format, areaM2(zone.polygon))}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-vertical"
          color="muted"
          label={t('zones.actionsFor', { name })}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      <Row wrap>
        {teamIds.length === 0 && (
          <Pill
            tone="warning"
            icon="people-outline"
            label={t('zones.noTeam')}
          />
        )}
        {teams
          .filter(team => teamIds.includes(team.id))
          .map(team => (
            <Pill key={team.id} icon="people-outline" label={team.name} />
          ))}
      </Row>
      {result && <Distribution result={result} />}
      <Divider />
      <Row>
        <Button
          fill
          variant="plain"
          title={t('zones.showOnMap')}
          onPress={() => open('Map', { zoneId: id })}
        />
        {teamIds.length > 0 ? (
          <Button
            fill
            writes
            variant="secondary"
            title={t('zones.distribute')}
            loading={busy}
            onPress={distribute}
          />
        ) : (
          <Button
            fill
            writes
            variant="secondary"
            title={t('zones.chooseTeams')}
            onPress={edit}
          />
        )}
      </Row>
      <ActionMenu
        visible={menuOpen}
        title={name}
        onClose={() => setMenuOpen(false)}
        actions={[
          {
            title: t('zones.edit'),
            icon: 'create-outline',
            writes: true,
            onPress: edit,
          },
          {
            title: t('zones.openTasks'),
            icon: 'clipboard-outline',
            onPress: () => open('TaskList', { zoneId: id, status: 'open' }),
          },
          {
            title: t('common.screen.Routes'),
            icon: 'git-branch-outline',
            onPress: () => open('Routes', { zoneId: id }),
          },
          {
            title: t('common.delete'),
            icon: 'trash-outline',
            danger: true,
            writes: true,
            onPress: () => remove(zone),
          },
        ]}
      />
    </Card>
  );
};

export default ZoneCard;
