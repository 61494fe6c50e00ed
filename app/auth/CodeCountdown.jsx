import { SIGN_IN_CODE_LIFETIME_SECONDS } from '@naranhi/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';

/** Counts down from the moment it mounts. It reads the clock, because timers pause in the background. */
export function CodeCountdown() {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(SIGN_IN_CODE_LIFETIME_SECONDS);

  useEffect(() => {
    const expiryMs = Date.now() + SIGN_IN_CODE_LIFETIME_SECONDS * 1000;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((expiryMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(intervalId);
  }, []);

  if (remainingSeconds === 0)
    return <Badge tone="rose" icon="time" label={t('auth.codeExpired')} />;
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return <Badge icon="time" label={t('auth.timeRemaining', { time })} />;
}
