import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ALERT_KINDS, NOTIFICATION_KINDS } from '../../domain/vocabulary';
import { updateProfile } from '../../services/session';
import { MenuGroup, Section, SwitchRow, useAction } from '../components';
import { NOTIFICATION_KIND_LOOK } from '../config/looks';
import PermissionNotice from './PermissionNotice';

const WORKER_KINDS = NOTIFICATION_KINDS.filter(
  kind => !ALERT_KINDS.includes(kind),
);

/** Shows each change at once and saves them in order, so quick taps do not undo each other. */
const useSwitches = user => {
  const dispatch = useDispatch();
  const { run } = useAction();
  const [unsaved, setUnsaved] = useState({});
  const lastSave = useRef(Promise.resolve());
  const change = async patch => {
    setUnsaved(earlier => ({ ...earlier, ...patch }));
    const save = lastSave.current.then(() =>
      run(() => dispatch(updateProfile(patch))),
    );
    lastSave.current = save;
    await save;
    if (lastSave.current === save) setUnsaved({});
  };
  return [{ ...user, ...unsaved }, change];
};

const Switches = ({ user }) => {
  const { t } = useTranslation();
  const [{ pushEnabled, mutedKinds, shareLocation }, change] =
    useSwitches(user);
  const isWorker = user.role === 'worker';
  const kinds = isWorker ? WORKER_KINDS : NOTIFICATION_KINDS;
  const setKind = (kind, on) =>
    change({
      mutedKinds: on
        ? mutedKinds.filter(muted => muted !== kind)
        : [...mutedKinds, kind],
    });

  return (
    <>
      {isWorker && (
        <MenuGroup title={t('profile.location')}>
          <SwitchRow
            writes
            icon="location-outline"
            title={t('profile.shareLocation')}
            subtitle={t('profile.shareLocationHint')}
            value={shareLocation}
            onChange={on => change({ shareLocation: on })}
          />
        </MenuGroup>
      )}
      <Section bare title={t('profile.notifications')}>
        {pushEnabled && <PermissionNotice />}
        <MenuGroup>
          <SwitchRow
            writes
            icon="notifications-outline"
            title={t('profile.push')}
            value={pushEnabled}
            onChange={on => change({ pushEnabled: on })}
          />
          {pushEnabled &&
            kinds.map(kind => (
              <SwitchRow
                key={kind}
                writes
                icon={NOTIFICATION_KIND_LOOK[kind].icon}
                tone="neutral"
                title={t(`messages.notificationKind.${kind}`)}
                value={!mutedKinds.includes(kind)}
                onChange={on => setKind(kind, on)}
              />
            ))}
        </MenuGroup>
      </Section>
    </>
  );
};

export default Switches;
