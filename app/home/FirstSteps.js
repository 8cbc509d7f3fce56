import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_STEPS } from '../../domain/homeFigures';
import { Divider, ListRow, Section, useOpen } from '../components';

const STEPS = {
  zone: { icon: 'shapes-outline', screen: 'ZoneEditor' },
  container: { icon: 'trash-outline', screen: 'Containers' },
  worker: { icon: 'person-add-outline', screen: 'Users' },
  contract: { icon: 'document-text-outline', screen: 'ContractForm' },
  task: { icon: 'clipboard-outline', screen: 'TaskForm' },
};

/** What a new organisation sets up, in the order in which each needs the last. */
const FirstSteps = ({ taken }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const rowOf = step =>
    taken[step]
      ? { icon: 'checkmark', tone: 'success', subtitle: t('home.steps.taken') }
      : {
          icon: STEPS[step].icon,
          subtitle: t(`home.steps.${step}.hint`),
          onPress: () => open(STEPS[step].screen),
        };
  return (
    <Section
      flush
      title={t('home.steps.title')}
      hint={t('home.steps.progress', {
        taken: FIRST_STEPS.filter(step => taken[step]).length,
        total: FIRST_STEPS.length,
      })}
    >
      {FIRST_STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <ListRow title={t(`home.steps.${step}.title`)} {...rowOf(step)} />
        </Fragment>
      ))}
    </Section>
  );
};

export default FirstSteps;
