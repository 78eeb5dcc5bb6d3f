import { useDispatch, useSelector } from 'react-redux';

/** @type {() => import('./store').Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').UseSelector<import('./store').State>} */
export const useAppSelector = useSelector;

export const useToday = () => useAppSelector((state) => state.status.today);
