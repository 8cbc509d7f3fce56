import { useEffect, useState } from 'react';
import ErrorState from './ErrorState';

const UNREACHABLE = { status: 0, code: 'network' };

/**
 * A component whose code loads on first use. Unlike `React.lazy` it can try again
 * after a failure, and it never holds content back behind a fallback's delay.
 */
const lazyPart = load => {
  let loaded;
  const LazyPart = props => {
    const [{ Part, failed }, setState] = useState({ Part: loaded });
    useEffect(() => {
      if (Part || failed) return;
      load().then(
        module => {
          loaded = module.default;
          setState({ Part: loaded });
        },
        () => setState({ failed: true }),
      );
    }, [Part, failed]);

    if (failed)
      return <ErrorState error={UNREACHABLE} onRetry={() => setState({})} />;
    return Part ? <Part {...props} /> : null;
  };
  return LazyPart;
};

export default lazyPart;
