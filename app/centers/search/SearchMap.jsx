import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '@/contexts/AdaptersContext';
import { PointSheet } from './PointSheet';
import { useCenterPoints } from './useCenterSearch';

const MIN_EXTENT_METERS = 1000;
const EXTENT_MARGIN_RATIO = 1.35;
const UNBOUNDED_VISIBLE_POINT_COUNT = 6;

/** Fits the radius if every center in it has a pin, and otherwise the nearest pins. */
function getExtentMeters(radiusMeters, { items, isComplete }) {
  const visiblePoints = radiusMeters ? items : items.slice(0, UNBOUNDED_VISIBLE_POINT_COUNT);
  const distanceMeters =
    radiusMeters && isComplete ? radiusMeters : (visiblePoints.at(-1)?.distanceMeters ?? 0);
  return Math.max(distanceMeters, MIN_EXTENT_METERS) * EXTENT_MARGIN_RATIO;
}

/** One pin for each point that has results of `search`. `children` are drawn over the map. */
export function SearchMap({ search, isInteractive, className, onOpenCenter, children }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters().map;
  const { data = { items: [], isComplete: true }, isPlaceholderData } = useCenterPoints(search);
  const [selectedPin, setSelectedPin] = useState(null);

  const origin = { lat: search.lat, lng: search.lng };
  const radiusMeters = search.radiusKm && search.radiusKm * 1000;
  const pins = data.items.map(({ lat, lng, area, centerCount, hasPartner }) => ({
    id: `${lat},${lng}`,
    lat,
    lng,
    area,
    label: t('centers.map.pin', { area, count: centerCount }),
    isHighlighted: hasPartner,
  }));

  function openCenter(centerId) {
    setSelectedPin(null);
    onOpenCenter(centerId);
  }

  return (
    <View className={`overflow-hidden rounded-3xl bg-gray-100 ${className}`}>
      <MapView
        label={t('centers.map.label')}
        center={origin}
        extentMeters={getExtentMeters(radiusMeters, data)}
        origin={origin}
        radiusMeters={radiusMeters}
        pins={isPlaceholderData ? [] : pins}
        isInteractive={isInteractive}
        onPressPin={setSelectedPin}
      />
      {children}
      {selectedPin && (
        <PointSheet
          search={search}
          pin={selectedPin}
          onSelect={openCenter}
          onClose={() => setSelectedPin(null)}
        />
      )}
    </View>
  );
}
