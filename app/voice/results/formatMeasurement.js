const NUMBER_FORMATTERS = {
  meanPauseSeconds: (value) => value.toFixed(2),
  pauseRatio: (value) => Math.round(value * 100),
  syllablesPerSecond: (value) => (Math.floor(value * 10) / 10).toFixed(1),
};

/** `name` is a key of a result's `measurements`. */
export function formatMeasurement(t, name, value) {
  return t(`voice.measurements.${name}.value`, { value: NUMBER_FORMATTERS[name](value) });
}
