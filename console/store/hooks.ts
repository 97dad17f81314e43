import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND_MS } from '#domain/time';
import type { Auth } from '../utils/services/auth';
import type { AppDispatch, RootState } from './createStore';
import { toastShown } from './toasts';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAuth(): Auth {
  return useAppDispatch()((_dispatch, _getState, { auth }) => auth);
}

export function useToast(): (message: string, tone?: 'good' | 'bad') => void {
  const dispatch = useAppDispatch();
  return useCallback((message, tone) => void dispatch(toastShown(message, tone)), [dispatch]);
}

/** The server's time, ticking. A device with a wrong clock changes nothing. */
export function useServerNow(): number {
  const offsetMs = useAppSelector((state) => state.session.clockOffsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return deviceNow + offsetMs;
}
