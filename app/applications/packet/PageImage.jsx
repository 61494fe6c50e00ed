import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

const A4_ASPECT_RATIO = 210 / 297;
const ZOOM_FACTOR = 2.5;

// The sheet's padding and this view's border, on both sides.
const HORIZONTAL_INSET = 42;

/** An A4 page. Without `dataUrl`, it is the placeholder of a page that is loading. */
export function PageImage({ dataUrl, label, isZoomed }) {
  const width = (useWindowDimensions().width - HORIZONTAL_INSET) * (isZoomed ? ZOOM_FACTOR : 1);
  const size = { width, height: width / A4_ASPECT_RATIO };

  return (
    <View className="overflow-hidden rounded-xl border border-gray-300">
      <ScrollView horizontal scrollEnabled={isZoomed} persistentScrollbar>
        <View
          accessible
          role={dataUrl ? 'img' : 'progressbar'}
          aria-label={label}
          className="bg-gray-100"
          style={size}
        >
          {dataUrl ? <Image source={{ uri: dataUrl }} resizeMode="stretch" style={size} /> : null}
        </View>
      </ScrollView>
    </View>
  );
}
