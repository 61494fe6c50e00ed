import { listRequiredSigners } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Card, Checkbox, Field, FormField, Icon, Notice, Text, Touchable } from '@/components';
import { DraftField } from '../form/fields';
import { useStepContext } from '../form/StepContext';

function SignatureLine({ ref, signer, errorCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useStepContext();
  const dataUrl = draft.signatures[signer];
  const title = t(`applications.signatures.${signer}.title`);
  const actionLabel = t(dataUrl ? 'applications.signatures.redo' : 'applications.signatures.sign');

  return (
    <Field ref={ref} label={`${title} · ${draft.formData[signer].name}`} errorCode={errorCode}>
      <Touchable
        label={`${title}: ${actionLabel}`}
        className={`min-h-28 items-center justify-center gap-1 rounded-2xl border-2 p-3 ${dataUrl ? 'border-gray-200' : 'border-dashed border-purple-400 bg-purple-50'}`}
        onPress={() =>
          navigation.navigate('ApplicationSignature', { applicationId: draft.id, signer })
        }
      >
        {dataUrl && (
          <Image
            aria-hidden
            source={{ uri: dataUrl }}
            resizeMode="contain"
            className="h-20 w-full"
          />
        )}
        <View className="flex-row items-center gap-1.5">
          <Icon name={dataUrl ? 'refresh' : 'create-outline'} size={22} color="purple" />
          <Text isBold color="purple" className="shrink">
            {actionLabel}
          </Text>
        </View>
      </Touchable>
    </Field>
  );
}

export function SignaturesStep() {
  const { t } = useTranslation();
  const { draft, control } = useStepContext();

  return (
    <>
      {draft.wasSignatureRevoked && (
        <Notice tone="amber" icon="create" title={t('applications.signatures.revoked')} />
      )}
      <Card>
        {listRequiredSigners(draft.formData).map((signer) => (
          <FormField
            key={signer}
            control={control}
            name={`signatures.${signer}`}
            as={SignatureLine}
            signer={signer}
          />
        ))}
        {draft.formData.filer === 'agent' && (
          <DraftField
            name="isApplicantUnableToSign"
            as={Checkbox}
            label={t('applications.signatures.unable')}
            description={t('applications.signatures.unableDescription')}
          />
        )}
      </Card>
    </>
  );
}
