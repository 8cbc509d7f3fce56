import { useTranslation } from 'react-i18next';
import {
  CONTAINER_STATUS_LOOK,
  CONTRACT_STATUS_LOOK,
  PRIORITY_LOOK,
  SERVICE_TYPE_LOOK,
  TASK_STATUS_LOOK,
} from '../config/looks';
import IconTile from './IconTile';
import Pill from './Pill';

const TermPill = ({ group, looks, term }) => {
  const { t } = useTranslation();
  return <Pill label={t(`messages.${group}.${term}`)} {...looks[term]} />;
};

export const TaskStatusPill = ({ status }) => (
  <TermPill group="taskStatus" looks={TASK_STATUS_LOOK} term={status} />
);

export const PriorityPill = ({ priority }) => (
  <TermPill group="priority" looks={PRIORITY_LOOK} term={priority} />
);

export const ContainerStatusPill = ({ status }) => (
  <TermPill
    group="containerStatus"
    looks={CONTAINER_STATUS_LOOK}
    term={status}
  />
);

export const ContractStatusPill = ({ status }) => (
  <TermPill group="contractStatus" looks={CONTRACT_STATUS_LOOK} term={status} />
);

export const ServiceTypeTile = ({ serviceType, size = 50 }) => (
  <IconTile size={size} {...SERVICE_TYPE_LOOK[serviceType]} />
);

/** Options for a choice field or a filter, from a group of `messages`. */
export const termOptions = (t, group, terms, looks = {}) =>
  terms.map(value => ({
    value,
    label: t(`messages.${group}.${value}`),
    ...looks[value],
  }));
