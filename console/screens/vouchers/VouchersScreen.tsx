import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { VoucherInput, type Voucher } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useCheckVoucherMutation, useRedeemVoucherMutation } from '../../store/draws';
import { formatMoment, formatMonth } from '../../utils/format';
import { strings } from '../../utils/strings';
import styles from './Vouchers.module.css';

const words = strings.vouchers;

interface TicketProps {
  voucher: Voucher;
  /** Someone redeemed it after it was checked. */
  onOvertaken: () => void;
  onDone: () => void;
}

function VoucherTicket({ voucher, onOvertaken, onDone }: TicketProps): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const [redeem, { isLoading, isSuccess, error, reset }] = useRedeemVoucherMutation();
  const { code, month, prize, redeemed } = voucher;

  const confirm = async (): Promise<void> => {
    const outcome = await redeem(code);
    if (outcome.data) setConfirming(false);
    else if (refusalOf(outcome.error)?.code === 'voucher_redeemed') onOvertaken();
  };
  const cancel = (): void => {
    reset();
    setConfirming(false);
  };

  return (
    <section className={styles.voucher} aria-label={words.voucher}>
      <div>
        <p className="soft">{words.wonIn(formatMonth(month))}</p>
        <h2>{prize}</h2>
        <p className={styles.code}>{code}</p>
      </div>
      <div className="stack">
        {redeemed ? (
          <Notice tone="bad" title={words.used}>
            {words.usedBy(redeemed.by, formatMoment(redeemed.at))}
          </Notice>
        ) : (
          <Notice tone={isSuccess ? 'good' : 'plain'} title={isSuccess ? words.redeemed : words.valid} />
        )}
        {redeemed || isSuccess ? (
          <Button onClick={onDone}>{words.next}</Button>
        ) : (
          <Button variant="primary" onClick={() => setConfirming(true)}>
            {words.redeem}
          </Button>
        )}
      </div>
      {confirming && (
        <ConfirmDialog
          title={words.confirmTitle}
          confirmLabel={words.redeem}
          busy={isLoading}
          error={error}
          onConfirm={confirm}
          onCancel={cancel}
        >
          <p>{words.confirmBody(prize)}</p>
        </ConfirmDialog>
      )}
    </section>
  );
}

export function VouchersScreen(): ReactElement {
  const [check, { data: voucher, error, isLoading, requestId, reset: forget }] = useCheckVoucherMutation();
  const form = useForm({ resolver: zodResolver(VoucherInput), defaultValues: { code: '' } });
  const unknown = refusalOf(error)?.status === 404;

  const startOver = (): void => {
    forget();
    form.setValue('code', '');
    form.setFocus('code');
  };

  return (
    <Page title={strings.common.nav.vouchers} description={words.description}>
      <div className={styles.column}>
        <form className={styles.form} noValidate onSubmit={form.handleSubmit(({ code }) => check(code))}>
          <TextField
            label={words.code}
            hint={words.codeHint}
            placeholder={words.placeholder}
            autoFocus
            autoCapitalize="characters"
            autoCorrect="off"
            spellCheck={false}
            error={form.formState.errors.code?.message ?? (unknown ? words.unknown : undefined)}
            // A result never stays beside a code that it does not belong to.
            {...form.register('code', { onChange: forget })}
          />
          <Button type="submit" variant={voucher ? 'secondary' : 'primary'} busy={isLoading}>
            {words.check}
          </Button>
        </form>
        {!unknown && <FailureNotice error={error} />}
        {voucher && (
          <VoucherTicket key={requestId} voucher={voucher} onOvertaken={() => check(voucher.code)} onDone={startOver} />
        )}
      </div>
    </Page>
  );
}
