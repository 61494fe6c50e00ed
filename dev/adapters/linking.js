/** Records each URL instead of opening it. */
export function createPreviewLinking() {
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
    console.info(`Opened ${url}`);
  }

  return {
    openedUrls,
    openUrl,
    callPhone: (phone) => openUrl(`tel:${phone}`),
    openSettings: () => openUrl('app-settings:'),
  };
}
