import { useState, type ReactElement } from 'react';
import { VoucherInput, type Voucher } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import { prizeIn } from '#domain/draw';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useCheckVoucherMutation, useRedeemVoucherMutation } from '../../store/draws';
import { isUnconfirmed } from '../../utils/failure';
import { formatMoment, formatMonth } from '../../utils/format';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import { UndoDialog } from './UndoDialog';
import styles from './Vouchers.module.css';

interface TicketProps {
  voucher: Voucher;
  /** It is no longer as it was checked, or may not be. */
  onOutdated: () => void;
  onDone: () => void;
}

function VoucherTicket({ voucher, onOutdated, onDone }: TicketProps): ReactElement {
  const { t, language } = useWords();
  const [confirming, setConfirming] = useState(false);
  const [undoing, setUndoing] = useState(false);
  const isAdmin = useOperator().role === 'admin';
  const [redeem, { data: justRedeemed, isLoading, isSuccess, error, reset }] = useRedeemVoucherMutation();
  const { code, month, redeemed } = voucher;
  const prize = prizeIn(voucher, language);
  const isUnsure = isUnconfirmed(error);

  const confirm = async (): Promise<void> => {
    const outcome = await redeem(code);
    if (refusalOf(outcome.error, 'voucher_redeemed')) onOutdated();
  };
  const cancel = (): void => {
    if (isUnsure) onOutdated();
    reset();
    setConfirming(false);
  };

  return (
    <section className={styles.voucher} aria-label={t('vouchers.voucher')}>
      <div>
        <p className="soft">{t('vouchers.wonIn', { month: formatMonth(month) })}</p>
        <h2>{prize}</h2>
        <p className={styles.code}>{code}</p>
      </div>
      <div className="stack">
        {redeemed ? (
          <Notice tone="bad" title={t('vouchers.used')}>
            {t('vouchers.usedBy', { by: redeemed.by, moment: formatMoment(redeemed.at) })}
          </Notice>
        ) : (
          <Notice
            tone={isSuccess ? 'good' : 'plain'}
            title={isSuccess ? t('vouchers.redeemed') : t('vouchers.valid')}
          />
        )}
        {redeemed || isSuccess ? (
          <Button key="next" autoFocus={isSuccess} onClick={onDone}>
            {t('vouchers.next')}
          </Button>
        ) : (
          <Button variant="primary" onClick={() => setConfirming(true)}>
            {t('vouchers.redeem')}
          </Button>
        )}
        {isAdmin && (redeemed || isSuccess) && (
          <Button variant="quiet" onClick={() => setUndoing(true)}>
            {t('vouchers.undo.action')}
          </Button>
        )}
      </div>
      {undoing && (
        <UndoDialog voucher={justRedeemed ?? voucher} onOutdated={onOutdated} onCancel={() => setUndoing(false)} />
      )}
      {confirming && !isSuccess && (
        <ConfirmDialog
          title={t('vouchers.confirmTitle')}
          confirmLabel={t('vouchers.redeem')}
          busy={isLoading}
          error={!isUnsure && error}
          onConfirm={confirm}
          onCancel={cancel}
        >
          <p>{t('vouchers.confirmBody', { prize })}</p>
          {isUnsure && <Notice tone="warn">{t('vouchers.unsure')}</Notice>}
        </ConfirmDialog>
      )}
    </section>
  );
}

export function VouchersScreen(): ReactElement {
  const { t } = useWords();
  const [check, { data: voucher, error, isLoading, requestId, reset: forget }] = useCheckVoucherMutation();
  const form = useCheckedForm({ resolver: resolverOf(VoucherInput), defaultValues: { code: '' } });
  const unknown = refusalOf(error, 'not_found');

  const startOver = (): void => {
    forget();
    form.setValue('code', '');
    form.setFocus('code');
  };

  return (
    <Page title={t('common.nav.vouchers')} description={t('vouchers.description')}>
      <div className={styles.column}>
        <form className={styles.form} noValidate onSubmit={form.handleSubmit(({ code }) => check(code))}>
          <TextField
            label={t('vouchers.code')}
            hint={t('vouchers.codeHint')}
            placeholder="XXXX-XXXX-XXXX"
            autoFocus
            autoCapitalize="characters"
            autoCorrect="off"
            spellCheck={false}
            error={form.formState.errors.code?.message ?? (unknown ? t('vouchers.unknown') : undefined)}
            // A result never stays beside a code that it does not belong to.
            {...form.register('code', { onChange: forget })}
          />
          <Button type="submit" variant={voucher ? 'secondary' : 'primary'} busy={isLoading}>
            {t('vouchers.check')}
          </Button>
        </form>
        {!unknown && <FailureNotice error={error} />}
        {voucher && (
          <VoucherTicket key={requestId} voucher={voucher} onOutdated={() => check(voucher.code)} onDone={startOver} />
        )}
      </div>
    </Page>
  );
}
