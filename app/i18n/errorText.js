import i18next from './index';

/** A failure in the reader's language. The server words its own. */
const errorText = error => {
  if (error?.code === 'network' || error?.code === 'timeout') {
    return i18next.t(`common.error.${error.code}`);
  }
  const fromServer = error?.code && error.message;
  return fromServer ? error.message : i18next.t('common.error.unknown');
};

/** The same for what would not load. The server's own words for its fault speak of saving. */
export const loadErrorText = error =>
  errorText(error?.status >= 500 ? null : error);

export default errorText;
