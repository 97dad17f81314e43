import type { Failure, Refusal } from '#domain/api/failure';
import type { T } from './strings';

function describeRefusal({ code, values }: Refusal, t: T): string {
  switch (code) {
    case 'daily_limit':
      return t('errors.daily_limit', values);
    case 'key_reused':
      return values.childAgeBand
        ? t('errors.addedAsChild', { ageBand: t(`common.ageBand.${values.childAgeBand}`) })
        : t('errors.addedAsOwn');
    case 'invalid_input':
    case 'unauthenticated':
    case 'email_unverified':
    case 'not_found':
    case 'rate_limited':
    case 'update_required':
    case 'request_timeout':
    case 'bad_barcode':
    case 'unknown_store':
    case 'inactive_store':
    case 'not_today':
    case 'unknown_ticket':
    case 'ticket_used':
    case 'too_many_refusals':
    case 'not_open_yet':
    case 'ticket_expired':
    case 'search_busy':
      return t(`errors.${code}`);
    // The rest are the console's, or a newer server's.
    default:
      return t('errors.other');
  }
}

/** Empty for a cause that has passed. */
export function describeFailure(failure: Failure | null, t: T): string {
  if (!failure) return '';
  return failure.kind === 'refused' ? describeRefusal(failure, t) : t(`common.failure.${failure.kind}`);
}
