import { render, screen } from '@testing-library/react-native';

import { SendAgainButton } from '@/features/receipts/SendAgainButton';

import { profile, transaction } from '../../support/fixtures';

function renderButton(handle: string) {
  render(
    <SendAgainButton transaction={{ ...transaction, counterparty: { ...profile, handle } }} />,
  );
}

test('a transfer to an open account can be sent again', () => {
  renderButton('leo');

  expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

test('a transfer to a closed account cannot be sent again', () => {
  renderButton('closed');

  expect(screen.queryByRole('button')).toBeNull();
});
