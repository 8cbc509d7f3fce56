import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Section, Skeleton } from '../components';
import PhotoViewer from './PhotoViewer';
import TimelineRow from './TimelineRow';

const TOGETHER_MS = 2000;
const SHARED = ['userId', 'applied', 'unsent', 'note', 'refusal'];

const sentTogether = (a, b) =>
  Math.abs(Date.parse(a.at) - Date.parse(b.at)) < TOGETHER_MS &&
  SHARED.every(field => (a[field] || null) === (b[field] || null));

/** Events as rows: photos sent together share one, however far apart they arrived. */
const asRows = events => {
  const rows = [];
  for (const event of events) {
    const isPhoto = event.kind === 'photo';
    const album =
      isPhoto && rows.find(row => row.photos && sentTogether(row, event));
    if (album) album.photos.push(event);
    else rows.push(isPhoto ? { ...event, photos: [event] } : event);
  }
  return rows;
};

const Timeline = ({ task, timeline }) => {
  const { t } = useTranslation();
  const { events, complete, error, refetch } = timeline;
  const [viewedId, setViewedId] = useState(null);
  const created = { id: 'created', kind: 'created', at: task.createdAt };
  const rows = [created, ...asRows(events)];

  return (
    <Section title={t('myTasks.detail.timeline')}>
      {!complete && error && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('myTasks.detail.historyMissing')}
          action={{ title: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      <View role="list">
        {rows.map((row, index) => (
          <TimelineRow
            key={row.id}
            event={row}
            isLast={index === rows.length - 1}
            onViewPhoto={setViewedId}
          />
        ))}
      </View>
      {!complete && !error && <Skeleton shape="row" count={1} />}
      {viewedId && (
        <PhotoViewer
          photos={rows.flatMap(row => row.photos ?? [])}
          shownId={viewedId}
          onShow={setViewedId}
        />
      )}
    </Section>
  );
};

export default Timeline;
