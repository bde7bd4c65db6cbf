import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from '@/store/state';
import type { AppStore } from '@/store/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
