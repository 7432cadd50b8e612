import {type Limited, mayAdd} from '../logbook/pro/limits';
import {selectIsPro} from '../store/selectors';
import {useSelect} from './store';
import {useNavigation} from './useNavigation';

/** Every way of adding goes through this, which adds or else opens Pro. */
export const useWithinLimit = (
  what: Limited,
  present: number,
): ((add: () => unknown) => unknown) => {
  const isPro = useSelect(selectIsPro);
  const navigation = useNavigation();
  return add =>
    mayAdd(what, present, isPro) ? add() : navigation.present({screen: 'Pro'});
};
