// What the center search, matching, partner and hiring screens share.
export { AreaChip } from './areas/AreaChip';
export { AreaSheet } from './areas/AreaSheet';
export { useAreas } from './areas/useAreas';
export { CallButton } from './CallButton';
export { ChoiceChip } from './ChoiceChip';
export { FormScreen } from './FormScreen';
export { buildServiceOption, formatWeekdays } from './labels';
export { LocationErrorNotice } from './LocationErrorNotice';
export { NameSearchField, useNameSearch } from './NameSearchField';
export { PersonHero } from './PersonHero';
export { RecordScreen } from './RecordScreen';
export { ResponseButtons } from './ResponseButtons';
export { FactLine, FactRow, TitleRow } from './rows';
export { useConfirmation } from './useConfirmation';
export { useServerForm } from './useServerForm';
export { useServerWrite } from './useServerWrite';
export { WeekdayField } from './WeekdayField';
