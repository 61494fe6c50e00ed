// Pages 1 and 2 of 노인장기요양보험법 시행규칙 별지 제1호의2서식 (revised 2022-12-30), measured in
// points from the top left. The fixed wording is in data/application-form-wording.csv.

const defineBox = (x, y, width, height) => ({ x, y, width, height });

const CHECKBOX_STYLES = {
  regular: { bracketOffset: 7.5, fontSize: 12, weight: 'regular' },
  wide: { bracketOffset: 11.5, fontSize: 13, weight: 'regular' },
  title: { bracketOffset: 11, fontSize: 17, weight: 'bold' },
};

function defineCheckbox(centerX, centerY, style = 'regular') {
  return { centerX, centerY, ...CHECKBOX_STYLES[style] };
}

const firstPage = {
  shadedBoxes: [defineBox(58, 189, 480, 19.5)],
  horizontalRules: [
    { startX: 58, endX: 538, offsets: [189, 208.5, 215, 365.5, 613.5, 751.5, 780.5] },
    { startX: 109, endX: 538, offsets: [241, 283, 325.5, 396.5, 439, 473, 652.5, 689.5, 723] },
  ],
  verticalRules: [
    { startY: 189, endY: 208.5, offsets: [180, 379] },
    { startY: 215, endY: 751.5, offsets: [109] },
    { startY: 215, endY: 241, offsets: [296] },
    { startY: 365.5, endY: 396.5, offsets: [296] },
    { startY: 473, endY: 613.5, offsets: [158.5] },
    { startY: 652.5, endY: 689.5, offsets: [296] },
  ],
  textBoxes: {
    'applicant.name': defineBox(158, 217, 135, 22),
    'applicant.residentNumber': defineBox(396, 217, 140, 22),
    'applicant.registeredAddress': defineBox(114, 260, 422, 21),
    'applicant.actualAddress': defineBox(114, 303, 422, 21),
    'applicant.phone': defineBox(114, 345, 422, 19),
    'agent.name': defineBox(158, 368, 135, 26),
    'agent.residentNumber': defineBox(396, 368, 140, 26),
    'agent.address': defineBox(158, 399, 378, 38),
    'agent.phone': defineBox(304, 441, 232, 30),
    'agent.relationship': defineBox(481, 503, 49, 17),
    'guardian.name': defineBox(158, 655, 135, 32),
    'guardian.relationship': defineBox(414, 655, 122, 32),
    'guardian.address': defineBox(158, 692, 378, 29),
    'guardian.phone': defineBox(304, 726, 232, 23),
  },
  checkboxGroups: {
    title: {
      first: defineCheckbox(174, 90, 'title'),
      renewal: defineCheckbox(174, 113, 'title'),
      gradeChange: defineCheckbox(174, 136, 'title'),
      benefitChange: defineCheckbox(174, 160, 'title'),
    },
    agentType: {
      family: defineCheckbox(190, 512),
      relative: defineCheckbox(253, 512),
      interestedParty: defineCheckbox(315, 512),
      welfareOfficial: defineCheckbox(191, 535),
      dementiaCenterHead: defineCheckbox(191, 557),
      designated: defineCheckbox(191, 579),
    },
    hasGuardian: {
      true: defineCheckbox(186.5, 625, 'wide'),
      false: defineCheckbox(382.5, 625, 'wide'),
    },
  },
  signatureBoxes: {},
};

const secondPage = {
  shadedBoxes: [],
  horizontalRules: [
    { startX: 58, endX: 536, offsets: [75.5, 163.5, 208, 266, 481, 756.5] },
    { startX: 58, endX: 536, offsets: [71.5, 474], thickness: 1.5 },
    { startX: 112, endX: 536, offsets: [119.5] },
  ],
  verticalRules: [
    { startY: 75.5, endY: 163.5, offsets: [112, 173] },
    { startY: 481, endY: 756.5, offsets: [112] },
  ],
  textBoxes: {
    changeReason: defineBox(62, 182, 472, 25),
    year: defineBox(397, 343, 31, 16),
    month: defineBox(454, 343, 16, 16),
    day: defineBox(496, 343, 16, 16),
    'applicant.name': defineBox(312, 366, 124, 20),
    'agent.name': defineBox(312, 393, 124, 20),
  },
  checkboxGroups: {
    mailAddressee: { applicant: defineCheckbox(191.5, 99), guardian: defineCheckbox(347.5, 99) },
    mailAddress: {
      registered: defineCheckbox(191, 143),
      actual: defineCheckbox(309.5, 143),
      guardian: defineCheckbox(434, 143),
    },
    hasInfectiousDisease: { true: defineCheckbox(307.5, 228), false: defineCheckbox(359.5, 228) },
    hasMentalIllness: { true: defineCheckbox(307.5, 252), false: defineCheckbox(359.5, 252) },
  },
  signatureBoxes: { applicant: defineBox(442, 363, 92, 25), agent: defineBox(442, 390, 92, 25) },
};

export const FORM_PAGE_LAYOUTS = [firstPage, secondPage];
