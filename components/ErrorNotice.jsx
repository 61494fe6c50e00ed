import { useAnnouncedError } from '@/hooks/useAnnouncedError';
import { Notice } from './Notice';

/** Shows why a write failed. Renders nothing if `error` is null. */
export function ErrorNotice({ error }) {
  const message = useAnnouncedError(error);
  if (!message) return null;
  return error.code === 'offline' ? (
    <Notice role="alert" tone="amber" icon="cloud-offline" title={message} />
  ) : (
    <Notice role="alert" tone="rose" icon="alert-circle" title={message} />
  );
}
