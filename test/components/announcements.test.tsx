import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { FieldError } from '@/components/FieldError';
import { ApiError } from '@/services/api';

const announceMessage = jest.mocked(AccessibilityInfo).announceForAccessibility;

beforeEach(() => announceMessage.mockClear());

test('a field’s error is announced once, however often it renders', () => {
  const { rerender } = render(<FieldError message="Enter a name." />);

  rerender(<FieldError message="Enter a name." />);

  expect(announceMessage.mock.calls).toEqual([['Enter a name.']]);
});

test('a failed request is announced', () => {
  render(<ErrorBanner error={new ApiError('request_too_large', { detail: 'size=2' })} />);

  expect(announceMessage.mock.calls).toEqual([['That’s too large to send.']]);
});
