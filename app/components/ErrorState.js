import { useTranslation } from 'react-i18next';
import { loadErrorText } from '../i18n/errorText';
import EmptyState from './EmptyState';

// Asking again would get the same answer.
const FINAL_STATUSES = [403, 404];

const ErrorState = ({ error, onRetry, compact }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact={compact}
      icon={
        error?.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      tone="danger"
      title={t('common.loadFailed')}
      hint={loadErrorText(error)}
      action={
        onRetry &&
        !FINAL_STATUSES.includes(error?.status) && {
          title: t('common.retry'),
          icon: 'refresh',
          variant: 'secondary',
          onPress: () => onRetry(),
        }
      }
    />
  );
};

export default ErrorState;
