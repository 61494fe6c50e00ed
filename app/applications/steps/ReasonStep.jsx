import { COMMON_CHANGE_REASONS, MAX_CHANGE_REASON_LENGTH, normalizeText } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Field } from '@/components';
import { DraftField } from '../form/fields';
import { useStepContext } from '../form/StepContext';

export function ReasonStep() {
  const { t } = useTranslation();
  const { draft, setField } = useStepContext();
  const reason = normalizeText(draft.formData.changeReason ?? '');

  function toggleSentence(sentence, isIncluded) {
    const parts = isIncluded ? [reason, sentence] : reason.split(sentence);
    setField('changeReason', parts.map(normalizeText).filter(Boolean).join(' '));
  }

  return (
    <Card>
      <Field label={t('applications.fields.commonReasons')}>
        {Object.entries(COMMON_CHANGE_REASONS[draft.changeType]).map(([key, sentence]) => (
          <Checkbox
            key={key}
            label={t(`applications.reasons.${key}`)}
            value={reason.includes(sentence)}
            onChange={(isIncluded) => toggleSentence(sentence, isIncluded)}
          />
        ))}
      </Field>
      <DraftField
        name="changeReason"
        multiline
        label={t('applications.fields.changeReason')}
        hint={t('applications.fields.changeReasonHint', {
          length: reason.length,
          maxLength: MAX_CHANGE_REASON_LENGTH,
        })}
      />
    </Card>
  );
}
