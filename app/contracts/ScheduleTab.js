import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import scheduleExceptions from '../../services/api/scheduleExceptions';
import { Chip, ChipRow, Notice } from '../components';
import { CONTRACT_STATUS_LOOK } from '../config/looks';
import ExceptionList from './ExceptionList';
import GenerateSheet from './GenerateSheet';
import LineList from './LineList';
import useStatusMove, { moveName } from './useStatusMove';

/** Says whether the schedule is running, and offers the next step. */
const Standing = ({ contract, onGenerate }) => {
  const { t } = useTranslation();
  const { move, busy } = useStatusMove(contract);
  const { status } = contract;
  const step =
    status === 'active'
      ? { title: t('contracts.generate.action'), onPress: onGenerate }
      : {
          title: t(`contracts.move.${moveName(status, 'active')}.action`),
          disabled: busy,
          onPress: () => move('active'),
        };
  return (
    <Notice
      {...CONTRACT_STATUS_LOOK[status]}
      title={t(`contracts.standing.${status}`)}
      message={t(`contracts.standing.${status}Hint`)}
      action={status !== 'ended' && { ...step, writes: true }}
    />
  );
};

/** A contract's lines and exceptions. It scrolls itself, so its `Screen` has `scroll={false}`. */
const ScheduleTab = ({ contract }) => {
  const { t } = useTranslation();
  const [part, setPart] = useState('lines');
  const [generating, setGenerating] = useState(false);
  const exceptions = scheduleExceptions.useAll({ contractId: contract.id });
  const counts = {
    lines: contract.lineCount,
    exceptions:
      exceptions.isLoading || exceptions.error ? null : exceptions.items.length,
  };

  const header = (
    <>
      <Standing contract={contract} onGenerate={() => setGenerating(true)} />
      <ChipRow wrap role="radiogroup">
        {Object.entries(counts).map(([name, count]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`contracts.part.${name}`)}
            count={count}
            selected={name === part}
            onPress={() => setPart(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <>
      {part === 'lines' ? (
        <LineList
          contract={contract}
          exceptions={exceptions.items}
          header={header}
        />
      ) : (
        <ExceptionList contract={contract} list={exceptions} header={header} />
      )}
      {generating && (
        <GenerateSheet
          contract={contract}
          onClose={() => setGenerating(false)}
        />
      )}
    </>
  );
};

export default ScheduleTab;
