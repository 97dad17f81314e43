import { useCallback, useEffect, useRef, useState } from 'react';
import { cameraPermission } from '../device/cameraPermission';
import type { CameraAccess } from '../device/cameraPermission.types';
import { openSystemSettings } from '../device/systemSettings';
import { useOnForeground } from './useOnForeground';

export interface CameraPermissionState {
  access: CameraAccess;
  /** Prompts if need be, and tells whether the camera may be used. */
  request(): Promise<boolean>;
  /** False where Settings cannot be opened, and the person has to be told the way. */
  openSettings(): Promise<boolean>;
}

export function useCameraPermission(): CameraPermissionState {
  const [access, setAccess] = useState<CameraAccess>('undetermined');
  const isInSettings = useRef(false);

  const check = useCallback(async () => {
    const found = await cameraPermission.check();
    // Android reports a first refusal as undetermined, just as its prompt hands the foreground back.
    if (found !== 'undetermined') setAccess(found);
  }, []);

  const request = useCallback(async () => {
    const answer = await cameraPermission.request();
    setAccess(answer);
    return answer === 'granted';
  }, []);

  const openSettings = useCallback(async () => {
    isInSettings.current = await openSystemSettings();
    return isInSettings.current;
  }, []);

  useEffect(() => void check(), [check]);

  useOnForeground(() => {
    // Android's "Ask every time" still reads as denied, so only a request finds it. A real denial shows no prompt.
    void (isInSettings.current ? request() : check());
    isInSettings.current = false;
  });

  return { access, request, openSettings };
}
