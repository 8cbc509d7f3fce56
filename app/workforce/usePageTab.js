import { useRef, useState } from 'react';

/** The open tab of a page whose tabs share one `scrollRef`. Each opens at its top. */
const usePageTab = first => {
  const [tab, setTab] = useState(first);
  const scrollRef = useRef(null);
  const openTab = next => {
    setTab(next);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };
  return { tab, openTab, scrollRef };
};

export default usePageTab;
