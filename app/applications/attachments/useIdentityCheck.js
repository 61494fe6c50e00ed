import { get } from 'react-hook-form';
import { useDraftWrites } from '../drafts/useDraftWrites';
import { useAttachments } from './useAttachments';

const FILER_FIELD_NAMES = ['filer', 'agent.type', 'agent.name'];

/**
 * An ID that was attached before the filer changed may be another person's. `isPending` is true
 * until the user confirms or removes it.
 */
export function useIdentityCheck(draft) {
  const { attachments, uploads } = useAttachments(draft.id);
  const { saveUnconfirmedFileIds } = useDraftWrites();
  const fileIds = [...attachments, ...uploads]
    .filter(({ kind }) => kind === 'identityDocument')
    .map(({ id }) => id);

  function handleFieldChange(fieldName, value) {
    const changesFiler =
      FILER_FIELD_NAMES.includes(fieldName) && value !== get(draft.formData, fieldName);
    if (changesFiler && fileIds.length > 0) saveUnconfirmedFileIds(draft.id, fileIds);
  }

  return {
    isPending: fileIds.some((id) => draft.unconfirmedFileIds?.includes(id)),
    handleFieldChange,
    confirmFiles: () => saveUnconfirmedFileIds(draft.id, []),
  };
}
