import { describeWindow } from '../../domain/scheduleWords';

/** "9 Mar – 11 Mar 2027 · No service". */
export const describeException = (exception, { t, words, format }) =>
  format.line(
    format.range(exception.from, exception.to),
    exception.action === 'skip'
      ? t('contracts.exception.skip')
      : describeWindow(exception, words),
  );

export const EXCEPTION_LOOK = {
  skip: { icon: 'remove-circle-outline', tone: 'warning' },
  window: { icon: 'moon-outline', tone: 'accent' },
};
