import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { askToDiscard } from './dialogs';

export const SLIDE = { duration: 220 };

/** How a sheet leaves: `dismiss` slides it down, `dragged` follows a drag, and both end in `onClose`. */
const useSheetExit = ({ onClose, unsaved }) => {
  const sheet = useRef(null);
  const still = useReducedMotion();
  const [leaving, setLeaving] = useState(false);
  const latestClose = useRef(onClose);
  useEffect(() => {
    latestClose.current = onClose;
  });

  useEffect(() => {
    if (!leaving) return undefined;
    sheet.current.close();
    const timer = setTimeout(() => latestClose.current(), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [leaving]);

  return {
    sheet,
    leaving,
    dismiss: async () => {
      if (unsaved && !(await askToDiscard())) return;
      if (still) onClose();
      else setLeaving(true);
    },
    dragged: async () => {
      if (leaving) return;
      if (unsaved && !(await askToDiscard())) sheet.current?.snapToIndex(0);
      else onClose();
    },
  };
};

export default useSheetExit;
