import useIsRtl from './useIsRtl';

/** Put before a text that may start with a Latin name or a number, so Arabic keeps its order. */
const useDirectionMark = () => (useIsRtl() ? '\u200F' : '');

export default useDirectionMark;
