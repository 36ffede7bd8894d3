import numberToWords from 'number-to-words-ru';
import type { Content, ContentTable, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { formatAmount, sum } from '@/utils/money';
import { formatDay } from '@/utils/moscow-time';
import { invoiceTitle, paymentPurpose, type Invoice } from './invoice';

const HAIRLINES = { hLineWidth: (): number => 0.5, vLineWidth: (): number => 0.5 };
const caption = (text: string): Content => ({ text, fontSize: 7, margin: [0, 3, 0, 0] });
const right = (text: string, bold = false): TableCell => ({ text, bold, alignment: 'right', noWrap: true });

export function amountInWords(kopecks: number): string {
  return numberToWords.convert(`${Math.floor(kopecks / 100)}.${String(kopecks % 100).padStart(2, '0')}`);
}

function bankBox(invoice: Invoice): ContentTable {
  const { seller } = invoice;
  const body: TableCell[][] = [
    [{ stack: [seller.bankName, caption('Банк получателя')], colSpan: 2, rowSpan: 2 }, '', 'БИК', seller.bik],
    ['', '', 'Сч. №', seller.correspondentAccount],
    [
      `ИНН ${seller.inn}`,
      `КПП ${seller.kpp ?? '—'}`,
      { text: 'Сч. №', rowSpan: 2 },
      { text: seller.account, rowSpan: 2 },
    ],
    [{ stack: [seller.name, caption('Получатель')], colSpan: 2 }, '', '', ''],
    [{ stack: [paymentPurpose(invoice), caption('Назначение платежа')], colSpan: 4 }, '', '', ''],
  ];
  return { table: { widths: ['*', '*', 34, 112], body }, layout: HAIRLINES };
}

function parties({ seller, buyer, number }: Invoice): Content {
  const details = (
    party: { name: string; inn: string; kpp: string | null },
    ...rest: string[]
  ): TableCell => ({
    text: [party.name, `ИНН ${party.inn}`, ...(party.kpp ? [`КПП ${party.kpp}`] : []), ...rest].join(', '),
    bold: true,
  });
  const body = [
    ['Поставщик:', details(seller, seller.address, `тел. ${seller.phone}`)],
    ['Покупатель:', details(buyer, buyer.legalAddress)],
    ['Основание:', `Заказ № ${number}, оферта поставщика`],
  ];
  return { table: { widths: [68, 440], body }, layout: 'noBorders', margin: [0, 0, 0, 8] };
}

function goodsTable({ lines }: Invoice): Content {
  const hasDiscount = lines.some((line) => line.discountKopecks > 0);
  const ifDiscount = <Cell>(cell: Cell): Cell[] => (hasDiscount ? [cell] : []);
  const heads = ['№', 'Товары (работы, услуги)', 'Кол-во', 'Ед.', 'Цена', ...ifDiscount('Скидка'), 'Сумма'];
  const rows = lines.map((line, index): TableCell[] => [
    right(String(index + 1)),
    line.sku ? `${line.name}, арт. ${line.sku}` : line.name,
    right(String(line.qty)),
    line.unit,
    right(formatAmount(line.priceKopecks)),
    ...ifDiscount(right(formatAmount(line.discountKopecks))),
    right(formatAmount(line.totalKopecks)),
  ]);
  const head = heads.map((text): TableCell => ({ text, bold: true, alignment: 'center', noWrap: true }));
  const widths = heads.map((_head, column) => (column === 1 ? '*' : 'auto'));
  return { table: { headerRows: 1, dontBreakRows: true, widths, body: [head, ...rows] }, layout: HAIRLINES };
}

function closing(invoice: Invoice): Content {
  const { lines, seller, totalKopecks, vatRatePercent, vatKopecks } = invoice;
  const discount = sum(lines.map((line) => line.discountKopecks));
  const totals = [
    ['Итого:', formatAmount(totalKopecks)],
    vatRatePercent === null
      ? ['Без налога (НДС):', '—']
      : [`В том числе НДС ${vatRatePercent}%:`, formatAmount(vatKopecks)],
    ['Всего к оплате:', formatAmount(totalKopecks)],
  ].map((row) => row.map((text) => right(text, true)));
  const signers = seller.kpp
    ? [
        `Руководитель ______________ ${seller.director}`,
        `Бухгалтер ______________ ${seller.accountant || seller.director}`,
      ]
    : [`Предприниматель ______________ ${seller.director}, ОГРНИП ${seller.ogrn}`];
  return {
    unbreakable: true,
    stack: [
      { table: { widths: ['*', 'auto'], body: totals }, layout: 'noBorders', margin: [0, 6, 4, 6] },
      `Всего наименований ${lines.length}, на сумму ${formatAmount(totalKopecks)} руб.`,
      { text: amountInWords(totalKopecks), bold: true, margin: [0, 2, 0, 8] },
      { text: `Оплатить не позднее ${formatDay(invoice.payBy)}`, bold: true, margin: [0, 0, 0, 2] },
      discount > 0 ? `Суммы указаны с учётом скидки баллами ${formatAmount(discount)} руб.` : '',
      invoice.deliveryTerms,
      'Оплата счёта означает согласие с условиями оферты. Товар зарезервирован до срока оплаты.',
      { columns: signers, fontSize: 8, margin: [0, 28, 0, 0] },
    ],
  };
}

export function invoiceLayout(invoice: Invoice, qrImage: string): TDocumentDefinitions {
  const demoNote = invoice.isDemo ? 'ДЕМО. Реквизиты вымышлены, счёт не подлежит оплате.' : '';
  return {
    info: { title: invoiceTitle(invoice) },
    pageSize: 'A4',
    pageMargins: [40, 36, 36, 44],
    defaultStyle: { font: 'DejaVu', fontSize: 8.5 },
    footer: (page, pages) => ({
      text: `Счёт № ${invoice.number}, лист ${page} из ${pages}`,
      fontSize: 7,
      margin: [40, 14],
    }),
    content: [
      { text: demoNote, bold: true, color: '#B3261E', margin: [0, 0, 0, 6] },
      {
        columns: [
          { ...bankBox(invoice), width: '*' },
          { image: qrImage, width: 118 },
        ],
        columnGap: 4,
      },
      { text: invoiceTitle(invoice), fontSize: 14, bold: true, margin: [0, 8, 0, 10] },
      parties(invoice),
      goodsTable(invoice),
      closing(invoice),
    ],
  };
}
