import { BUNDLED_FEE_TABLES } from '@naranhi/domain';
import { installBundledFeeTable } from './repository.js';

export async function startModule({ database }) {
  for (const feeTable of BUNDLED_FEE_TABLES) await installBundledFeeTable(database, feeTable);
}
