import type { Seller } from '@/api/contract/settings';
import { formatAmount } from '@/utils/money';
import { formatDay, type Day } from '@/utils/moscow-time';

export interface InvoiceLine {
  sku: string;
  name: string;
  unit: string;
  qty: number;
  priceKopecks: number;
  discountKopecks: number;
  totalKopecks: number;
}

/** All that an invoice says. It is stored as it was issued, and never changes. */
export interface Invoice {
  number: string;
  date: Day;
  payBy: Day;
  seller: Seller;
  buyer: { name: string; inn: string; kpp: string | null; legalAddress: string };
  lines: InvoiceLine[];
  vatRatePercent: number | null;
  vatKopecks: number;
  totalKopecks: number;
  deliveryTerms: string;
  isDemo: boolean;
}

export function invoiceTitle({ number, date }: Invoice): string {
  return `Счёт на оплату № ${number} от ${formatDay(date)}`;
}

export function paymentPurpose({ number, date, vatRatePercent, vatKopecks }: Invoice): string {
  const amount = formatAmount(vatKopecks).replace(/\s/g, '');
  const vat =
    vatRatePercent === null ? 'Без налога (НДС)' : `В том числе НДС ${vatRatePercent}% - ${amount} руб.`;
  return `Оплата по счёту № ${number} от ${date.split('-').reverse().join('.')}. ${vat}`;
}

/** The text of the payment QR, by GOST R 56042-2014, in UTF-8. */
export function paymentString(invoice: Invoice): string {
  const { seller } = invoice;
  const fields = {
    Name: seller.name.slice(0, 160),
    PersonalAcc: seller.account,
    BankName: seller.bankName.slice(0, 45),
    BIC: seller.bik,
    CorrespAcc: seller.correspondentAccount,
    Sum: String(invoice.totalKopecks),
    Purpose: paymentPurpose(invoice),
    PayeeINN: seller.inn,
    KPP: seller.kpp,
    PayerINN: invoice.buyer.inn,
  };
  // The format has no way to escape its separator.
  const pairs = Object.entries(fields).flatMap(([key, value]) =>
    value ? `${key}=${value.replace(/[|\s]+/g, ' ')}` : [],
  );
  return ['ST00012', ...pairs].join('|');
}
