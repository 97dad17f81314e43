import { isUnreachable, type ApiFailure } from '../../utils/apiFailure';
import { strings } from '../../utils/strings';

export function missingFacesOf(failure: ApiFailure | undefined): string {
  return failure && isUnreachable(failure) ? strings.map.facesOffline : strings.map.facesFailed;
}
