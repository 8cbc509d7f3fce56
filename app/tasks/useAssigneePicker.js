import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Pill, useFormat } from '../components';
import { assignees } from './assignees';
import HolderMark from './HolderMark';

const GROUPS = ['all', 'teams', 'people', 'onShift'];

/** The mark and the open load of a person or a team, as a picker's row shows them. */
export const holderRow = (holder, t) => ({
  leading: <HolderMark {...holder} />,
  trailing: (
    <Pill label={t('tasks.assignee.open', { count: holder.openTasks })} />
  ),
});

const describe = (assignee, t) => {
  if (assignee.kind === 'user')
    return [
      t(
        assignee.onShift ? 'tasks.assignee.onShift' : 'tasks.assignee.offShift',
      ),
      assignee.teamName,
    ];
  return [
    t('tasks.assignee.teamOnShift', {
      present: assignee.onShiftCount,
      members: assignee.memberCount,
    }),
    assignee.inZone && t('tasks.assignee.inZone'),
  ];
};

/** The props that make any picker choose a person or a team, by load and attendance. */
const useAssigneePicker = zoneId => {
  const { t } = useTranslation();
  const format = useFormat();
  const [show, setShow] = useState('all');
  return {
    resource: assignees,
    filters: { show, zoneId },
    emptyHint: t(
      show === 'onShift'
        ? 'tasks.assignee.nobodyOnShift'
        : 'tasks.assignee.emptyHint',
    ),
    rowOf: assignee => ({
      ...holderRow(assignee, t),
      subtitle: format.line(...describe(assignee, t)),
    }),
    header: (
      <ChipRow role="radiogroup" aria-label={t('tasks.assignee.show')}>
        {GROUPS.map(group => (
          <Chip
            key={group}
            role="radio"
            label={t(`tasks.assignee.group.${group}`)}
            selected={group === show}
            onPress={() => setShow(group)}
          />
        ))}
      </ChipRow>
    ),
  };
};

export default useAssigneePicker;
