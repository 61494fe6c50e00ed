import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Chip, ChoiceList, Notice, PickerField, Sheet, SwitchRow, TextField } from '@/components';
import { applyLanguage } from '@/locales/i18n';

const announceMock =
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility;
const listAnnouncements = () => announceMock.mock.calls.map(([message]) => message);

beforeAll(() => applyLanguage('en'));
afterEach(() => jest.restoreAllMocks());

test('each field error is announced with its label', async () => {
  await render(
    <>
      <TextField label="Name" errorCode="required" />
      <TextField label="Phone" errorCode="required" />
    </>,
  );

  expect(listAnnouncements()).toEqual([
    'Name: Please fill this in.',
    'Phone: Please fill this in.',
  ]);
});

test.each([
  ['TextField', TextField],
  ['PickerField', PickerField],
])('a %s has its error as its hint', async (_name, Input) => {
  await render(<Input label="Address" hint="Where they live" errorCode="required" />);

  expect(screen.getByHintText('Please fill this in.')).toBeOnTheScreen();
});

test.each(['alert', 'status'])('a Notice with the role %s is announced', async (role) => {
  await render(<Notice role={role} title={role} message="Details" />);

  expect(listAnnouncements()).toEqual([`${role}\nDetails`]);
});

test('a Notice without a role is not announced', async () => {
  await render(<Notice message="A footnote" />);

  expect(listAnnouncements()).toEqual([]);
});

test('a message that appears twice at once is announced once', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await render(
    <>
      <Notice role="status" title="Offline" />
      <Notice role="status" title="Offline" />
    </>,
  );

  expect(listAnnouncements()).toEqual(['Offline']);
});

test('a Chip that is a button reports that it is selected', async () => {
  await render(<Chip isSelected label="Daughter" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Daughter' })).toBeSelected();
});

test("a choice's hint holds its badge and its description", async () => {
  const option = { value: 1, label: 'Renewal', badge: 'Suggested', description: 'Keeps the grade' };

  await render(<ChoiceList options={[option]} />);

  expect(screen.getByHintText('Suggested. Keeps the grade')).toBeOnTheScreen();
});

test("a switch's hint is its description", async () => {
  await render(<SwitchRow label="Notifications" description="Fax results" value />);

  expect(screen.getByHintText('Fax results')).toBeChecked();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  const onClose = jest.fn();
  await render(<Sheet isVisible title="Options" onClose={onClose} />);
  const [sheetView] = screen.root.queryAll(({ props }) => props.onAccessibilityEscape);

  await fireEvent(sheetView, 'accessibilityEscape');

  expect(onClose).toHaveBeenCalled();
});
