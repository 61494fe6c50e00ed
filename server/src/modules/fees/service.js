import { UNKNOWN_FEES } from '@naranhi/domain';
import { NotFoundError } from '../../errors.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import * as repository from './repository.js';

/**
 * Adds `year` with no amounts, so that a previous year's fee is never shown as that year's.
 * A repeat returns the existing table.
 */
export function addFeeTable({ database, clock }, { year, operatorId }) {
  return database.runTransaction(async (transaction) => {
    const feeTable = await repository.insertFeeTable(transaction, {
      year,
      status: 'announced',
      fees: UNKNOWN_FEES,
    });
    if (!feeTable) return repository.findFeeTable(transaction, year);

    await logOperatorAction(transaction, {
      operatorId,
      action: 'addFeeTable',
      targetId: year,
      createdAt: clock.now(),
    });
    return feeTable;
  });
}

/** `changes` holds `status`, sections of `fees`, or both. */
export function updateFeeTable({ database, clock }, { year, operatorId, changes }) {
  return database.runTransaction(async (transaction) => {
    const editedAt = clock.now();
    const feeTable = await repository.updateFeeTable(transaction, { year, ...changes, editedAt });
    if (!feeTable) throw new NotFoundError('Fee table');

    await logOperatorAction(transaction, {
      operatorId,
      action: 'updateFeeTable',
      targetId: year,
      details: changes,
      createdAt: editedAt,
    });
    return feeTable;
  });
}
