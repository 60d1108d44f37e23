import type { Page } from '@playwright/test';

import type { CurrencyCode, Schemas } from '@/services/api';

import type { DevServer } from './DevServer';
import { createStaffClient, requireData } from './staff';

/** A valid EMVCo code whose only account is at the network com.example. */
export const OTHER_NETWORK_PAYLOAD =
  '00020101021126210011com.example0102425204599953039785802DE5904SHOP6006BERLIN630423A9';

export async function createMerchant(
  server: DevServer,
  currency: CurrencyCode = 'EUR',
  name = 'Café Müller',
): Promise<string> {
  const { code } = await requireData(
    createStaffClient(server).POST('/staff/merchants', {
      body: { name, city: 'Berlin', country: 'DE', currency, categoryCode: '5812' },
    }),
  );
  return code;
}

export async function createQrPayload(
  server: DevServer,
  merchantCode: string,
  body: Schemas['MerchantQRCodeRequest'] = {},
): Promise<string> {
  const { payload } = await requireData(
    createStaffClient(server).POST('/staff/merchants/{merchantCode}/qr-codes', {
      params: { path: { merchantCode } },
      body,
    }),
  );
  return payload;
}

export async function scanQrCode(page: Page, payload: string): Promise<void> {
  const camera = page.getByLabel('Fake camera');
  await camera.fill(payload);
  await camera.press('Enter');
}
