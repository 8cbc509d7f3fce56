import i18next from './index';

/** A failure in the reader's language. The server words its own. */
const errorText = error => {
  if (error?.code === 'network' || error?.code === 'timeout') {
    return i18next.t(`common.error.${error.code}`);
  }
  const fromServer = error?.code && error.message;
  return fromServer ? error.message : i18next.t('common.error.unknown');
};

export default errorText;
