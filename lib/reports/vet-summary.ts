import { compact, orderBy, partition } from 'es-toolkit';

import type { Rabbit, VetRecord } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { describeMeal } from '@/lib/logs/describe-log';
import { listRecentMeals } from '@/lib/logs/log-history';
import { describeRabbit } from '@/lib/rabbits/describe-rabbit';
import {
  filterByRabbit,
  type HouseholdScope,
  loadReminderStates,
} from '@/lib/reminders/reminder-state';
import { fromEpochDay } from '@/lib/reminders/wall-clock';
import { buildMedicationSections } from '@/lib/reports/medication-sections';
import { listSymptomRows } from '@/lib/reports/symptom-rows';
import type { Report, ReportRow, ReportSection } from '@/lib/reports/types';
import type { RecordReader } from '@/lib/sync/types';
import { findFeedingFlag } from '@/lib/trends/flags';
import {
  describeObservations,
  listAppetiteObservations,
  listFecalObservations,
} from '@/lib/trends/observations';
import {
  describeChange,
  describeEndpoints,
  describeOverallChange,
  describeWeight,
  FEEDING_FLAG_TITLE,
  type TrendTextContext,
} from '@/lib/trends/trend-text';
import { loadTrends, type Trends } from '@/lib/trends/trends';
import { buildWeightChart } from '@/lib/trends/weight-chart';
import { createTrendWindow } from '@/lib/trends/window';
import { getVetRecordTitle } from '@/lib/vet-records/describe-record';
import { formatVital, listRecordedVitals, VITAL_LABELS } from '@/lib/vet-records/vitals';

interface SummaryContext extends TrendTextContext {
  now: number;
}

const SUMMARY_DAY_COUNT = 30;
const MAX_PREVIOUS_WEIGHT_COUNT = 3;

/** Omits the labels that have no text. */
function listLabeledRows(textByLabel: Record<string, string | null | undefined>): ReportRow[] {
  return Object.entries(textByLabel).flatMap(([label, text]) => (text ? { label, text } : []));
}

function buildFlagSection(
  { history, weightFlags }: Trends,
  context: SummaryContext,
): ReportSection {
  const texts = weightFlags.map(
    (flag) => `${describeChange(flag, context)}: ${describeEndpoints(flag, context)}`,
  );
  if (findFeedingFlag(history, context.now)) texts.push(FEEDING_FLAG_TITLE);
  return {
    title: 'Flags',
    color: 'warning',
    rows: texts.map((text) => ({ text, emphasis: 'warning' })),
  };
}

function buildWeightSection(trends: Trends, context: SummaryContext): ReportSection {
  const [latest, ...previous] = trends.history.weights
    .slice(-1 - MAX_PREVIOUS_WEIGHT_COUNT)
    .map((weight) => describeWeight(weight, context))
    .reverse();
  return {
    title: 'Weight',
    color: 'weight',
    chart: trends.weights.length > 1 ? buildWeightChart(trends, context) : undefined,
    rows: listLabeledRows({
      Latest: joinDetails([latest, describeOverallChange(trends.weights, context)]),
      Earlier: joinDetails(previous),
    }),
    emptyText: 'Not logged',
  };
}

function buildFoodSection({ history, logs }: Trends, { formatter }: SummaryContext): ReportSection {
  const { lastFeedingAt } = history;
  return {
    title: 'Food and droppings',
    color: 'feeding',
    rows: listLabeledRows({
      Appetite: describeObservations(listAppetiteObservations(logs)),
      Droppings: describeObservations(listFecalObservations(logs)),
      'Recent food': joinDetails(listRecentMeals(logs).map(describeMeal)),
      'Last feeding log': lastFeedingAt ? formatter.formatDateTime(lastFeedingAt) : null,
    }),
  };
}

function buildVisitRow(record: VetRecord, { formatter, units }: SummaryContext): ReportRow {
  const title = getVetRecordTitle(record);
  const findings = [...record.diagnoses, ...record.procedures].filter((text) => text !== title);
  const vitals = listRecordedVitals(record.vitals).map(
    ({ name, value }) => `${VITAL_LABELS[name]} ${formatVital(name, value, units)}`,
  );
  return {
    label: formatter.formatDate(record.date),
    text: joinDetails([title, ...findings, ...record.medications.map(({ name }) => name)]),
    detail: joinDetails(vitals),
  };
}

function buildHistorySection({ history, window }: Trends, context: SummaryContext): ReportSection {
  const [recentVisits, earlierVisits] = partition(
    orderBy(history.vetRecords, ['date'], ['desc']),
    ({ date }) => date >= fromEpochDay(window.startDay),
  );
  const earlierDiagnoses = earlierVisits.flatMap(({ diagnoses, date }) =>
    diagnoses.map((text) => `${text} (${context.formatter.formatDate(date, 'monthYear')})`),
  );
  return {
    title: 'Visits and history',
    color: 'health',
    rows: [
      ...recentVisits.map((record) => buildVisitRow(record, context)),
      ...listLabeledRows({
        'Earlier diagnoses': joinDetails(earlierDiagnoses),
        'Profile notes': history.rabbit.notes,
      }),
    ],
  };
}

function describePatient(rabbit: Rabbit, { today }: SummaryContext): string {
  return joinDetails([
    describeRabbit(rabbit, fromEpochDay(today)),
    rabbit.neutered && (rabbit.sex === 'female' ? 'Spayed' : 'Neutered'),
  ]);
}

function describePeriod({ window }: Trends, { formatter }: SummaryContext): string {
  const days = [window.startDay, window.endDay];
  return days.map((day) => formatter.formatDate(fromEpochDay(day))).join(' to ');
}

/** Builds the report of the last 30 days from the local cache, pending writes included. */
export async function loadVetSummary(
  reader: RecordReader,
  household: HouseholdScope,
  rabbitId: string,
  context: SummaryContext,
): Promise<Report> {
  const window = createTrendWindow(fromEpochDay(context.today), SUMMARY_DAY_COUNT);
  const trends = await loadTrends(reader, household, rabbitId, window);
  const reminderStates = filterByRabbit(await loadReminderStates(reader, household), rabbitId);
  const { rabbit, vetRecords } = trends.history;
  const symptomRows = listSymptomRows(trends.logs, context);
  const subtitleLines = [describePatient(rabbit, context), describePeriod(trends, context)];

  return {
    title: `Vet summary for ${rabbit.name}`,
    subtitle: compact(subtitleLines).join('\n'),
    sections: [
      buildFlagSection(trends, context),
      { title: 'Symptoms', color: 'error', rows: symptomRows, emptyText: 'None logged' },
      ...buildMedicationSections({ vetRecords, reminderStates }, context),
      buildWeightSection(trends, context),
      buildFoodSection(trends, context),
      buildHistorySection(trends, context),
    ],
    footer: 'From the household’s records in Hayloft. Anything that was not logged is not shown.',
  };
}
