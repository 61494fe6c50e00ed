import { OperatorDataScreen } from './OperatorDataScreen';

export const operatorDataFeature = { tabScreens: { DataTab: OperatorDataScreen } };
