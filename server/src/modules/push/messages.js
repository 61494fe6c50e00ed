// A push passes through Google or Apple and shows on the lock screen, so its text is fixed: it
// never includes a notification's params.
const TITLES_BY_TYPE = {
  applicationSent: { ko: '팩스가 도착했어요', en: 'Your fax was delivered' },
  applicationFailed: { ko: '팩스를 보내지 못했어요', en: 'Your fax could not be sent' },
};
const DEFAULT_TITLE = { ko: '새 알림이 있어요', en: 'You have a new notification' };
const BODY = { ko: '눌러서 자세한 내용을 확인해 주세요.', en: 'Tap to see the details.' };

export function getPushText(type, language) {
  return { title: (TITLES_BY_TYPE[type] ?? DEFAULT_TITLE)[language], body: BODY[language] };
}
