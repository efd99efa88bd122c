import { normalizePhoneNumber, parsePhoneNumber } from '@/lib/vet-contacts/phone-number';

describe('parsePhoneNumber', () => {
  it.each([
    ['(202) 555-0142', 'tel:2025550142'],
    ['202.555.0142', 'tel:2025550142'],
    ['+1 202 555 0142', 'tel:+12025550142'],
    ['\u202A+1\u00A0(202)\u00A0555\u20110142\u202C', 'tel:+12025550142'],
    ['Tel: 020 7946 0958\n', 'tel:02079460958'],
    ['tel:+442079460958', 'tel:+442079460958'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['0044 (0) 20 7946 0958', 'tel:00442079460958'],
    ['(+44) 20 7946 0958', 'tel:+442079460958'],
    ['(0)20 7946 0958', 'tel:02079460958'],
    ['+39 (0)6 555 0142', 'tel:+39065550142'],
    ['030 / 23125 042', 'tel:03023125042'],
    ['０３－５５５５－０１４２', 'tel:0355550142'],
    ['٠٢٥٥٥٠١٤٢', 'tel:025550142'],
    ['3115', 'tel:3115'],
    ['202-555-0142 ext. 12', 'tel:2025550142,12'],
    ['202-555-0142 (x12)', 'tel:2025550142,12'],
    ['202-555-0142#12', 'tel:2025550142,12'],
    ['202-555-0142,2', 'tel:2025550142,2'],
  ])('converts %j to %s', (text, expectedUrl) => {
    expect(parsePhoneNumber(text)).toEqual({ dialUrl: expectedUrl });
  });

  it.each([
    ['12', 'tooShort'],
    ['()', 'tooShort'],
    ['202 555 0142 202 555 0143', 'tooLong'],
    ['555-0142 / 555-0143', 'multipleNumbers'],
    ['202 555 0142 or 202 555 0143', 'multipleNumbers'],
    ['+1 202 555 0142 +1 202 555 0143', 'multipleNumbers'],
    ['1-800-PET-VETS', 'invalidCharacters'],
    ['202 555 0142 after 6', 'invalidCharacters'],
    ['24h: 202 555 0142', 'invalidCharacters'],
    ['ask Sam', 'invalidCharacters'],
  ])('rejects %j as %s', (text, expectedProblem) => {
    expect(parsePhoneNumber(text)).toEqual({ problem: expectedProblem });
  });
});

describe('normalizePhoneNumber', () => {
  it('removes a label and retains the grouping', () => {
    expect(normalizePhoneNumber(' Phone:  (202) 555–0142 ')).toBe('(202) 555-0142');
  });
});
