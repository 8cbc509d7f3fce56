import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTRACT_MOVES } from '../../domain/schemas/contracts';
import contracts from '../../services/api/contracts';
import { ActionMenu, IconButton, useOpen } from '../components';
import useRemoval from '../records/useRemoval';
import RenewSheet from './RenewSheet';
import useStatusMove, { moveName } from './useStatusMove';

const MOVE_ICONS = {
  active: 'play-outline',
  suspended: 'pause-outline',
  ended: 'flag-outline',
};

/** The header button that opens all that can be done to a contract. */
const ContractActions = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpen();
  const { move, busy } = useStatusMove(contract);
  const remove = useRemoval(contracts);
  const [shown, setShown] = useState(null);
  const { id, number, status } = contract;

  const moveAction = to => ({
    title: t(`contracts.move.${moveName(status, to)}.action`),
    subtitle: t(`contracts.move.${moveName(status, to)}.hint`),
    icon: MOVE_ICONS[to],
    danger: to === 'ended',
    onPress: () => move(to),
  });

  const deleteDraft = async () => {
    if (await remove(contract, { message: t('contracts.deleteWarning') }))
      navigation.goBack();
  };

  const actions = [
    {
      title: t('common.edit'),
      subtitle: t('contracts.editHint'),
      icon: 'create-outline',
      onPress: () => open('ContractForm', { id }),
    },
    {
      title: t('contracts.renew.action'),
      subtitle: t('contracts.renew.hint'),
      icon: 'copy-outline',
      onPress: () => setShown('renew'),
    },
    ...CONTRACT_MOVES[status].map(moveAction),
    ...(status === 'draft'
      ? [
          {
            title: t('contracts.deleteDraft'),
            icon: 'trash-outline',
            danger: true,
            onPress: deleteDraft,
          },
        ]
      : []),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        disabled={busy}
        onPress={() => setShown('menu')}
      />
      <ActionMenu
        visible={shown === 'menu'}
        title={number}
        subtitle={contract.beneficiaryName}
        actions={actions.map(action => ({ ...action, writes: true }))}
        onClose={() => setShown(now => (now === 'menu' ? null : now))}
      />
      {shown === 'renew' && (
        <RenewSheet contract={contract} onClose={() => setShown(null)} />
      )}
    </>
  );
};

export default ContractActions;
