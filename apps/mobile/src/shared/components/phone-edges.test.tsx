import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderScreen } from '@/testing/render';
import { AppText, ConfirmSheet, Page, Sheet, TextField } from '.';
import { SheetHost } from './SheetHost';

const notched = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
    {children}
    <SheetHost />
  </SafeAreaInsetsContext>
);

function paddingAround(text: string, side: string) {
  let sum = 0;
  for (let part = screen.getByText(text); part; part = part.parent) {
    if (typeof part.type === 'string') sum += StyleSheet.flatten(part.props.style)?.[side] ?? 0;
  }
  return sum;
}

test('pages and sheets keep clear of the status bar and the home bar', () => {
  const content = <AppText>Content</AppText>;
  render(<Page>{content}</Page>, { wrapper: notched });
  expect(paddingAround('Content', 'paddingTop')).toBe(59);
  expect(paddingAround('Content', 'paddingBottom')).toBe(34);
  screen.rerender(<Sheet title="Sheet">{content}</Sheet>);
  expect(paddingAround('Content', 'paddingBottom')).toBeGreaterThan(34);
});

test("a sheet's first field is focused once its window is up", async () => {
  const focus = jest.fn();
  render(<Sheet title="Sheet" firstInput={{ current: { focus } }} />, { wrapper: notched });
  expect(focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await waitFor(() => expect(focus).toHaveBeenCalled());
});

test('the return key leads to the next field, and keeps the keyboard up', () => {
  const focus = jest.fn();
  render(<TextField label="Email" next={{ current: { focus } }} />);
  fireEvent(screen.getByLabelText('Email'), 'submitEditing');
  expect(focus).toHaveBeenCalled();
  expect(screen.getByLabelText('Email').props.submitBehavior).toBe('submit');
});

test('on iOS, a sheet that the keyboard shrinks scrolls to the focused field', () => {
  const measureLayout = (_content, measured) => measured(0, 400, 300, 54);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  render(<Sheet title="Sheet" />, { wrapper: notched });
  const scroller = screen.UNSAFE_getByType(ScrollView);
  for (const height of [520, 250]) scroller.props.onLayout({ nativeEvent: { layout: { height } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 244, animated: false }]] : [],
  );
});

test('sheets that are nested, or that replace each other, share one native window', () => {
  const form = (inner) => (
    <Sheet key="form" title="Form">
      {inner}
    </Sheet>
  );
  render(form(null), { wrapper: notched });
  const window = screen.UNSAFE_getByType(Modal).instance;
  screen.rerender(form(<Sheet title="Sure?" />));
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  expect(screen.queryByText('Form')).toBeNull();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  screen.rerender(<Sheet key="next" title="Next" />);
  expect(screen.getByText('Next')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === window).toBe(true);
});

test('a sheet waits, with what was typed, while another screen is in front of its own', () => {
  const draw = jest.fn();
  function Machine({ route, navigation }) {
    const [name, setName] = useState('');
    draw(navigation);
    return (
      route.params.renaming && (
        <Sheet title="Rename">
          <TextField label="Name" value={name} onChangeText={setName} />
        </Sheet>
      )
    );
  }
  renderScreen(Machine, { renaming: true });
  const [[navigation]] = draw.mock.calls;
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rack 7');
  act(() => navigation.push('UnderTest', { renaming: false }));
  expect(screen.queryByText('Rename')).toBeNull();
  act(() => navigation.popToTop());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rack 7');
});

test('Back does not close a confirmation that is under way, so its failure is seen', async () => {
  const [onClose, waiting] = [jest.fn(), jest.fn()];
  render(
    <ConfirmSheet
      title="Sure?"
      confirmLabel="Hibernate"
      onConfirm={() => new Promise(waiting)}
      onClose={onClose}
    />,
    { wrapper: notched },
  );
  const goBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  fireEvent.press(screen.getByRole('button', { name: 'Hibernate' }));
  goBack();
  expect(onClose).not.toHaveBeenCalled();
  const [[, fail]] = waiting.mock.calls;
  await act(async () => fail(new Error('Refused')));
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  goBack();
  expect(onClose).toHaveBeenCalled();
});

test("VoiceOver is told a field's error once", () => {
  render(<TextField label="Email" />);
  for (const value of ['a', 'ab'])
    screen.rerender(<TextField label="Email" value={value} error="Not an address." />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Not an address.', { queue: true }]] : [],
  );
});
