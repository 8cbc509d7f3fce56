import { ADMINS } from '../navigation/roles';
import RecordForm from './RecordForm';
import RecordList from './RecordList';

/**
 * Makes the list and form screens of a plain record from:
 * - `resource`, `schema`, `icon`, and `formScreen`, the form's route name;
 * - `texts`, the key that holds its `title`, `add`, `empty` and `emptyHint`;
 * - `blank`, the form's fields with their values for a new record, and optionally
 *   `presets(settings)`, those of them that follow the organisation;
 * - `Fields({form, record})`, the form's sections;
 * - `row(record, {t, format})`, the `ListRow` props besides the title.
 *
 * And where it needs them:
 * - `writers` (admins by default) and `facts(record, {t, format})`, what the others see;
 * - `filters(t)`: `[{name, label}]`, with `options` or `resource` unless it is a flag;
 * - `listLinks(t)` and `links(record, t)`: `[{screen, params, title, icon}]`;
 * - `Created({record, onClose})`, shown after creating, and `removable: false`.
 */
const defineRecord = given => {
  const definition = { writers: ADMINS, removable: true, ...given };
  const List = props => <RecordList definition={definition} {...props} />;
  const Form = props => <RecordForm definition={definition} {...props} />;
  return { List, Form };
};

export default defineRecord;
