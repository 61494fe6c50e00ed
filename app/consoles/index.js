// What the matching, partner and hiring screens share.
export { CallButton } from './CallButton';
export { FormScreen } from './FormScreen';
export { buildServiceOption, formatWeekdays } from './labels';
export { NameSearchField, useNameSearch } from './NameSearchField';
export { PersonHero } from './PersonHero';
export { RecordScreen } from './RecordScreen';
export { ResponseButtons } from './ResponseButtons';
export { FactLine, FactRow, TitleRow } from './rows';
export { useConfirmation } from './useConfirmation';
export { useServerForm } from './useServerForm';
export { useServerWrite } from './useServerWrite';
export { WeekdayField } from './WeekdayField';
