import { maskResidentNumber, parseResidentNumber, validateResidentNumber } from '@naranhi/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, TextField, Touchable } from '@/components';
import { DraftField } from './fields';
import { useStepContext } from './StepContext';

// All 14 characters fit a 320-point screen up to this scale.
const MAX_TEXT_SCALE = 1.3;

/** Hides the last six digits of a complete number while the input is not focused. */
function MaskedInput({ value, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const isMasked = !isFocused && parseResidentNumber(value) !== null;
  return (
    <TextField
      icon="card-outline"
      maxTextScale={MAX_TEXT_SCALE}
      inputMode="numeric"
      autoComplete="off"
      importantForAutofill="no"
      placeholder="000000-0000000"
      value={isMasked ? maskResidentNumber(value) : value}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
    />
  );
}

/** After a checksum error, a link lets the user retype a number that has no check digit. */
export function ResidentNumberField({ section }) {
  const { t } = useTranslation();
  const { draft, control, clearErrors } = useStepContext();
  const { errors } = useFormState({ control });
  const { residentNumber, residentNumberConfirmation } = draft.formData[section];
  const [isRetyping, setIsRetyping] = useState(Boolean(residentNumberConfirmation));
  const failsChecksum = validateResidentNumber(residentNumber).errorCode === 'invalid_checksum';
  const showsChecksumError = errors[section]?.residentNumber?.type === 'invalid_checksum';

  function startRetyping() {
    setIsRetyping(true);
    clearErrors(`${section}.residentNumber`);
  }

  return (
    <>
      <DraftField
        name={`${section}.residentNumber`}
        as={MaskedInput}
        label={t('applications.fields.residentNumber')}
      />
      {showsChecksumError && !isRetyping && (
        <Touchable className="-my-2 justify-center" onPress={startRetyping}>
          <Text variant="secondary" isBold color="purple" className="underline">
            {t('applications.fields.recentNumberLink')}
          </Text>
        </Touchable>
      )}
      {failsChecksum && isRetyping && (
        <DraftField
          name={`${section}.residentNumberConfirmation`}
          as={MaskedInput}
          label={t('applications.fields.residentNumberConfirmation')}
          hint={t('applications.fields.recentNumberHint')}
        />
      )}
    </>
  );
}
