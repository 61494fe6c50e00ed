import { getSignatureError } from '@naranhi/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ErrorNotice,
  Heading,
  QueryPlaceholder,
  Screen,
  ScreenFrame,
  Text,
} from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useDraft } from '../drafts/useDraft';
import { useDraftWrites } from '../drafts/useDraftWrites';

/** The screen neither scrolls nor swipes back, because either gesture would cut a stroke short. */
export function SignatureScreen({ navigation, route }) {
  const { applicationId, signer } = route.params;
  const { t } = useTranslation();
  const { SignaturePad } = useAdapters().signaturePad;
  const isStacked = useIsStackedLayout();
  const { draft, loadQuery } = useDraft(applicationId);
  const { saveSignature } = useDraftWrites();
  const padRef = useRef(null);
  const [isEmpty, setIsEmpty] = useState(true);
  const [errorCode, setErrorCode] = useState(null);
  const title = t(`applications.signatures.${signer}.title`);

  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function startStroke() {
    setIsEmpty(false);
    setErrorCode(null);
  }

  function clearPad() {
    padRef.current.clearSignature();
    setIsEmpty(true);
    setErrorCode(null);
  }

  function acceptDrawing(drawing) {
    const newErrorCode = getSignatureError(drawing);
    setErrorCode(newErrorCode);
    // After a double tap on Done, the pad's second reply arrives while the screen closes.
    if (newErrorCode || !navigation.isFocused()) return;
    saveSignature(applicationId, signer, drawing.dataUrl);
    navigation.goBack();
  }

  if (!draft) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={loadQuery} />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={title}
      headerAction={<Chip label={t('applications.signatures.clear')} onPress={clearPad} />}
      footer={
        <Button
          label={t('applications.signatures.done')}
          onPress={() => padRef.current.readSignature()}
        />
      }
    >
      {() => (
        <View className="flex-1 gap-3 px-5 py-2">
          <Heading
            variant={isStacked ? 'heading' : 'question'}
            title={t('applications.signatures.prompt', { name: draft.formData[signer].name })}
            description={!isStacked && t('applications.signatures.declaration')}
          />
          <View className="max-h-80 flex-1 overflow-hidden rounded-3xl border-2 border-purple-600 bg-white">
            <SignaturePad ref={padRef} onStrokeStart={startStroke} onRead={acceptDrawing} />
            {/* An overlay, because resizing the pad would move the ink. */}
            <View pointerEvents="none" className="absolute inset-0 justify-end gap-3 p-5">
              <ErrorNotice error={errorCode && { code: errorCode }} />
              {isEmpty && !errorCode && (
                <Text variant="secondary" color="gray" className="text-center">
                  {t('applications.signatures.padHint')}
                </Text>
              )}
              <View className="mb-4 h-0.5 bg-gray-200" />
            </View>
          </View>
        </View>
      )}
    </ScreenFrame>
  );
}
