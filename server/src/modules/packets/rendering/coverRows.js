const FORM_NAMES = {
  first: '장기요양인정 신청서',
  renewal: '장기요양인정 갱신신청서',
  gradeChange: '장기요양등급 변경신청서',
  benefitChange: '장기요양 급여종류·내용 변경신청서',
};
const SECTION_NAMES = {
  cover: '표지',
  form: '신청서',
  identityDocument: '신분증',
  doctorNote: '의사소견서',
  supportingDocument: '그 밖의 서류',
};
const FIELD_LABELS = {
  'applicant.name': '① 신청인 성명',
  'applicant.registeredAddress': '③ 주민등록지',
  'applicant.actualAddress': '④ 실제 거주지',
  'agent.name': '⑥ 대리인 성명',
  'agent.address': '⑧ 대리인 주소',
  'agent.relationship': '⑩ 신청인과의 관계',
  'guardian.name': '⑪ 보호자 성명',
  'guardian.address': '⑬ 보호자 주소',
};

// Below this size, the strokes of a dense syllable merge at fax resolution.
const MIN_LEGIBLE_FONT_SIZE = 8;

function describeSections(pageSections) {
  const descriptions = [...new Set(pageSections)].map((section) => {
    const pageCount = pageSections.filter((pageSection) => pageSection === section).length;
    return `${SECTION_NAMES[section]} ${pageCount}쪽`;
  });
  return descriptions.join(', ');
}

/** `pageSections` holds a key of `SECTION_NAMES` for each page of the packet. */
export function buildSummaryRows({ formValues, branchName, birthDate, isFollowUp }, pageSections) {
  const { texts, choices } = formValues;
  const formName = FORM_NAMES[choices.title];
  const filer = choices.agentType ? 'agent' : 'applicant';
  return [
    ['받는 곳', `국민건강보험공단 ${branchName} 장기요양 담당자`],
    ['제목', isFollowUp ? `의사소견서 추가 제출 (${formName})` : formName],
    ['신청인', `${texts['applicant.name']} (${birthDate.replaceAll('-', '.')}. 출생)`],
    ['보내는 사람', `${texts[`${filer}.name`]} (${filer === 'agent' ? '대리인' : '본인'})`],
    ['회신 전화', texts[`${filer}.phone`]],
    ['작성일', `${texts.year}년 ${texts.month}월 ${texts.day}일`],
    ['쪽수', `표지 포함 ${pageSections.length}쪽`],
    ['구성', describeSections(pageSections)],
  ];
}

export function buildEnlargedRows(texts, fontSizesByField) {
  return Object.entries(FIELD_LABELS)
    .filter(([fieldName]) => fontSizesByField[fieldName] < MIN_LEGIBLE_FONT_SIZE)
    .map(([fieldName, label]) => [label, texts[fieldName]]);
}
