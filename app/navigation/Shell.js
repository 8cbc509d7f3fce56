import { useEffect, useLayoutEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import { useSession } from '../../services/session';
import { Direction, LogoTile } from '../components';
import DialogHost from '../components/DialogHost';
import { themedStyles } from '../config/theme';
import i18next from '../i18n';
import { OpeningUrl } from './linking';
import Navigator from './Navigator';
import { GUEST } from './roles';
import { useRole } from './useOpen';

const useOpeningUrl = given => {
  const [url, setUrl] = useState(given);
  useEffect(() => {
    if (given === undefined) {
      Promise.resolve(Linking.getInitialURL()).then(found =>
        setUrl(found ?? ''),
      );
    }
  }, [given]);
  return url;
};

const Shell = ({ initialUrl }) => {
  const styles = useStyles();
  const { status, locale, user } = useSession();
  const role = useRole();
  const openingUrl = useOpeningUrl(initialUrl);
  const ready = status !== 'restoring' && openingUrl !== undefined;

  useLayoutEffect(() => {
    i18next.changeLanguage(locale);
  }, [locale]);

  // A screen's address waits through sign-in. A link with a secret is for before it.
  const [followed, setFollowed] = useState(false);
  useEffect(() => {
    if (ready && (role !== GUEST || openingUrl.includes('#')))
      setFollowed(true);
  }, [ready, role, openingUrl]);
  const startUrl = followed ? '' : openingUrl;

  return (
    <Direction>
      {ready ? (
        <OpeningUrl value={openingUrl}>
          <Navigator
            key={`${role}:${user?.id}`}
            role={role}
            startUrl={startUrl}
          />
        </OpeningUrl>
      ) : (
        <View style={styles.splash}>
          <LogoTile size={72} />
        </View>
      )}
      <DialogHost />
    </Direction>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default Shell;
