import { CLAIM_REASONS_BY_ACTION } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, ConfirmSheet } from '@/components';

/** A ConfirmSheet that passes a reason to `onConfirm` if `action` needs one. */
export function ReviewSheet({ action, error, onConfirm, ...sheetProps }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reasons = CLAIM_REASONS_BY_ACTION[action];
  const isReasonMissing = Boolean(reasons) && !reason;

  function submitReview() {
    setIsSubmitted(true);
    if (!isReasonMissing) onConfirm(reason);
  }

  return (
    <ConfirmSheet
      error={isSubmitted && isReasonMissing ? { code: 'claim_reason_required' } : error}
      onConfirm={submitReview}
      {...sheetProps}
    >
      {reasons && (
        <ChoiceList
          label={t('partners.reason')}
          options={reasons.map((value) => ({ value, label: t(`claims.reasons.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      )}
    </ConfirmSheet>
  );
}
