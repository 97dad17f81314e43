import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocation } from 'react-router';
import { SECOND_MS } from '#domain/time';
import type { Auth } from '../utils/services/auth';
import type { AppDispatch, RootState } from './createStore';
import { toastShown } from './toasts';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAuth(): Auth {
  return useAppDispatch()((_dispatch, _getState, { auth }) => auth);
}

/** The news is of the page, unless another subject is named, and replaces what was last said of it. */
export function useToast(named?: string): (message: string, tone?: 'good' | 'bad') => void {
  const dispatch = useAppDispatch();
  const { pathname } = useLocation();
  const subject = named ?? pathname;
  return useCallback(
    (message, tone = 'good') => void dispatch(toastShown({ message, tone, subject })),
    [dispatch, subject],
  );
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
