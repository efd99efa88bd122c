import { LOCALE_SETTINGS } from '@/dev/testing/factories';
import { buildFormValues, buildMedication, METRIC_UNITS } from '@/dev/testing/vet-records';
import { getFormatter } from '@/lib/format/formatter';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';
import { listScanFills, type ScanTarget } from '@/lib/vet-records/scan-fills';

const listFills = (target: ScanTarget, line: string, values: Partial<VetRecordFormValues> = {}) =>
  listScanFills(line, target, {
    values: buildFormValues(values),
    units: METRIC_UNITS,
    formatter: getFormatter(LOCALE_SETTINGS),
  });

const listLabels = (...parameters: Parameters<typeof listFills>) =>
  listFills(...parameters).map(({ label }) => label);

describe('listScanFills', () => {
  it.each<[ScanTarget, string, string]>([
    ['diagnoses', 'Diagnosis: Molar spurs, lower left', 'Molar spurs, lower left'],
    ['diagnoses', 'DX : Ileus', 'Ileus'],
    ['diagnoses', 'Ruled out: bloat', 'Ruled out: bloat'],
    ['diagnoses', 'Differential diagnosis: bloat', 'Differential diagnosis: bloat'],
    ['vet', 'Vet: Dr. Okafor Patient: Clover', 'Dr. Okafor'],
    ['weight', 'Weight: 1847 g', '1847 g'],
    ['weight', 'Weight (kg): 1.85', '1.85 kg'],
    ['weight', 'Wt: 4 lb 6 oz Temp: 101.3 F', '4 lb 6 oz'],
    ['weight', 'Weight: .9 kg', '.9 kg'],
    ['temperature', 'Wt: 4 lb 6 oz Temp: 101.3 F', '38.5 °C'],
    ['temperature', 'T 39,6°C', '39.6 °C'],
    ['respRate', 'HR: 210 RR: 48', '48 /min'],
    ['date', 'Date: 2026-05-17', 'May 17, 2026'],
    ['date', 'Invoice 12 17.05.26', 'May 17, 2026'],
    ['date', '05/17/2026', 'May 17, 2026'],
    ['date', 'Seen 3rd Sept 2026', 'Sep 3, 2026'],
    ['date', 'January 4, 2027', 'Jan 4, 2027'],
    ['followUpAt', 'Recheck in 14 days or sooner if not eating', 'Jan 23, 2027'],
    ['until', 'for 7 days with food', 'Jan 15, 2027'],
    ['dose', 'Give 0.9 ml by mouth twice daily', '0.9 ml by mouth'],
    ['dose', 'Give O.5 ml BID', 'O.5 ml'],
    ['dose', '1 ml BID, then 0.5 ml SID', '1 ml BID, then 0.5 ml SID'],
    ['frequency', 'Give 0.9 ml by mouth twice daily', 'twice daily'],
    ['frequency', '0.9 ml up to twice daily', '0.9 ml up to twice daily'],
  ])('fills %s from %j with %j', (target, line, expectedLabel) => {
    expect(listLabels(target, line)).toEqual([expectedLabel]);
  });

  it.each<[ScanTarget, string, string[]]>([
    ['date', 'Date: 09/01/2027', ['Jan 9, 2027', 'Sep 1, 2027']],
    ['weight', 'Weight: 4.2', ['4.2 kg', '4.2 lb']],
  ])('lists each reading of an ambiguous %s in %j', (target, line, expectedLabels) => {
    expect(listLabels(target, line)).toEqual(expectedLabels);
  });

  it.each<[ScanTarget, string]>([
    ['weight', 'Heart rate: 177 bpm'],
    ['weight', 'Weight: l847 g'],
    ['weight', 'Weight: l.847 kg'],
    ['heartRate', 'HR: 21O'],
    ['temperature', 'Temp: 38.S C'],
    ['date', '31/02/2027'],
    ['temperature', 'Temperature: 3B.6 C'],
    ['diagnoses', 'Diagnosis:'],
  ])('finds no %s in %j', (target, line) => {
    expect(listFills(target, line)).toEqual([]);
  });

  it.each([
    ['Ileus', ['Obesity', 'Ileus']],
    ['Obesity', ['Obesity']],
  ])('appends %s to a list field at most once', (line, expectedDiagnoses) => {
    const [fill] = listFills('diagnoses', line, { diagnoses: ['Obesity'] });

    expect(fill?.changes).toEqual({ diagnoses: expectedDiagnoses });
  });

  it('appends the whole line to the notes', () => {
    const [fill] = listFills('notes', 'Weight: 1847 g', { notes: 'Calm' });

    expect(fill?.changes).toEqual({ notes: 'Calm\nWeight: 1847 g' });
  });

  it('names the medication whose dose was filled first', () => {
    const [fill] = listFills('medicine', 'Cisapride', {
      medications: [buildMedication({ name: '' })],
    });

    expect(fill?.changes.medications).toMatchObject([{ name: 'Cisapride', dose: '0.5 ml' }]);
  });

  it('lists one fill per medication for a dose', () => {
    const medications = [buildMedication(), buildMedication({ name: 'Cisapride' })];

    expect(listLabels('dose', '1 ml', { medications })).toEqual([
      '1 ml (Meloxicam)',
      '1 ml (Cisapride)',
    ]);
  });
});
