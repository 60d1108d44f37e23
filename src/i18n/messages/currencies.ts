import { defineMessages } from '../defineMessages';

export const currencies = defineMessages({
  en: {
    USD: 'US dollar',
    EUR: 'Euro',
    GBP: 'British pound',
    CHF: 'Swiss franc',
    PLN: 'Polish złoty',
    TRY: 'Turkish lira',
    AED: 'UAE dirham',
    KWD: 'Kuwaiti dinar',
    INR: 'Indian rupee',
    PHP: 'Philippine peso',
    JPY: 'Japanese yen',
    MXN: 'Mexican peso',
  },
  de: {
    USD: 'US-Dollar',
    EUR: 'Euro',
    GBP: 'Britisches Pfund',
    CHF: 'Schweizer Franken',
    PLN: 'Polnischer Złoty',
    TRY: 'Türkische Lira',
    AED: 'VAE-Dirham',
    KWD: 'Kuwait-Dinar',
    INR: 'Indische Rupie',
    PHP: 'Philippinischer Peso',
    JPY: 'Japanischer Yen',
    MXN: 'Mexikanischer Peso',
  },
});
