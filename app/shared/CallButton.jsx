import { Button } from '@/components';
import { usePhoneCall } from '@/hooks/usePhoneCall';

/** Renders nothing if `phone` is unknown. */
export function CallButton({ phone, ...buttonProps }) {
  const callPhone = usePhoneCall();
  return phone ? <Button icon="call" onPress={() => callPhone(phone)} {...buttonProps} /> : null;
}
