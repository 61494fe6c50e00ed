import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { useInsurerWebsite } from '@/hooks/useInsurerWebsite';
import { RADIUS_OPTIONS_KM } from './filters';

export function NoOriginState({ origin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="family"
      title={t('centers.origin.question')}
      description={t('centers.origin.missing')}
      action={{
        icon: 'locate',
        label: t('centers.origin.locate'),
        isLoading: origin.isLocating,
        onPress: origin.locateDevice,
      }}
    >
      <Button
        variant="secondary"
        icon="add"
        label={t('cards.add')}
        onPress={() => navigation.navigate('CardEditor')}
      />
    </EmptyState>
  );
}

/** An unfiltered search is empty until the operator imports the list of centers. */
export function NoCentersState() {
  const { t } = useTranslation();
  const openInsurerWebsite = useInsurerWebsite();
  return (
    <EmptyState
      title={t('centers.noCenters.title')}
      description={t('centers.noCenters.description')}
      action={{
        icon: 'open-outline',
        label: t('centers.noCenters.action'),
        onPress: openInsurerWebsite,
      }}
    />
  );
}

export function NoResultsState({ radiusKm, onChangeRadius, onClear }) {
  const { t } = useTranslation();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((option) => option > radiusKm) ?? null;
  const widenAction = radiusKm && {
    label: widerRadiusKm
      ? t('centers.empty.widen', { radiusKm: widerRadiusKm })
      : t('centers.empty.removeRadius'),
    onPress: () => onChangeRadius(widerRadiusKm),
  };

  return (
    <EmptyState
      illustration="search"
      title={t('centers.empty.title')}
      description={t('centers.empty.description')}
      action={widenAction}
    >
      <Button variant="secondary" label={t('centers.empty.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
