export function buildDelivery(overrides) {
  return {
    applicationId: 'application-1',
    parentId: null,
    cardId: 'card-1',
    cardName: '김순자',
    type: 'first',
    changeType: null,
    status: 'sent',
    regionCode: '52111',
    insurerBranch: '전주남부지사',
    faxNumber: '0632791720',
    pageCount: 4,
    attempts: 1,
    failedAttemptCount: 0,
    failureReason: null,
    nextAttemptAt: null,
    confirmationDeadline: null,
    finishedAt: '2020-01-09T05:14:00.000Z',
    updatedAt: '2020-01-09T05:14:00.000Z',
    hasDoctorNote: false,
    isCardDeleted: false,
    erasedAt: null,
    ...overrides,
  };
}

export function buildFollowUp(overrides) {
  return {
    applicationId: 'application-1',
    sentDate: '2020-01-09',
    isReceiptConfirmed: false,
    visitDate: null,
    isDoctorNoteFiledElsewhere: false,
    doctorNotes: [],
    decision: null,
    decisionDate: null,
    grade: null,
    gradeExpiry: null,
    ...overrides,
  };
}

export function buildBranchRoute(overrides) {
  return {
    regionCode: '52111',
    districtName: '전북특별자치도 전주시 완산구',
    branchName: '전주남부지사',
    faxNumber: '0632791720',
    isConfirmed: false,
    confirmedAt: null,
    waitingCount: 0,
    source: { faxNumber: '0632791720', url: 'https://example.org', retrievedOn: '2026-07-28' },
    ...overrides,
  };
}
