import { applicationsFeature } from '@/app/applications';
import { SyncEffects } from '@/app/sync/SyncEffects';
import { buildFormData } from '@/server/dev/fixtures/formData';
import { buildCard } from './fixtures';
import { buildList } from './mockApi';
import { renderScreen } from './renderScreen';

export const APPLICATION_ID = '00000000-0000-4000-8000-000000000001';

const { screens, SessionEffects } = applicationsFeature;

/** Returns a complete, signed draft, as `GET /applications/{id}` does. */
export function buildApplication({ formData, ...overrides } = {}) {
  return {
    id: APPLICATION_ID,
    cardId: 'card-1',
    applicantName: '김순자',
    type: 'first',
    changeType: null,
    status: 'draft',
    decision: null,
    step: 'review',
    createdAt: '2027-01-09T03:00:00.000Z',
    updatedAt: '2027-01-09T03:00:00.000Z',
    editedAt: null,
    finishedAt: null,
    erasedAt: null,
    formData: buildFormData(formData),
    signatures: { applicant: 'data:image/png;base64,AAAA', agent: 'data:image/png;base64,BBBB' },
    ...overrides,
  };
}

/** Renders the route `routeName` with the session effects. The server holds `application`, if any. */
export function renderApplicationScreen(
  routeName,
  { application, card, handlers, ...options } = {},
) {
  const RouteScreen = screens[routeName];
  const { formData, signatures, ...summary } = application ?? {};

  function ScreenWithEffects(props) {
    return (
      <>
        <RouteScreen {...props} />
        <SessionEffects />
        <SyncEffects />
      </>
    );
  }

  return renderScreen(ScreenWithEffects, {
    params: { applicationId: APPLICATION_ID },
    screens,
    handlers: {
      'GET /cards': buildList([buildCard(card)]),
      'GET /applications': buildList(application ? [summary] : []),
      'GET /applications/:id': application,
      'GET /applications/:id/attachments': buildList([{ id: 'file-1', kind: 'identityDocument' }]),
      'POST /applications/:id/packet': { id: 'packet-1', pageCount: 4, regionCode: '52111' },
      ...handlers,
    },
    ...options,
  });
}
