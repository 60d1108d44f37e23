import { FilePickerSheet } from '@/features/files';
import { getAdapters } from '@/services/adapters';

import { fakeDevice } from '../../../dev/fakes/fakeDevice';
import { pressButton, renderWithProviders } from '../chat/renderWithProviders';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('denied camera access leads to the system settings', async () => {
  jest.spyOn(getAdapters().files.picker, 'pickFile').mockResolvedValue({ status: 'denied' });
  await renderWithProviders(
    <FilePickerSheet isOpen purpose="attachment" onClose={jest.fn()} onPick={jest.fn()} />,
  );
  await pressButton('Camera');

  await pressButton('Open settings');

  expect(fakeDevice.settingsOpenCount).toBe(1);
});
