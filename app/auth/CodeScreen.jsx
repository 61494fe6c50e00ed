import { formatPhone, removeSeparators, SIGN_IN_CODE_LENGTH } from '@naranhi/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Heading, Notice, Screen, TextField } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { requestSignInCode, verifySignInCode } from '@/services/authService';
import { storeCredentials } from '@/stores/authStore';
import { CodeCountdown } from './CodeCountdown';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Finds the code in typed digits or in a whole pasted message. */
function extractCode(text) {
  return CODE_PATTERN.exec(removeSeparators(text))?.[0];
}

export function CodeScreen({ route }) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { secureStore } = useAdapters();
  const { showToast, showError } = useToast();
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState(null);
  const [resendCount, setResendCount] = useState(0);

  const verification = useMutation({
    mutationFn: async (code) =>
      storeCredentials(secureStore, await verifySignInCode({ phone, code })),
    onError: (error) => setErrorCode(error.code ?? 'internal_error'),
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(phone),
    onSuccess() {
      changeText('');
      setResendCount(resendCount + 1);
      showToast(t('auth.codeResent'));
    },
    onError: showError,
  });

  function changeText(newText) {
    const code = extractCode(newText);
    setText(code ?? newText);
    setErrorCode(null);
    if (code && code !== text) verification.mutate(code);
  }

  function submitCode() {
    if (extractCode(text)) verification.mutate(text);
    else setErrorCode('code_incomplete');
  }

  return (
    <Screen
      title={t('auth.codeTitle')}
      footer={
        <Button
          label={t('common.confirm')}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <Heading
        variant="question"
        title={t('auth.codeQuestion')}
        description={t('auth.codeSentTo', { phone: formatPhone(phone) })}
      />
      <Card>
        <TextField
          autoFocus
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          label={t('auth.codeLabel')}
          errorCode={errorCode}
          value={text}
          onChange={changeText}
        />
        <CodeCountdown key={resendCount} />
      </Card>
      <Notice message={t('auth.codeHelp')} />
      <Button
        variant="text"
        icon="refresh"
        label={t('auth.resendCode')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
