import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ALERT_KINDS, NOTIFICATION_KINDS } from '../../domain/vocabulary';
import { changePreferences } from '../../services/session';
import { MenuGroup, Section, SwitchRow } from '../components';
import { NOTIFICATION_KIND_LOOK } from '../config/looks';
import PermissionNotice from './PermissionNotice';

const WORKER_KINDS = NOTIFICATION_KINDS.filter(
  kind => !ALERT_KINDS.includes(kind),
);

const Switches = ({ user }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { pushEnabled, mutedKinds, shareLocation } = user;
  const change = patch => dispatch(changePreferences(patch));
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
            icon="notifications-outline"
            title={t('profile.push')}
            value={pushEnabled}
            onChange={on => change({ pushEnabled: on })}
          />
          {pushEnabled &&
            kinds.map(kind => (
              <SwitchRow
                key={kind}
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
