import { CostCalculatorScreen } from './CostCalculatorScreen';
import { FeeEditorScreen } from './feeTables/FeeEditorScreen';
import { FeeTablesScreen } from './feeTables/FeeTablesScreen';
import { FeeYearScreen } from './feeTables/FeeYearScreen';
import { useFeeTables } from './useFeeTables';

/** Keeps the phone's copy current, so that the calculator has it when it first opens offline. */
function FeeTableEffects() {
  useFeeTables();
  return null;
}

export const costsFeature = {
  screens: {
    CostCalculator: CostCalculatorScreen,
    FeeTables: FeeTablesScreen,
    FeeYear: FeeYearScreen,
    FeeEditor: FeeEditorScreen,
  },
  SessionEffects: FeeTableEffects,
};
