/** The tone of each container condition, and the icon of those that show no figure. */
export const CONDITION_LOOK = {
  high: { tone: 'danger' },
  medium: { tone: 'warning' },
  low: { tone: 'success' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
  damaged: { tone: 'neutral', icon: 'build' },
  unknown: { tone: 'neutral', icon: 'trash-outline' },
};

export const isPressing = ({ overdue, priority, status }) =>
  overdue || priority === 'urgent' || status === 'blocked';
