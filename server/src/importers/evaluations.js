import { CENTER_RATINGS, parseDate, SERVICE_TYPES } from '@naranhi/domain';
import { writeRecords } from './batches.js';
import { ImportRowError } from './errors.js';
import { loadStoredCenters } from './storedCenters.js';
import { parseTable } from './table.js';

const COLUMNS = {
  code: '장기요양기관기호',
  benefit: '급여종류',
  evaluatedOn: '평가일자',
  rating: '평가등급',
  score: '평가총점',
};

const TYPES_BY_BENEFIT = new Map([
  ['입소시설30인이상', 'nursingHome'],
  ['입소시설10이상30인미만', 'nursingHome'],
  ['입소시설10인미만', 'groupHome'],
  ['방문요양', 'homeVisitCare'],
  ['방문목욕', 'homeBathing'],
  ['방문간호', 'homeNursing'],
  ['주야간보호', 'dayNightCare'],
  ['단기보호', 'shortStay'],
  ['복지용구', 'assistiveEquipment'],
]);

function parseEvaluation(row) {
  const type = TYPES_BY_BENEFIT.get(row.benefit.replace(/^\d+\.|\s/g, ''));
  if (!type) throw new ImportRowError(`service "${row.benefit}" is unknown`);

  const rating = row.rating.toUpperCase();
  if (!CENTER_RATINGS.includes(rating))
    throw new ImportRowError(`rating "${row.rating}" is not A to E`);

  const score = row.score ? Number(row.score.normalize('NFKC')) : null;
  if (!(score >= 0 && score <= 100)) {
    throw new ImportRowError(`score "${row.score}" is not a number from 0 to 100`);
  }

  const evaluatedOn = parseDate(row.evaluatedOn);
  if (!evaluatedOn) throw new ImportRowError(`date "${row.evaluatedOn}" is not YYYY-MM-DD`);
  return { type, rating, score, evaluatedOn };
}

function compareNewestFirst(first, second) {
  return second.evaluatedOn.localeCompare(first.evaluatedOn);
}

/** Returns the latest evaluation of each service, newest first. The earlier item wins a tie. */
function selectLatestEvaluations(evaluations) {
  const sortedEvaluations = evaluations.toSorted(compareNewestFirst);
  return SERVICE_TYPES.flatMap(
    (type) => sortedEvaluations.find((evaluation) => evaluation.type === type) ?? [],
  ).sort(compareNewestFirst);
}

/** Merges the file with the stored evaluations. A center's rating is that of its newest one. */
export async function importEvaluations(context) {
  const getCenter = await loadStoredCenters(context.transaction);
  const rows = await parseTable(context, COLUMNS, (row) => ({
    center: getCenter(row.code),
    evaluation: parseEvaluation(row),
  }));

  const evaluationsByCenter = new Map();
  for (const { center, evaluation } of rows) {
    evaluationsByCenter.set(center, [
      evaluation,
      ...(evaluationsByCenter.get(center) ?? center.evaluations),
    ]);
  }
  await writeRecords(
    context,
    [...evaluationsByCenter].map(([{ id }, evaluations]) => ({
      id,
      evaluations: selectLatestEvaluations(evaluations),
    })),
    `UPDATE centers SET evaluations = record.evaluations, rating = record.evaluations -> 0 ->> 'rating'
     FROM json_to_recordset($1) AS record (id uuid, evaluations jsonb)
     WHERE centers.id = record.id AND centers.evaluations <> record.evaluations`,
  );
  return rows.length;
}
