import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { arrangeRows } from '../../domain/workforce';
import { crew } from '../../services/api/crew';
import {
  Card,
  Column,
  Icon,
  PagedList,
  Row,
  SearchField,
  Text,
  useFormat,
  useNow,
  useOpen,
} from '../components';
import { space } from '../config/theme';
import CrewCard from './CrewCard';
import { CREW_STATE_LOOK } from './CrewStatePill';
import GiveWorkSheet from './GiveWorkSheet';

// Those who need a supervisor come first.
const STATES = Object.keys(CREW_STATE_LOOK);

const StateTile = ({ state, count, selected, onPress }) => {
  const { t } = useTranslation();
  const shown = useFormat().number(count);
  const { icon, tone } = CREW_STATE_LOOK[state];
  const name = t(`workforce.state.${state}`);
  return (
    <Card
      role="checkbox"
      aria-checked={selected}
      label={`${name}: ${shown}`}
      selected={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <Row gap={space.xs}>
        <Icon name={icon} tone={tone} size={16} />
        <Text variant="figure">{shown}</Text>
      </Row>
      <Text variant="caption" color="muted" align="center">
        {name}
      </Text>
    </Card>
  );
};

const inRowsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );

/** Who is doing what, live, with `across` cards side by side. */
const NowTab = ({ across }) => {
  const { t } = useTranslation();
  const now = useNow();
  const open = useOpen();
  const list = crew.useAll();
  const [state, setState] = useState(null);
  const [q, setQ] = useState('');
  const [receiver, setReceiver] = useState(null);
  const found = arrangeRows(list.items, { q });
  const inState = each => found.filter(worker => worker.state === each);
  const shown = (state ? [state] : STATES).flatMap(inState);
  const narrowed = Boolean(q || state);

  const card = worker => (
    <CrewCard
      worker={worker}
      now={now}
      onPress={() => open('WorkerFigures', { id: worker.id })}
      onGive={() => setReceiver(worker)}
    />
  );

  const header = list.items.length > 0 && (
    <>
      <Row align="stretch">
        {STATES.map(each => (
          <StateTile
            key={each}
            state={each}
            count={inState(each).length}
            selected={state === each}
            onPress={() => setState(state === each ? null : each)}
          />
        ))}
      </Row>
      <SearchField placeholder={t('workforce.search.worker')} onSearch={setQ} />
    </>
  );

  return (
    <>
      <PagedList
        list={{ ...list, items: inRowsOf(across, shown) }}
        keyExtractor={([first]) => first.id}
        header={header}
        renderItem={workers => (
          <Row align="flex-start" gap={10}>
            {Array.from({ length: across }, (_, place) => (
              <Column key={place} fill>
                {workers[place] && card(workers[place])}
              </Column>
            ))}
          </Row>
        )}
        empty={{
          icon: 'people-outline',
          title: t(narrowed ? 'common.noResults' : 'workforce.empty.worker'),
          hint: t(narrowed ? 'common.noResultsHint' : 'workforce.empty.hint'),
        }}
      />
      {receiver && (
        <GiveWorkSheet worker={receiver} onClose={() => setReceiver(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
  },
});

export default NowTab;
