import { subscribeToUnexpectedErrors } from '@/app/errors/queryErrors';
import { ApiError } from '@/services/apiError';
import { queryClient } from '@/services/queryClient';

async function listReportedErrors(thrownError) {
  const reportedErrors = [];
  const unsubscribe = subscribeToUnexpectedErrors((error) => reportedErrors.push(error));
  await queryClient.prefetchQuery({
    queryKey: ['subject'],
    queryFn: () => Promise.reject(thrownError),
  });
  unsubscribe();
  return reportedErrors;
}

test('reports a programming error in a query', async () => {
  const error = new TypeError('undefined is not a function');

  expect(await listReportedErrors(error)).toEqual([error]);
});

test('does not report being offline', async () => {
  expect(await listReportedErrors(new ApiError({ code: 'offline' }))).toEqual([]);
});
