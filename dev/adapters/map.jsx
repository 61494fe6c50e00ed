import { getMetersPerDegree } from '@naranhi/domain';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

const PIN_WIDTH = 26;
const PIN_HEIGHT = 34;
const TARGET_SIZE = 48;

/** Decoration in place of tiles. Only the pins and the circle are geographic. */
function Backdrop() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMid slice">
      <Path d="M0 0h360v360H0z" fill="#eef1ef" />
      <Path
        d="M262 92h76v48h-76zM28 286h70v52H28z"
        fill={colors.green[100]}
        stroke={colors.green[100]}
        strokeWidth={12}
        strokeLinejoin="round"
      />
      <Path
        d="M-10 250c60-44 110-24 160-2s120 14 220-28"
        fill="none"
        stroke="#bfdbfe"
        strokeWidth={18}
      />
      <Path
        d="M0 164h360M84 0l32 360M226 0l-14 360M0 102l224 12M0 34l360-10M110 310l250 12"
        fill="none"
        stroke={colors.white}
        strokeWidth={8}
      />
    </Svg>
  );
}

function Pin({ pin, x, y, onPress }) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={pin.label}
      style={{
        position: 'absolute',
        left: x - TARGET_SIZE / 2,
        top: y - TARGET_SIZE,
        width: TARGET_SIZE,
        height: TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: onPress ? 'auto' : 'none',
        zIndex: pin.isHighlighted ? 2 : 1,
      }}
      onPress={() => onPress?.(pin)}
    >
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT} viewBox="0 0 26 34">
        <Path
          d="M13 33C6 24 1 19 1 13a12 12 0 0 1 24 0c0 6-5 11-12 20z"
          fill={pin.isHighlighted ? colors.purple[600] : colors.teal[700]}
          stroke={colors.white}
          strokeWidth={2}
        />
        <Circle cx={13} cy={13} r={4} fill={colors.white} />
      </Svg>
    </Pressable>
  );
}

function MapView({
  label,
  center,
  extentMeters,
  origin,
  radiusMeters,
  pins = [],
  onPressPin,
  onPressPoint,
}) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const pixelsPerMeter = Math.min(width, height) / (2 * extentMeters);
  const scale = getMetersPerDegree(center);

  function projectPoint({ lat, lng }) {
    return {
      x: width / 2 + (lng - center.lng) * scale.lng * pixelsPerMeter,
      y: height / 2 - (lat - center.lat) * scale.lat * pixelsPerMeter,
    };
  }

  function handleClick({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPressPoint?.({
      lat: center.lat - (clientY - top - height / 2) / pixelsPerMeter / scale.lat,
      lng: center.lng + (clientX - left - width / 2) / pixelsPerMeter / scale.lng,
    });
  }

  const originPixel = origin && projectPoint(origin);
  return (
    <View
      role="group"
      aria-label={label}
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onClick={handleClick}
    >
      <View style={{ position: 'absolute', inset: 0 }}>
        <Backdrop />
      </View>
      {origin && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {radiusMeters > 0 && (
            <Circle
              cx={originPixel.x}
              cy={originPixel.y}
              r={radiusMeters * pixelsPerMeter}
              fill={colors.purple[600]}
              fillOpacity={0.08}
              stroke={colors.purple[600]}
              strokeDasharray="4 4"
            />
          )}
          <Circle
            cx={originPixel.x}
            cy={originPixel.y}
            r={9}
            fill={colors.blue[700]}
            stroke={colors.white}
            strokeWidth={3}
          />
        </Svg>
      )}
      {pins.map((pin) => (
        <Pin key={pin.id} pin={pin} onPress={onPressPin} {...projectPoint(pin)} />
      ))}
    </View>
  );
}

export function createPreviewMap() {
  return { isAvailable: true, MapView };
}
