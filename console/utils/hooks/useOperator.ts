import { useOutletContext } from 'react-router';
import type { Operator } from '#domain/api/operators';

/** Who is signed in, for any page inside the shell. */
export const useOperator = (): Operator => useOutletContext<Operator>();
