import { minimumPayout, type Earnings } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useIsOnline } from '../../api/useIsOnline';
import { useReason } from '../../api/useReason';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRequestPayoutMutation } from './earningsApi';

interface Props {
  earnings: Earnings;
  onRequested(): void;
}

export function PayoutButton({ earnings, onRequested }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  const [request, { isLoading, error, reset }] = useRequestPayoutMutation();
  // One id for as long as the sheet is open, so that trying again cannot ask twice.
  const [clientId, setClientId] = useState<string>();
  const { payableCredits, latestPayout } = earnings;
  const canRequest = payableCredits >= minimumPayout && latestPayout?.state !== 'pending';

  function close(): void {
    setClientId(undefined);
    reset();
  }

  async function confirm(): Promise<void> {
    if (!clientId || (await request(clientId)).error) return;
    close();
    onRequested();
  }

  return (
    <>
      {canRequest && (
        <Button
          label={t('earnings.payout.request')}
          disabled={!isOnline}
          onPress={() => setClientId(uuid())}
        />
      )}
      <ConfirmSheet
        visible={clientId !== undefined}
        title={t('earnings.payout.question')}
        message={t('earnings.payout.terms', { amount: payableCredits })}
        confirmLabel={t('earnings.payout.confirm')}
        loading={isLoading}
        error={error && reasonFor(error)}
        onConfirm={() => void confirm()}
        onClose={close}
      />
    </>
  );
}
