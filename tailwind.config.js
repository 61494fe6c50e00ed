const path = require('node:path');
const { colors } = require('./constants/theme');

module.exports = {
  content: [path.join(__dirname, '{app,components,contexts,adapters}/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors },
};
