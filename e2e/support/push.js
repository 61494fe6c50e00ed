/** Sets the `permission` or the `launchNotification` that the preview's push adapter starts with. */
export function setInitialPushState(page, state) {
  return page.addInitScript((initialState) => {
    globalThis.previewPushState = initialState;
  }, state);
}
