import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { ConfirmSheet, Icon, IconButton, Text, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

function Thumbnail({ uri, isPdf }) {
  return (
    <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-xl border border-purple-200 bg-white">
      <Icon name={isPdf ? 'document-text' : 'image'} size={28} color="purple" />
      {uri ? <Image aria-hidden source={{ uri }} className="absolute h-16 w-16" /> : null}
    </View>
  );
}

/** One file with its Remove button. `summary` goes beside the thumbnail and `children` below. */
export function FileRow({ name, isPdf, thumbnailUri, summary, openAction, onRemove, children }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: onRemove });
  const Container = openAction ? Touchable : View;

  function openConfirmation() {
    removal.reset();
    setIsConfirming(true);
  }

  return (
    <View className="gap-2 rounded-2xl bg-purple-50 p-3">
      <View className="justify-center">
        <Container
          className={isStacked ? 'gap-2' : 'mr-12 flex-row items-center gap-3'}
          {...openAction}
        >
          <Thumbnail uri={thumbnailUri} isPdf={isPdf} />
          <View className={isStacked ? 'gap-1' : 'flex-1 gap-1'}>
            <Text isBold>{name}</Text>
            {summary}
          </View>
        </Container>
        <View className={`absolute right-0 ${isStacked ? 'top-2' : ''}`}>
          <IconButton
            icon="trash-outline"
            color="gray"
            background="none"
            label={t('attachments.removeFile', { name })}
            onPress={openConfirmation}
          />
        </View>
      </View>
      {children}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
        title={t('attachments.removeTitle')}
        message={t('attachments.removeMessage')}
        confirmLabel={t('attachments.remove')}
        onConfirm={removal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
