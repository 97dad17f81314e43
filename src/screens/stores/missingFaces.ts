import { isUnreachable } from '#domain/api/failure';
import type { Remote } from '../../utils/remote';
import type { Words } from '../../utils/strings';

export function missingFacesOf({ failure }: Pick<Remote<unknown>, 'failure'>, { t }: Words): string {
  return t(failure && isUnreachable(failure) ? 'map.facesOffline' : 'map.facesFailed');
}
