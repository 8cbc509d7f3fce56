import { useTranslation } from 'react-i18next';
import errorText from '../i18n/errorText';
import EmptyState from './EmptyState';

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
      // The server's own words for its fault speak of saving.
      hint={errorText(error?.status >= 500 ? null : error)}
      action={
        onRetry && {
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
