import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { askToConfirm, useAction } from '../components';

/** `remove(id, {title, message})` asks, deletes, and resolves to whether it did. */
const useRemoval = resource => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  return async (id, question) =>
    (await askToConfirm({
      ...question,
      confirmLabel: t('common.delete'),
      danger: true,
    })) && run(() => dispatch(resource.remove(id)), t('records.deleted'));
};

export default useRemoval;
