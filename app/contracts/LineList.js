import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeLine } from '../../domain/scheduleWords';
import serviceLines from '../../services/api/serviceLines';
import {
  ActionMenu,
  AddButton,
  PagedList,
  SearchField,
  useAction,
  useOpen,
} from '../components';
import useRemoval from '../records/useRemoval';
import LineCard from './LineCard';
import useWords from './useWords';

const LINES_WITHOUT_SEARCH = 8;

const LineMenu = ({ line, editable, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const { run } = useAction();
  const remove = useRemoval(serviceLines);
  const sentence = describeLine(line, useWords());
  const { id, contractId, active } = line;
  const toggle = active ? 'pause' : 'resume';

  const changes = [
    {
      title: t('common.edit'),
      icon: 'create-outline',
      onPress: () => open('ServiceLineForm', { contractId, id }),
    },
    {
      title: t(`contracts.line.${toggle}`),
      subtitle: t(`contracts.line.${toggle}Hint`),
      icon: active ? 'pause-outline' : 'play-outline',
      onPress: () =>
        run(
          () => dispatch(serviceLines.update(id, { active: !active })),
          t(`contracts.line.${toggle}Done`),
        ),
    },
    {
      title: t('common.delete'),
      icon: 'trash-outline',
      danger: true,
      onPress: () =>
        remove(line, {
          title: t('contracts.line.deleteQuestion'),
          message: t('contracts.line.deleteWarning'),
        }),
    },
  ];

  return (
    <ActionMenu
      title={t('contracts.line.title')}
      subtitle={sentence}
      onClose={onClose}
      actions={[
        {
          title: t('contracts.viewTasks'),
          icon: 'clipboard-outline',
          onPress: () =>
            open('TaskList', {
              title: line.targetName,
              contractId,
              serviceLineId: id,
            }),
        },
        ...(editable
          ? changes.map(change => ({ ...change, writes: true }))
          : []),
      ]}
    />
  );
};

const LineList = ({ contract, exceptions, header }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState(null);
  const list = serviceLines.useList({ contractId: contract.id, q });
  const editable = contract.status !== 'ended';
  const add = () => open('ServiceLineForm', { contractId: contract.id });

  const nothingYet = {
    icon: 'repeat-outline',
    tone: 'brand',
    title: t('contracts.line.empty'),
    hint: editable && t('contracts.line.emptyHint'),
    action: editable && {
      title: t('contracts.line.add'),
      icon: 'add',
      writes: true,
      onPress: add,
    },
  };

  return (
    <>
      <PagedList
        shape="card"
        list={list}
        header={
          <>
            {header}
            {(contract.lineCount > LINES_WITHOUT_SEARCH || q !== '') && (
              <SearchField
                onSearch={setQ}
                placeholder={t('contracts.line.search')}
              />
            )}
          </>
        }
        empty={q ? { icon: 'search-outline' } : nothingYet}
        renderItem={line => (
          <LineCard
            line={line}
            contract={contract}
            exceptions={exceptions}
            onPress={() => setChosen(line)}
          />
        )}
      />
      {editable && list.items.length > 0 && (
        <AddButton label={t('contracts.line.add')} onPress={add} />
      )}
      {chosen && (
        <LineMenu
          line={chosen}
          editable={editable}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
};

export default LineList;
