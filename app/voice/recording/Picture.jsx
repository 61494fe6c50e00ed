import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Notice, Sheet, Touchable } from '@/components';
import { CourtyardScene, SCENE_ASPECT_RATIO } from '../scene/CourtyardScene';

const ENLARGED_WIDTH = 680;

/** The picture to describe. The enlarged view repeats `controls`, so recording continues in it. */
export function Picture({ controls }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = t('voice.picture.label');

  return (
    <View className="gap-1">
      <Touchable
        label={label}
        accessibilityHint={t('voice.picture.enlarge')}
        className="w-full overflow-hidden rounded-3xl border-4 border-white"
        style={{ aspectRatio: SCENE_ASPECT_RATIO }}
        onPress={() => setIsEnlarged(true)}
      >
        <View pointerEvents="none" className="flex-1">
          <CourtyardScene />
        </View>
      </Touchable>
      <Button
        variant="text"
        icon="expand"
        label={t('voice.picture.enlarge')}
        onPress={() => setIsEnlarged(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isEnlarged}
        title={label}
        footer={controls}
        onClose={() => setIsEnlarged(false)}
      >
        <Notice icon="move" message={t('voice.picture.panHint')} />
        <ScrollView horizontal persistentScrollbar className="-mx-5">
          <View style={{ width: ENLARGED_WIDTH, height: ENLARGED_WIDTH / SCENE_ASPECT_RATIO }}>
            <CourtyardScene />
          </View>
        </ScrollView>
      </Sheet>
    </View>
  );
}
