import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contactPicker } from '@/services/device/contactPicker';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
});

test('reports a denied permission', async () => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await contactPicker.pickContact()).toEqual({ status: 'denied' });
});

test('reports a closed picker', async () => {
  (Contact.presentPicker as jest.Mock).mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toEqual({ status: 'cancelled' });
});

test('skips phone entries without a number', async () => {
  (Contact.presentPicker as jest.Mock).mockResolvedValue({
    getPhones: async () => [{ number: '020 7946 0123' }, {}],
  });

  expect(await contactPicker.pickContact()).toEqual({
    status: 'picked',
    phoneNumbers: ['020 7946 0123'],
  });
});

test('rejects when the picked contact cannot be read', async () => {
  (Contact.presentPicker as jest.Mock).mockResolvedValue({
    getPhones: () => Promise.reject(new Error('contact not found')),
  });

  await expect(contactPicker.pickContact()).rejects.toThrow('contact not found');
});

test('reports a contact outside of limited access as denied', async () => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });
  (Contact.presentPicker as jest.Mock).mockResolvedValue({
    getPhones: () => Promise.reject(new Error('contact not found')),
  });

  expect(await contactPicker.pickContact()).toEqual({ status: 'denied' });
});
