import { useTranslation } from 'react-i18next';
import { FIGURES } from '../../domain/workforce';
import { useSubjectFigures } from '../../services/api/workforce';
import { useSession } from '../../services/session';
import {
  Loaded,
  RANGE_PRESETS,
  Section,
  useFormat,
  useOpen,
} from '../components';
import { RIDER_FIGURES, ridesAlong } from './figures';
import Totals from './Totals';

const SHOWN = FIGURES.slice(0, 6);

/** A worker's own week, in Profile. */
const OwnFigures = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const { user } = useSession();
  const range = RANGE_PRESETS.last7(useFormat().today());
  const subject = { userId: user.id };
  const query = useSubjectFigures(subject, range);
  return (
    <Section
      bare
      title={t('workforce.own.title')}
      hint={t('workforce.own.range')}
      action={{
        title: t('workforce.own.all'),
        onPress: () => open('WorkerFigures', { id: user.id }),
      }}
    >
      <Loaded compact count={1} query={query}>
        {summary => (
          <Totals
            figures={ridesAlong(summary.totals) ? RIDER_FIGURES : SHOWN}
            summary={summary}
            scope={{ ...range, ...subject }}
          />
        )}
      </Loaded>
    </Section>
  );
};

export default OwnFigures;
