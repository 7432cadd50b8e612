import {fitsFreeTier, type Limited} from '../logbook/pro/limits';
import type {ProReason} from '../services/navigator';
import {selectIsPro} from '../store/selectors';
import {useSelect} from './store';
import {useAction} from './useAction';
import {useNavigation} from './useNavigation';

type Guarded = (action: () => unknown) => unknown;

/** Runs the action if it is allowed. Otherwise opens Pro, and runs it after a purchase. */
export const useProGate = (
  reason: ProReason,
  isFree: boolean = false,
): Guarded => {
  const isPro = useSelect(selectIsPro);
  const navigation = useNavigation();
  const {run} = useAction();
  return action =>
    isPro || isFree
      ? action()
      : navigation.present({
          screen: 'Pro',
          reason,
          onPurchased: () => run(action),
        });
};

/** Every way of adding goes through this. */
export const useWithinLimit = (
  what: Limited,
  present: number,
  adding?: number,
): Guarded => useProGate(what, fitsFreeTier(what, present, adding));
