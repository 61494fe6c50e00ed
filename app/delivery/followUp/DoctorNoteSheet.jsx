import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, ListRow, Notice, Sheet, Text } from '@/components';
import { formatDateTime } from '@/locales/format';
import { openDoctorNote } from '@/services/followUpService';
import { useUpdateFollowUp } from './useFollowUp';

export function DoctorNoteSheet({ followUp, onClose }) {
  const { applicationId, doctorNotes, isDoctorNoteFiledElsewhere } = followUp;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateFollowUp(applicationId);
  const opening = useMutation({ mutationFn: openDoctorNote });
  const faxedNotes = doctorNotes.filter(({ status }) => status !== 'draft');

  function showNote({ id, status }) {
    onClose();
    navigation.push(status === 'draft' ? 'DoctorNote' : 'ApplicationStatus', { applicationId: id });
  }

  function toggleFiledElsewhere() {
    const changes = { isDoctorNoteFiledElsewhere: !isDoctorNoteFiledElsewhere };
    update.mutate(changes, { onSuccess: onClose });
  }

  const footer = (
    <>
      <ErrorNotice error={opening.error ?? update.error} />
      {faxedNotes.every(({ status }) => status === 'sent') && (
        <Button
          icon="print"
          label={t('followUp.doctorNote.fax')}
          isLoading={opening.isPending}
          onPress={() => opening.mutate(applicationId, { onSuccess: showNote })}
        />
      )}
      <Button
        variant="text"
        label={t(
          isDoctorNoteFiledElsewhere ? 'followUp.doctorNote.undo' : 'followUp.doctorNote.markFiled',
        )}
        isLoading={update.isPending}
        onPress={toggleFiledElsewhere}
      />
    </>
  );

  return (
    <Sheet isVisible title={t('followUp.doctorNote.title')} footer={footer} onClose={onClose}>
      {faxedNotes.map((note) => (
        <ListRow
          key={note.id}
          icon="print"
          tone={note.status === 'failed' ? 'rose' : 'blue'}
          title={t(`followUp.doctorNote.states.${note.status}`)}
          description={note.finishedAt && formatDateTime(note.finishedAt)}
          onPress={() => showNote(note)}
        />
      ))}
      <Text color="gray">{t('followUp.doctorNote.message')}</Text>
      <Notice tone="blue" icon="bulb" message={t('followUp.doctorNote.tip')} />
    </Sheet>
  );
}
