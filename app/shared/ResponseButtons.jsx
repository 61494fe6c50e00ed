import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components';

/** Calls `onRespond` with `decline` or `accept`. */
export function ResponseButtons({ onRespond }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('responses.decline')}
        onPress={() => onRespond('decline')}
      />
      <Button label={t('responses.accept')} onPress={() => onRespond('accept')} />
    </ButtonRow>
  );
}
