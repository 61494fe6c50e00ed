// Inputs that are bound to a field of the draft, and save it on every change.
import { COMMON_RELATIONSHIPS } from '@naranhi/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressField, Button, Chip, FormField, PhoneField } from '@/components';
import { useStepContext } from './StepContext';

export function DraftField({ name, ...fieldProps }) {
  const { control, setField } = useStepContext();
  return (
    <FormField
      control={control}
      name={name}
      onChange={(value) => setField(name, value)}
      {...fieldProps}
    />
  );
}

export function NameField({ section }) {
  const { t } = useTranslation();
  return (
    <DraftField
      name={`${section}.name`}
      icon="person-outline"
      autoComplete="name"
      label={t('applications.fields.name')}
    />
  );
}

export function ContactField({ section, hint }) {
  const { t } = useTranslation();
  return (
    <DraftField
      name={`${section}.phone`}
      as={PhoneField}
      label={t('applications.fields.phone')}
      hint={hint}
    />
  );
}

/** With `offersApplicantAddress`, an empty field can be filled with where the applicant lives. */
export function LocationField({ name, offersApplicantAddress = false, ...fieldProps }) {
  const { t } = useTranslation();
  const { draft, control, setField } = useStepContext();
  const location = useWatch({ control, name });
  const { livesAtRegisteredAddress, registeredAddress, actualAddress } = draft.formData.applicant;

  return (
    <View className="gap-1">
      <DraftField
        name={name}
        as={AddressField}
        label={t('applications.fields.address')}
        onChange={({ address, regionCode }) => setField(name, { address, regionCode })}
        {...fieldProps}
      />
      {offersApplicantAddress && !location && (
        <Button
          variant="text"
          icon="copy-outline"
          label={t('applications.fields.copyAddress')}
          onPress={() =>
            setField(name, livesAtRegisteredAddress ? registeredAddress : actualAddress)
          }
        />
      )}
    </View>
  );
}

export function RelationshipField({ section }) {
  const { t } = useTranslation();
  const { draft, setField } = useStepContext();
  const name = `${section}.relationship`;

  return (
    <View className="gap-2">
      <DraftField
        name={name}
        icon="people-outline"
        label={t('applications.fields.relationship')}
        hint={t('applications.fields.relationshipHint')}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {Object.entries(COMMON_RELATIONSHIPS).map(([key, text]) => (
          <Chip
            key={key}
            isOnCard
            isSelected={draft.formData[section].relationship === text}
            label={t(`applications.relationships.${key}`)}
            onPress={() => setField(name, text)}
          />
        ))}
      </View>
    </View>
  );
}
