import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ErrorNotice, ListRow, Notice, Sheet } from '@/components';
import { foregroundColors } from '@/constants/theme';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/contexts/SessionContext';
import { getErrorMessage } from '@/locales/errorMessages';
import { enqueuePickedFiles } from './uploadQueue';

const SOURCES = [
  { methodName: 'takePhoto', icon: 'camera', tone: 'purple' },
  { methodName: 'pickPhotos', icon: 'images', tone: 'teal' },
  { methodName: 'pickFiles', icon: 'folder-open', tone: 'amber' },
];

function CameraPermissionNotice({ error }) {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  return (
    <Notice
      role="alert"
      tone="amber"
      icon="lock-closed"
      title={getErrorMessage(error, t)}
      message={t('attachments.cameraPermissionHelp')}
    >
      <Button variant="inverse" label={t('common.openSettings')} onPress={linking.openSettings} />
    </Notice>
  );
}

function PickerNotice({ error }) {
  const { t } = useTranslation();
  if (error?.code === 'camera_permission_denied') return <CameraPermissionNotice error={error} />;
  if (error) return <ErrorNotice error={error} />;
  return <Notice tone="purple" icon="bulb" message={t('attachments.photoTip')} />;
}

/** Asks where the file comes from, and queues what the user picks. */
export function SourceSheet({ applicationId, kind, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const { pickers } = useAdapters();
  const session = useSession();
  const picking = useMutation({
    async mutationFn(methodName) {
      const target = { applicationId, kind };
      const fileCount = await enqueuePickedFiles(session, target, pickers[methodName]);
      if (fileCount > 0) onClose();
    },
  });

  function closeSheet() {
    picking.reset();
    onClose();
  }

  const spinner = <ActivityIndicator color={foregroundColors.purple} aria-hidden />;
  return (
    <Sheet onClose={closeSheet} {...sheetProps}>
      <PickerNotice error={picking.error} />
      <View>
        {SOURCES.map(({ methodName, icon, tone }) => (
          <ListRow
            key={methodName}
            icon={icon}
            tone={tone}
            title={t(`attachments.sources.${methodName}`)}
            trailing={picking.isPending && picking.variables === methodName ? spinner : undefined}
            disabled={picking.isPending}
            onPress={() => picking.mutate(methodName)}
          />
        ))}
      </View>
      <Notice message={t('attachments.fileLimits')} />
    </Sheet>
  );
}
