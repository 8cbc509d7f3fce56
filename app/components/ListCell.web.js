import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const UNMEASURED_HEIGHT = 100;

/**
 * A browser gives the rows of a covered screen no height, so FlashList would mount
 * them all and lose its place. It measures through this ref, which keeps the last height.
 */
const ListCell = ({ ref, style, onLayout, children }) => {
  const view = useRef(null);
  useImperativeHandle(ref, () => {
    let height = UNMEASURED_HEIGHT;
    return {
      get clientWidth() {
        return view.current.clientWidth;
      },
      get clientHeight() {
        if (view.current.offsetParent) height = view.current.clientHeight;
        return height;
      },
    };
  }, []);
  return (
    <View ref={view} style={style} onLayout={onLayout}>
      {children}
    </View>
  );
};

export default ListCell;
