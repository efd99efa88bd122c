import { buildReminder, buildVetRecord, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { buildMedication } from '@/dev/testing/vet-records';
import type { Medication, Reminder } from '@/lib/api/types';
import { buildCourseOffer, buildFollowUpOffer } from '@/lib/vet-records/reminder-offers';

const MEDICATION = buildMedication();
const RECORD = buildVetRecord({ date: '2027-01-09' });
const COURSE_REMINDER = buildReminder({
  title: 'Meloxicam',
  category: 'medication',
  notes: '0.5 ml · Twice daily',
  repeat: { kind: 'daily', timesOfDay: ['09:00', '21:00'] },
  vetRecordId: RECORD.id,
  medicationId: MEDICATION.id,
});
const CHECKUP_REMINDER = buildReminder({
  category: 'checkup',
  startAt: '2027-01-12T15:30:00+01:00',
  vetRecordId: RECORD.id,
});

const buildContext = (reminders: Reminder[]) => ({
  reminders,
  now: Date.parse('2027-01-09T10:00:00+01:00'),
  timeZone: TIME_ZONE,
});

function offerCourse(changes: Partial<Medication>, reminders: Reminder[] = []) {
  const medication = { ...MEDICATION, ...changes };
  return buildCourseOffer(
    { ...RECORD, medications: [medication] },
    medication,
    buildContext(reminders),
  );
}

describe('buildCourseOffer', () => {
  it('prefills a twice-daily course from the next dose time', () => {
    expect(offerCourse({ until: '2027-01-16' })).toEqual({
      status: 'available',
      defaults: {
        title: 'Meloxicam',
        category: 'medication',
        rabbitIds: [RABBIT_ID],
        startAt: '2027-01-09T19:00:00.000Z',
        repeat: { kind: 'daily', timesOfDay: ['08:00', '20:00'] },
        endDate: '2027-01-16',
        notes: '0.5 ml · Twice daily',
        vetRecordId: RECORD.id,
        medicationId: MEDICATION.id,
      },
    });
  });

  it('counts an alternate-day course from the visit', () => {
    expect(offerCourse({ frequency: 'EOD' })).toMatchObject({
      defaults: { startAt: '2027-01-11T07:00:00.000Z', repeat: { kind: 'everyNDays', n: 2 } },
    });
  });

  it.each(['as needed', 'every 5 hours', ''])('prefills no repeat for %j', (frequency) => {
    expect(offerCourse({ frequency })).toMatchObject({ defaults: { repeat: { kind: 'none' } } });
  });

  it('ends the course after the period that the frequency states', () => {
    expect(offerCourse({ frequency: 'BID for 7 days' })).toMatchObject({
      defaults: { endDate: '2027-01-15' },
    });
  });

  it('does not end a tapering course after its first period', () => {
    expect(offerCourse({ frequency: 'BID for 3 days, then once daily' })).toMatchObject({
      defaults: { endDate: null },
    });
  });

  it('offers nothing for a finished course', () => {
    expect(offerCourse({ until: '2027-01-08' }).status).toBe('expired');
  });

  it.each<[string, Partial<Medication>, string]>([
    ['is unchanged', {}, 'created'],
    ['was renamed', { name: 'Metacam' }, 'created'],
    ['was removed and entered again', { id: 'another-id' }, 'created'],
    ['has another dose', { dose: '0.3 ml' }, 'outdated'],
    ['has a reworded dose', { dose: '0.5 ml by mouth' }, 'created'],
    ['has another frequency', { frequency: 'once daily' }, 'outdated'],
    ['has another last day', { until: '2027-01-20' }, 'outdated'],
  ])(
    'offers no second reminder when the medication %s',
    (_description, changes, expectedStatus) => {
      expect(offerCourse(changes, [COURSE_REMINDER]).status).toBe(expectedStatus);
    },
  );

  it('offers a course for a second medication', () => {
    expect(offerCourse({ id: 'another-id', name: 'Cisapride' }, [COURSE_REMINDER]).status).toBe(
      'available',
    );
  });
});

describe('buildFollowUpOffer', () => {
  it('prefills a checkup at 09:00 household time', () => {
    expect(buildFollowUpOffer(RECORD, '2027-01-12', buildContext([COURSE_REMINDER]))).toMatchObject(
      {
        defaults: {
          category: 'checkup',
          startAt: '2027-01-12T08:00:00.000Z',
          vetRecordId: RECORD.id,
        },
      },
    );
  });

  it.each([
    ['2027-01-12', 'created'],
    ['2027-01-19', 'outdated'],
  ])('reports a January 12 reminder for a follow-up on %s as %s', (followUpAt, expectedStatus) => {
    expect(buildFollowUpOffer(RECORD, followUpAt, buildContext([CHECKUP_REMINDER])).status).toBe(
      expectedStatus,
    );
  });

  it('offers nothing for a past date', () => {
    expect(buildFollowUpOffer(RECORD, '2027-01-08', buildContext([])).status).toBe('expired');
  });
});
