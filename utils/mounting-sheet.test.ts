import { describe, expect, it } from 'vitest';
import { composeMountingSheet, type MountingFacts } from './mounting-sheet';

const mounting = { serration: '1.5x60', slotMm: 14, bolt: 'M12', spacingMm: 25 } as const;
const part = {
  name: 'Деталь',
  subtype: null,
  piecesPerSet: 3,
  mounting,
  thread: 'M12',
  weightG: 2400,
  fit: 'confirmed',
};
const jaw = { ...part, type: 'soft', subtype: 'basic', sizes: { heightMm: 38, floorMm: 12 } };
const facts: MountingFacts = {
  chuckTitle: 'Kitagawa B-208',
  jaw,
  standardJaw: jaw,
  nut: { ...part, type: 'tnut', sizes: { heightMm: 19.5 } },
  screw: { ...part, type: 'screw', sizes: { lengthMm: 30, keyMm: 10 } },
  gaps: [],
};

describe('the mounting sheet', () => {
  it('gives the screw, its key and the gap under its tip, and no torque of its own', () => {
    const { figures, warnings } = composeMountingSheet(facts);
    expect(figures.map(({ value }) => value)).toEqual([
      'M12×30',
      '10\u00a0мм',
      '1,5\u00a0мм',
      'по руководству к патрону',
    ]);
    expect(warnings).toEqual([]);
  });

  it('sets a tall jaw’s mass against the basic one, and names no speed', () => {
    const { warnings } = composeMountingSheet({
      ...facts,
      jaw: { ...jaw, subtype: 'tall_h80', weightG: 5100 },
    });
    expect(warnings).toEqual([expect.stringMatching(/5,1\sкг, базовый — 2,4\sкг\D+$/)]);
  });

  it('has no boring steps for hardened jaws', () => {
    const { procedures } = composeMountingSheet({ ...facts, jaw: { ...jaw, type: 'hardened' } });
    expect(procedures.map(({ title }) => title)).toEqual(['Установка']);
  });

  it('draws nothing without a screw, and says why', () => {
    const sheet = composeMountingSheet({ ...facts, screw: undefined, gaps: ['Винтов нет.'] });
    expect(sheet).toMatchObject({ drawing: null, warnings: ['Винтов нет.'] });
  });
});
