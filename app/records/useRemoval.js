import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { askToConfirm, useAction } from '../components';
import { nameOf } from '../components/pickers/ChosenLabel';

/** `remove(record, question?)` asks, deletes, and resolves to whether it did. */
const useRemoval = resource => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  return async (record, question) =>
    (await askToConfirm({
      title: t('records.deleteQuestion', { name: nameOf(record) }),
      message: t('records.deleteWarning'),
      ...question,
      confirmLabel: t('common.delete'),
      danger: true,
    })) &&
    run(() => dispatch(resource.remove(record.id)), t('records.deleted'));
};

export default useRemoval;
