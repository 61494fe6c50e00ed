import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, QueryPlaceholder, Sheet } from '@/components';
import { AreaGrid } from './AreaGrid';
import { useAreas } from './useAreas';

function AreaChoices({ districts, initialProvince, value, onSelect }) {
  const { t } = useTranslation();
  const [province, setProvince] = useState(initialProvince);

  if (!province) {
    const provinces = [...new Set(districts.map((district) => district.province))];
    return (
      <AreaGrid
        label={t('areas.provinceLabel')}
        options={provinces.map((name) => ({ value: name, label: name }))}
        onChange={setProvince}
      />
    );
  }

  const options = districts
    .filter((district) => district.province === province)
    .map(({ regionCode, district }) => ({ value: regionCode, label: district || province }));
  return (
    <>
      <View className="flex-row">
        <Chip
          isOnCard
          icon="swap-horizontal"
          label={t('areas.changeProvince')}
          onPress={() => setProvince(null)}
        />
      </View>
      <AreaGrid label={province} options={options} value={value} onChange={onSelect} />
    </>
  );
}

/** Asks for a province, then a district. It opens in the province of `nearbyArea` or `value`. */
export function AreaSheet({ value, nearbyArea = value, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const { query, findDistrict } = useAreas();

  function selectArea(area) {
    sheetProps.onClose();
    onSelect(area);
  }

  return (
    <Sheet isFullHeight title={t('areas.title')} {...sheetProps}>
      {query.data ? (
        <AreaChoices
          districts={query.data}
          initialProvince={findDistrict(nearbyArea)?.province}
          value={value}
          onSelect={selectArea}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Sheet>
  );
}
