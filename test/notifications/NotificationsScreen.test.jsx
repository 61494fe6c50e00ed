import { screen } from '@testing-library/react-native';
import { deliveryFeature } from '@/app/delivery';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { NotificationTypesProvider } from '@/contexts/NotificationTypesContext';
import { APPLICATION_ID, buildApplication } from '../support/applications';
import { buildAccount, buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const notificationTypes = {
  ...deliveryFeature.notificationTypes,
  sample: { role: 'family', getRoute: ({ targetId }) => ['Record', { id: targetId }] },
};
const notification = {
  id: 'n-1',
  type: 'sample',
  targetId: 'record-1',
  params: {},
  createdAt: '2027-01-09T05:14:00.000Z',
  readAt: null,
};

function Inbox(props) {
  return (
    <NotificationTypesProvider value={notificationTypes}>
      <NotificationsScreen {...props} />
    </NotificationTypesProvider>
  );
}

async function openNotificationAs(role) {
  const result = await renderScreen(Inbox, {
    account: buildAccount({ role }),
    handlers: { 'GET /notifications': buildList([notification]) },
  });
  await result.user.press(await screen.findByText('Jan 9, 2:14 PM'));
  return result;
}

test('opens the record of a notification', async () => {
  const { navigate } = await openNotificationAs('family');

  expect(navigate).toHaveBeenCalledWith('Record', { id: 'record-1' });
});

test('marks an opened notification as read', async () => {
  const { api } = await openNotificationAs('family');

  expect(api.listRequests('PUT /notifications/n-1/read')).toHaveLength(1);
});

test("names the role to switch to for another role's notification", async () => {
  await openNotificationAs('worker');

  expect(screen.getByText(/switch to “Family”/)).toBeOnTheScreen();
});

test('names the person whose application a notification is about', async () => {
  await renderScreen(Inbox, {
    handlers: {
      'GET /notifications': buildList([
        { ...notification, type: 'applicationSent', targetId: APPLICATION_ID },
      ]),
      'GET /applications': buildList([buildApplication({ cardId: 'card-2' })]),
      'GET /cards': buildList([buildCard(), buildCard({ id: 'card-2', name: '박영호' })]),
    },
  });

  expect(await screen.findByText('박영호')).toBeOnTheScreen();
});
