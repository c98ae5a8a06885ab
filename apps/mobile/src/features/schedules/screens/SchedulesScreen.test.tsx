import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { scheduleApi } from '@rigdeck/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, Switch } from 'react-native';
import { chooseLocale } from '@/lib/i18n';
import { answer, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { TimeField } from '../components/TimeField';
import { SchedulesScreen } from './SchedulesScreen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const machineId = randomUUID();
const onIos = Platform.OS === 'ios';

function pick(label, choice) {
  if (onIos) {
    fireEvent.press(screen.getByLabelText(label));
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    return fireEvent.press(screen.getByRole('button', { name: choice }));
  }
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .find((picker) => picker.props.prompt === label);
  const index = props.children.findIndex((item) => item.props.label === choice);
  act(() => props.onValueChange(props.children[index].props.value, index));
}

function pickTime(hours, minutes) {
  if (!onIos) fireEvent.press(screen.getByRole('button', { name: /^Time \d/ }));
  const picker = onIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  const picked = new Date(picker.value);
  picked.setHours(hours, minutes);
  act(() => picker.onValueChange({}, picked));
}

beforeEach(async () => void (await signInAsOwner()));

test("a rule is made with the phone's pickers, in the phone's time zone", async () => {
  answer(scheduleApi.list, { items: [], next: null });
  const saved = answer(scheduleApi.replace, { changed: 1, skipped: [] });
  renderScreen(SchedulesScreen, { machineId });
  await screen.findByText('No schedules yet');
  fireEvent.press(screen.getByRole('button', { name: 'Add a rule' }));
  pick('Action', 'Power off');
  expect(screen.getByText(/No miner can cut its own mains/)).toBeOnTheScreen();
  pick('Days', 'Monday to Friday');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wed' }));
  pickTime(0, 5);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  expect(saved.map(({ body }) => body.to)).toEqual([
    {
      action: 'powerOff',
      days: [0, 1, 2, 4, 5],
      time: '00:05',
      timezone: 'America/Sao_Paulo',
      enabled: true,
    },
  ]);
});

test('enabling a rule that conflicts names the other rule and leaves it off', async () => {
  const rule = {
    id: randomUUID(),
    machineId,
    action: 'powerOn',
    days: [0],
    time: '00:01',
    timezone: 'UTC',
    enabled: false,
  };
  const other = { ...rule, action: 'powerOff', days: [6], time: '23:58', enabled: true };
  answer(scheduleApi.list, { items: [rule], next: null });
  answer(scheduleApi.replace, {
    changed: 0,
    skipped: [{ machineId, error: 'schedule_conflict', conflict: { reason: 'too_soon', other } }],
  });
  renderScreen(SchedulesScreen, { machineId });
  fireEvent(await screen.findByLabelText(/^Enabled/), 'valueChange', true);
  await screen.findByText(/at least 5 minutes.*Power off at 23:58, Sat \(UTC\)/);
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});

test("a rule's switch that is saved late leaves a form open that was begun meanwhile", async () => {
  const rule = { action: 'wake', days: [0], time: '06:00', timezone: 'UTC', enabled: true };
  answer(scheduleApi.list, { items: [rule], next: null });
  const replies = [];
  answer(scheduleApi.replace, () => new Promise((reply) => replies.push(reply)));
  renderScreen(SchedulesScreen, { machineId });
  fireEvent(await screen.findByLabelText(/^Enabled/), 'valueChange', false);
  fireEvent.press(screen.getByRole('button', { name: 'Add a rule' }));
  const row = () => screen.getByRole('button', { name: /06:00/ });
  await waitFor(() => expect(row()).toBeDisabled());
  await waitFor(() => replies[0]({ changed: 1, skipped: [] }));
  await waitFor(() => expect(row()).toBeEnabled());
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test("the time picker speaks the app's language, not the phone's", async () => {
  await chooseLocale('pt-BR');
  renderScreen(() => <TimeField label="Horário" value="18:00" />);
  if (onIos) return expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('pt-BR');
  fireEvent.press(screen.getByRole('button'));
  expect(DateTimePickerAndroid.open.mock.lastCall[0].negativeButton.label).toBe('Cancelar');
});
