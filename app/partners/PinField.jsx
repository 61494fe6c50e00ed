import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, Notice } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { LocationErrorNotice } from '../shared';

const STREET_EXTENT_METERS = 250;
const NEIGHBORHOOD_EXTENT_METERS = 1500;

/** Selects `{ lat, lng }` on the map or from the phone's location, which needs no Maps key. */
export function PinField({ profile, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { map, location } = useAdapters();
  const locationRequest = useMutation({
    mutationFn: () => location.getCurrentPoint(),
    onSuccess: (point) => onChange(point),
  });
  const isCenteredExactly = profile.isLocationExact || locationRequest.isSuccess;
  const { lat, lng } = value ?? profile;

  return (
    <Field {...fieldProps}>
      {map.isAvailable && (
        <View className="mb-1 h-80 overflow-hidden rounded-3xl bg-white">
          <map.MapView
            isInteractive
            label={t('centerPin.mapLabel')}
            center={locationRequest.data ?? profile}
            extentMeters={isCenteredExactly ? STREET_EXTENT_METERS : NEIGHBORHOOD_EXTENT_METERS}
            pins={[{ id: profile.id, lat, lng, label: profile.name, isHighlighted: true }]}
            onPressPoint={onChange}
          />
        </View>
      )}
      <Button
        variant="secondary"
        icon="locate"
        label={t('centerPin.useCurrentLocation')}
        isLoading={locationRequest.isPending}
        onPress={locationRequest.mutate}
      />
      <LocationErrorNotice error={locationRequest.error} />
      {value && (
        <Notice role="status" tone="green" icon="checkmark-circle" title={t('centerPin.moved')} />
      )}
    </Field>
  );
}
