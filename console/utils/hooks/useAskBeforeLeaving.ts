import { useEffect } from 'react';
import { drafts } from '../drafts';

/** For what cannot be kept as a draft, such as files or a secret. An empty one still makes the console ask. */
export function useAskBeforeLeaving(what: 'pictures' | 'feedKey', isAtStake = true): void {
  useEffect(() => {
    if (!isAtStake) return undefined;
    drafts.write(what, 'null');
    return () => drafts.remove(what);
  }, [what, isAtStake]);
}
