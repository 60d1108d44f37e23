import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '@/services/adapters/core';

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an ID; reading that contact's numbers needs the permission.
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };

    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };

    try {
      const phones = await contact.getPhones();
      return { status: 'picked', phoneNumbers: phones.flatMap(({ number }) => number ?? []) };
    } catch (error) {
      // With limited access, iOS lists every contact but reads only those that the user has shared.
      if (accessPrivileges === 'limited') return { status: 'denied' };
      throw error;
    }
  },
};
