import { computeCourseEndDate, parseFrequency } from '@/lib/vet-records/frequency';

describe('parseFrequency', () => {
  it.each([
    ['twice daily', 12],
    ['Twice a day for 7 days', 12],
    ['twice daily for a week', 12],
    ['2x daily', 12],
    ['2 x/day', 12],
    ['2 times per day', 12],
    ['twice\u00a0daily', 12],
    [' twice  daily ', 12],
    ['BID', 12],
    ['b.i.d.', 12],
    ['PO q12h', 12],
    ['every 12 hrs', 12],
    ['BID (q12h)', 12],
    ['morning and night', 12],
    ['once daily', 24],
    ['Daily', 24],
    ['SID', 24],
    ['every day', 24],
    ['q24h', 24],
    ['three times a day', 8],
    ['TID', 8],
    ['every eight hours', 8],
    ['QID', 6],
    ['every other day', 48],
    ['EOD', 48],
    ['every 3 days', 72],
    ['once a week', 168],
  ])('reads %j as every %i hours', (text, expectedHours) => {
    expect(parseFrequency(text)?.intervalHours).toBe(expectedHours);
  });

  it.each([
    '',
    'with food',
    'OD',
    'BID PRN',
    'twice daily as needed',
    'up to twice daily',
    'once or twice daily',
    '2-3 times a day',
    'two to three times daily',
    'every 8-12 hours',
    'twice daily for 3 days then once daily',
    'BID x3d, SID x4d',
    'twice daily q8h',
    'twice weekly',
    '2x weekly',
    'every few hours',
    'every 0 hours',
    'twice daily every other day',
    'bi-weekly',
  ])('does not guess an interval for %j', (text) => {
    expect(parseFrequency(text)).toBeNull();
  });
});

describe('computeCourseEndDate', () => {
  it.each([
    ['Twice daily for 7 days', '2027-01-15'],
    ['for two weeks', '2027-01-22'],
    ['for several days', null],
    ['for 5-7 days', null],
    ['BID for 3 days, then SID for 4 days', null],
  ])('reads %j from January 9 as ending on %s', (text, expectedDate) => {
    expect(computeCourseEndDate(text, '2027-01-09')).toBe(expectedDate);
  });
});
