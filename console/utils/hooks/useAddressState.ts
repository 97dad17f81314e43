import pickBy from 'lodash/pickBy';
import { useEffect, useState } from 'react';
import { useSearchParams } from 'react-router';

type State<Key extends string> = Partial<Record<Key, string>>;

/**
 * A list's filters, copied to the address so that they outlast Back and a reload. They are read from it only once,
 * since it changes a moment late, which would upset a field that is being typed in. An empty value is none.
 */
export function useAddressState<Key extends string>(): [State<Key>, (changes: State<Key>) => void] {
  const [params, setParams] = useSearchParams();
  const [state, setState] = useState(() => Object.fromEntries(params));
  const wanted = String(new URLSearchParams(state));
  useEffect(() => {
    if (wanted !== String(params)) setParams(wanted, { replace: true });
  }, [wanted, params, setParams]);
  return [state as State<Key>, (changes) => setState((current) => pickBy({ ...current, ...changes }))];
}
