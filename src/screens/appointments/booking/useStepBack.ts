import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** The header's button and Android's back dispatch `GO_BACK`; the iOS swipe dispatches `POP`. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While `hasPreviousStep`, going back calls `onBack` instead of leaving the screen. */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({data: {action}}) => {
    if (BACK_ACTIONS.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
