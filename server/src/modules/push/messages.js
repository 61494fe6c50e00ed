// A push passes through Google or Apple and shows on the lock screen, so its text is fixed: it
// never includes a notification's params, and names no person, grade or medical document.
const TITLES_BY_TYPE = {
  applicationSent: { ko: '팩스가 도착했어요', en: 'Your fax was delivered' },
  applicationFailed: { ko: '팩스를 보내지 못했어요', en: "Your fax couldn't be sent" },
  doctorNoteSent: { ko: '추가 서류가 도착했어요', en: 'Your document was delivered' },
  doctorNoteFailed: { ko: '추가 서류를 보내지 못했어요', en: "Your document couldn't be sent" },
  visitReminder: { ko: '내일 방문 일정이 있어요', en: 'You have a visit tomorrow' },
  decisionReminder: { ko: '신청 결과를 받으셨나요?', en: 'Have you received the result?' },
  renewalOpened: { ko: '갱신 신청을 할 수 있어요', en: 'Renewal is open' },
  renewalReminder: { ko: '갱신 신청을 잊지 마세요', en: 'Remember to renew' },
  renewalClosing: { ko: '갱신 신청이 곧 마감돼요', en: 'Renewal closes in a few days' },
  branchConfirmationNeeded: { ko: '팩스 번호를 확인해 주세요', en: 'Confirm a fax number' },
  matchRequested: { ko: '새 상담 요청이 왔어요', en: 'You have a new request' },
  matchAccepted: { ko: '센터가 요청을 수락했어요', en: 'A center accepted your request' },
  matchDeclined: { ko: '센터에서 답변이 왔어요', en: 'A center replied to your request' },
  matchCancelled: { ko: '상담 요청이 취소됐어요', en: 'A request was cancelled' },
  matchExpired: { ko: '요청의 답변 기한이 지났어요', en: 'Your request expired' },
  matchUnanswered: { ko: '답변 기한이 지난 요청이 있어요', en: 'A request expired' },
  matchEnded: { ko: '요청한 센터의 제휴가 끝났어요', en: 'A center is no longer a partner' },
  offerReceived: { ko: '일자리 제안이 왔어요', en: 'You have a job offer' },
  offerWithdrawn: { ko: '제안이 취소됐어요', en: 'An offer was withdrawn' },
  offerChanged: { ko: '제안받은 일의 내용이 바뀌었어요', en: 'An offered job has changed' },
  offerAccepted: { ko: '보낸 제안이 수락됐어요', en: 'Your offer was accepted' },
  offerDeclined: { ko: '보낸 제안에 답변이 왔어요', en: 'Your offer has a reply' },
  offerCancelled: { ko: '보낸 제안이 끝났어요', en: 'An offer was cancelled' },
  claimSubmitted: { ko: '새 제휴 신청이 왔어요', en: 'New partner application' },
  claimApproved: { ko: '제휴 센터가 됐어요', en: "You're now a partner" },
  claimRejected: { ko: '제휴 신청이 반려됐어요', en: 'Your partner application was rejected' },
  claimRevoked: { ko: '제휴가 해지됐어요', en: 'Your partnership was revoked' },
};
const DEFAULT_TITLE = { ko: '새 소식이 있어요', en: 'You have an update' };
const BODY = { ko: '눌러서 자세한 내용을 확인해 주세요.', en: 'Tap to see the details.' };

export function getPushText(type, language) {
  return { title: (TITLES_BY_TYPE[type] ?? DEFAULT_TITLE)[language], body: BODY[language] };
}
