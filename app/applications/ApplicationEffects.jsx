import { useAccount } from '@/hooks/useAccount';
import { AttachmentEffects } from './attachments/AttachmentEffects';
import { useDraftCleanup } from './drafts/useDraftCleanup';

function FamilyEffects() {
  useDraftCleanup();
  return <AttachmentEffects />;
}

export function ApplicationEffects() {
  return useAccount().role === 'family' ? <FamilyEffects /> : null;
}
