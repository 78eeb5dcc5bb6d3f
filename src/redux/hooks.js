import { useDispatch, useSelector, useStore } from 'react-redux';

/** @type {() => import('./store').Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').UseSelector<import('./store').State>} */
export const useAppSelector = useSelector;

/** @type {() => import('./store').Store} */
export const useAppStore = useStore;

export const useToday = () => useAppSelector((state) => state.status.today);
