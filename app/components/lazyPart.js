import { useEffect, useState } from 'react';
import { useConnection } from '../../services/connection';
import { reloadApp } from '../../services/device/environment';
import ErrorState from './ErrorState';

const UNREACHABLE = { status: 0, code: 'network' };

// A browser remembers a failed import until the page is loaded again.
const FailedToLoad = () => {
  const { online, retry } = useConnection();
  return (
    <ErrorState error={UNREACHABLE} onRetry={online ? reloadApp : retry} />
  );
};

/**
 * A component whose code loads on first use. Unlike `React.lazy` it never holds
 * content back behind a fallback's delay. After `preload()` it draws at once.
 */
const lazyPart = load => {
  let loaded;
  const preload = async () => {
    loaded ??= (await load()).default;
  };
  const LazyPart = props => {
    const [{ Part, failed }, setState] = useState({ Part: loaded });
    useEffect(() => {
      if (Part || failed) return;
      preload().then(
        () => setState({ Part: loaded }),
        () => setState({ failed: true }),
      );
    }, [Part, failed]);

    if (failed) return <FailedToLoad />;
    return Part ? <Part {...props} /> : null;
  };
  return Object.assign(LazyPart, { preload });
};

export default lazyPart;
