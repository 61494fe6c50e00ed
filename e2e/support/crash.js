/** Makes a component throw, by caching an inbox that has no `items`. */
export async function crashApp(page) {
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await page.evaluate(() =>
    globalThis.preview.queryClient.setQueryData(['notifications', 'summary'], {}),
  );
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
}
