import { refusalOf, toFailure, type Failure, type Refusal } from '#domain/api/failure';
import { SECOND_MS } from '#domain/time';
import { t } from './strings';
import { errors } from './strings/en';
import { reasonMessage } from './validation';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type Outcome<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export type WriteFailure = Failure & { unconfirmed?: true };

/** The write may have been carried out, and asking again has not told. Nothing may then say that it was not saved. */
export const isUnconfirmed = (error: unknown): boolean => (toFailure(error) as WriteFailure).unconfirmed === true;

/** Someone else changed the record after the operator read it, so nothing was written. */
export const isOutdated = (error: unknown): boolean =>
  Boolean(refusalOf(error, 'record_changed', 'store_changed', 'chain_changed', 'prizes_changed', 'rules_changed'));

type PlainCode = keyof typeof errors.codes;

function refusalMessage(refusal: Refusal): string {
  switch (refusal.code) {
    case 'invalid_input': {
      const [problem] = refusal.values.problems ?? [];
      // An id comes from the page's address, never from a field.
      if (problem?.field === 'id') return t('errors.notFound.route');
      return t('errors.invalid', { reason: reasonMessage(problem ?? { reason: 'invalid' }) });
    }
    case 'not_found':
      return t(`errors.notFound.${refusal.values.what in errors.notFound ? refusal.values.what : 'route'}`);
    case 'rate_limited':
      return t('errors.rateLimited', { count: refusal.values.seconds });
    case 'code_taken':
    case 'code_fixed':
      return t(`errors.${refusal.code}`, refusal.values);
    case 'bad_picture':
      if (refusal.values.reason !== 'too_many_pixels') return t(`errors.picture.${refusal.values.reason}`);
      return t('errors.picture.too_many_pixels', refusal.values);
    default: {
      if (refusal.code === 'file_too_large' && 'megabytes' in refusal.values) {
        return t('errors.overMegabytes', refusal.values);
      }
      const code: PlainCode = refusal.code;
      // A newer server may know codes that this page does not.
      return t(code in errors.codes ? `errors.codes.${code}` : 'errors.refused');
    }
  }
}

/** Why a request failed, in the operator's language. */
export function failureMessage(error: unknown): string {
  if (isUnconfirmed(error)) return t('errors.unconfirmed');
  const failure = toFailure(error);
  if (failure.kind === 'refused') return refusalMessage(failure);
  return t(failure.kind === 'broken' && failure.service ? `errors.down.${failure.service}` : `errors.${failure.kind}`);
}
