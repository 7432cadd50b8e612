import {useDispatch, useSelector, useStore} from 'react-redux';
import type {RootState} from '../store/rootReducer';
import type {AppStore, Dispatch} from '../store/types';

export const useSelect = useSelector.withTypes<RootState>();

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();

export const useAppStore = useStore.withTypes<AppStore>();
