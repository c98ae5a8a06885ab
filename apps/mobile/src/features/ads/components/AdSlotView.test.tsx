import { expect, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AdSlotView } from './AdSlotView';

test('the house banner is marked as an ad, and a failed load leaves no space', async () => {
  render(<AdSlotView />);
  expect(screen.toJSON()).toBeNull();
  expect(await screen.findByText('Ad', {}, { timeout: 20_000 })).toBeOnTheScreen();

  screen.rerender(<AdSlotView slot={{ load: () => Promise.reject(new Error('No fill')) }} />);
  await waitFor(() => expect(screen.toJSON()).toBeNull());
});
