import { SERVICE_TYPES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { buildServiceOption, ChoiceChip } from '../../shared';
import { describeService } from '../format';
import { RADIUS_OPTIONS_KM } from './filters';
import { OriginChip } from './OriginChip';

const MIN_RATING_OPTIONS = ['A', 'B', 'C'];

/** `onChange` receives only the filters that changed. */
export function SearchFilters({ origin, filters, onChange }) {
  const { t } = useTranslation();

  function renderChoice(filterName, options) {
    return (
      <ChoiceChip
        title={t(`centers.filters.${filterName}.question`)}
        label={t(`centers.filters.${filterName}.label`)}
        nullLabel={t(`centers.filters.${filterName}.any`)}
        options={options}
        value={filters[filterName]}
        onChange={(value) => onChange({ [filterName]: value })}
      />
    );
  }

  function renderToggle(filterName) {
    return (
      <Chip
        role="checkbox"
        label={t(`centers.filters.${filterName}`)}
        isSelected={filters[filterName]}
        onPress={() => onChange({ [filterName]: !filters[filterName] })}
      />
    );
  }

  const radiusOptions = RADIUS_OPTIONS_KM.map((radiusKm) => ({
    value: radiusKm,
    label: t('centers.filters.radiusKm.option', { radiusKm }),
  }));
  const typeOptions = SERVICE_TYPES.map((type) => ({
    ...buildServiceOption(type),
    description: describeService(type),
  }));
  const ratingOptions = MIN_RATING_OPTIONS.map((rating) => ({
    value: rating,
    label: t(`centers.filters.minRating.${rating}`),
  }));

  return (
    <ChipRow>
      {origin.point && <OriginChip origin={origin} />}
      {origin.point && renderChoice('radiusKm', radiusOptions)}
      {renderToggle('partnerOnly')}
      {renderChoice('type', typeOptions)}
      {renderToggle('openSlotsOnly')}
      {renderChoice('minRating', ratingOptions)}
    </ChipRow>
  );
}
