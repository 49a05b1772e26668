import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { failureOf } from '@/lib/failure';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  codeAccepted,
  minutesLocked,
  serverLocked,
  wrongCodeTried,
} from '@/store/slices/lockout.slice';
import { permitsReceived } from '@/store/slices/permits.slice';
import { redeemShareCode } from '../api/sharing.api';

/** Redeems share codes, and keeps count of the wrong ones. */
export function useRedemption() {
  const dispatch = useAppDispatch();
  const lockout = useAppSelector((state) => state.lockout);
  const [nowMs, setNowMs] = useState(Date.now);
  const lockedMinutes = minutesLocked(lockout, nowMs);
  const isLocked = lockedMinutes > 0;

  useEffect(() => {
    if (!isLocked) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isLocked]);

  const redemption = useMutation({
    mutationFn: redeemShareCode,
    onSuccess(permit) {
      dispatch(codeAccepted());
      dispatch(permitsReceived([permit]));
    },
    onError(error) {
      const { code, retryAfterS } = failureOf(error);
      const nowMs = Date.now();
      setNowMs(nowMs);
      if (code === 'locked') dispatch(serverLocked({ nowMs, retryAfterS }));
      if (code === 'wrongCode' || code === 'unknownPermit') dispatch(wrongCodeTried({ nowMs }));
    },
  });
  return { redemption, lockedMinutes };
}
