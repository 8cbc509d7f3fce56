import { messages } from '../../domain/messages';
import * as features from '../features';
import ar from './ar/common.json';
import en from './en/common.json';

const gather = (locale, common) => ({
  ...Object.fromEntries(
    Object.entries(features).map(([name, feature]) => [name, feature[locale]]),
  ),
  common,
  messages: messages[locale],
});

/** Every text of the app, by language and then by feature. */
export default { ar: gather('ar', ar), en: gather('en', en) };
