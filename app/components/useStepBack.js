import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While `active`, Back calls `stepBack(leave)` in place of leaving the screen. */
const useStepBack = (active, stepBack) => {
  const navigation = useNavigation();
  usePreventRemove(active, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (BACK_ACTIONS.includes(action.type)) stepBack(leave);
    else leave();
  });
};

export default useStepBack;
