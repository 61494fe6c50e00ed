import * as Linking from 'expo-linking';

export function createLinking() {
  return {
    callPhone: (phone) => Linking.openURL(`tel:${phone.replace(/\D/g, '')}`),
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
