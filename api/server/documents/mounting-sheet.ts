import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { drawingToSvg } from '@/utils/drawings/svg';
import { SHEET_TITLE, type MountingSheet } from '@/utils/mounting-sheet';

export interface PrintedSheet {
  sheet: MountingSheet;
  isDemo: boolean;
}

const FONT = 'DejaVu';

export function mountingSheetLayout({ sheet, isDemo }: PrintedSheet): TDocumentDefinitions {
  const { subject, drawing, figures, procedures } = sheet;
  const warnings = [
    ...(isDemo ? ['Демо: размеры деталей вымышлены. Не для монтажа.'] : []),
    ...sheet.warnings,
  ];
  const section: Content[] = drawing ? [{ svg: drawingToSvg(drawing), fit: [240, 280], font: FONT }] : [];
  const table: Content = {
    table: {
      widths: ['*', '*'],
      body: figures.map(({ label, value }) => [label, { text: value, bold: true }]),
    },
    layout: 'lightHorizontalLines',
  };
  return {
    info: { title: SHEET_TITLE },
    pageSize: 'A4',
    defaultStyle: { font: FONT, fontSize: 10, lineHeight: 1.2 },
    content: [
      { text: SHEET_TITLE, fontSize: 18, bold: true },
      { text: subject, margin: [0, 4, 0, 8] },
      ...warnings.map((text): Content => ({
        table: { widths: ['*'], body: [[{ text, bold: true, margin: 4 }]] },
        marginBottom: 6,
      })),
      { columns: [...section, table], columnGap: 20, marginTop: 10 },
      ...procedures.flatMap(({ title, steps }): Content[] => [
        { text: title, fontSize: 12, bold: true, margin: [0, 14, 0, 4] },
        { ol: steps },
      ]),
    ],
  };
}
