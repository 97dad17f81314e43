export { isUnreachable, type Failure as ApiFailure } from '#domain/api/failure';
