import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_STOPS } from '../../domain/tour';
import {
  Button,
  ChoiceMark,
  EmptyState,
  ListRow,
  MenuGroup,
  Section,
  useFormat,
} from '../components';
import { ConditionPill } from '../map/statePills';

const SHOWN_AT_ONCE = 40;

/** The containers that could be on the route, to tick and untick. */
const Candidates = ({ candidates, tickedIds, onChange }) => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const title = t('common.screen.Containers');

  if (candidates.length === 0) {
    return (
      <Section title={title}>
        <EmptyState
          compact
          icon="trash-outline"
          title={t('routes.noCandidates')}
          hint={t('routes.noCandidatesHint')}
        />
      </Section>
    );
  }

  const renderCandidate = container => {
    const { id, code, type } = container;
    const ticked = tickedIds.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={ticked}
        title={code}
        subtitle={t(`messages.containerType.${type}`)}
        leading={<ChoiceMark multiple selected={ticked} />}
        trailing={<ConditionPill container={container} />}
        onPress={() =>
          onChange(
            ticked
              ? tickedIds.filter(other => other !== id)
              : [...tickedIds, id],
          )
        }
      />
    );
  };

  return (
    <MenuGroup
      title={title}
      hint={t(
        candidates.length > MAX_STOPS ? 'routes.tickedOfMany' : 'routes.ticked',
        {
          ticked: number(tickedIds.length),
          total: number(candidates.length),
        },
      )}
    >
      {candidates.slice(0, shown).map(renderCandidate)}
      {candidates.length > shown && (
        <Button
          variant="plain"
          title={t('routes.showMore')}
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </MenuGroup>
  );
};

export default Candidates;
