import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

export interface PhotoErrand {
  isBusy: boolean;
  hasFailed: boolean;
  /** Forgets a failure, when the person has moved on from it. Leaving the screen does so too. */
  dismiss(): void;
  /** Does nothing while another errand runs. `isStillWanted` turns false once the screen has been left. */
  run(errand: (isStillWanted: () => boolean) => Promise<void>): Promise<void>;
}

/** Getting a photo from one of the three sources, which takes a moment and may fail. */
export function usePhotoErrand(): PhotoErrand {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const isRunning = useRef(false);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const dismiss = useCallback(() => setStatus((now) => (now === 'failed' ? 'idle' : now)), []);
  useEffect(() => navigation.addListener('blur', dismiss), [navigation, dismiss]);

  const run: PhotoErrand['run'] = async (errand) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('busy');
    try {
      await errand(() => isMounted.current && navigation.isFocused());
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunning.current = false;
    }
  };

  return { isBusy: status === 'busy', hasFailed: status === 'failed', dismiss, run };
}
