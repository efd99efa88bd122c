import { compact, orderBy, uniqBy } from 'es-toolkit';

import { summarizeSigns } from '@/lib/alerts/alert-text';
import { loadOpenAlerts } from '@/lib/alerts/open-alerts';
import { hasUrgentSign } from '@/lib/alerts/urgent-signs';
import type { LogEntry, Rabbit, VetRecord } from '@/lib/api/types';
import { type CareRecords, loadCareRecords } from '@/lib/emergency/care-records';
import { buildFooter } from '@/lib/emergency/report-footer';
import { buildVetSection } from '@/lib/emergency/vet-section';
import type { Formatter } from '@/lib/format/formatter';
import { normalizeSearchText } from '@/lib/format/search';
import { joinDetails } from '@/lib/format/text';
import { describeFecalOutput, describeLogData } from '@/lib/logs/describe-log';
import { filterLogsByType } from '@/lib/logs/log-history';
import { describeRabbit } from '@/lib/rabbits/describe-rabbit';
import type { ReminderTextContext } from '@/lib/reminders/due-text';
import { filterByRabbit, type HouseholdScope } from '@/lib/reminders/reminder-state';
import { buildMedicationSections } from '@/lib/reports/medication-sections';
import type { Report, ReportRow } from '@/lib/reports/types';
import type { RecordReader } from '@/lib/sync/types';
import { toCalendarDate } from '@/lib/time/calendar';
import { loadLatestWeight, type Weight } from '@/lib/trends/weights';
import type { WeightSettings } from '@/lib/units/types';
import { formatWeight } from '@/lib/units/weight';

export interface EmergencyRecords extends CareRecords {
  rabbit: Rabbit;
  openUrgentLogs: LogEntry[];
  /** The rabbit's part of `listLatestObservations`. */
  observations: LogEntry[];
  weight: Weight | undefined;
}

interface CardContext extends ReminderTextContext {
  units: WeightSettings;
}

const NOT_LOGGED = 'Not logged';

/** Returns null when the rabbit has been deleted. */
export async function loadEmergencyRecords(
  reader: RecordReader,
  household: HouseholdScope,
  rabbitId: string,
): Promise<EmergencyRecords | null> {
  const [careRecords, alerts, observations, weight] = await Promise.all([
    loadCareRecords(reader, household),
    loadOpenAlerts(reader, household.id),
    reader.listLatestObservations(household.id),
    loadLatestWeight(reader, household, rabbitId),
  ]);
  const rabbit = careRecords.rabbits.find(({ id }) => id === rabbitId);
  if (!rabbit) return null;
  return {
    ...careRecords,
    rabbit,
    weight,
    openUrgentLogs: alerts.find((alert) => alert.rabbit.id === rabbitId)?.logs ?? [],
    observations: observations.filter((log) => log.rabbitId === rabbitId),
  };
}

function listSignRows(logs: LogEntry[], { formatter, getMemberName }: CardContext): ReportRow[] {
  return summarizeSigns(logs, { describeInstant: formatter.formatDateTime, getMemberName }).map(
    ({ sign, attribution, notes }) => ({
      text: sign,
      detail: compact([notes, attribution]).join('\n'),
      emphasis: 'error',
    }),
  );
}

function buildLogRow(
  label: string,
  log: LogEntry | undefined,
  { formatter, units }: CardContext,
): ReportRow {
  if (!log) return { label, text: NOT_LOGGED };
  const fecalOutput = log.type === 'litter' && log.data.fecalOutput;
  return {
    label,
    text: fecalOutput ? describeFecalOutput(fecalOutput) : describeLogData(log, units),
    detail: formatter.formatDateTime(Date.parse(log.at)),
    emphasis: hasUrgentSign(log) ? 'error' : undefined,
  };
}

/** Food that was offered is not food that was eaten, so the last eaten meal can be a second row. */
function listFoodRows(observations: LogEntry[], context: CardContext): ReportRow[] {
  const logs = filterLogsByType(observations, 'feeding');
  const eatenLog = logs.find(({ data }) => data.appetite === 'all' || data.appetite === 'some');
  return compact([
    buildLogRow('Food', logs[0], context),
    eatenLog && eatenLog !== logs[0] && buildLogRow('Last seen eating', eatenLog, context),
  ]);
}

function listDroppingsRows(observations: LogEntry[], context: CardContext): ReportRow[] {
  const logs = filterLogsByType(observations, 'litter').filter(({ data }) => data.fecalOutput);
  const outputLog = logs.find(({ data }) => data.fecalOutput !== 'none');
  return compact([
    buildLogRow('Droppings', logs[0], context),
    outputLog && outputLog !== logs[0] && buildLogRow('Last seen droppings', outputLog, context),
  ]);
}

function buildWeightRow(weight: Weight | undefined, { formatter, units }: CardContext): ReportRow {
  return {
    label: 'Weight',
    text: weight ? formatWeight(weight.grams, units) : NOT_LOGGED,
    detail: weight && formatter.formatDate(toCalendarDate(weight.at, formatter.timeZone)),
  };
}

function listDiagnosisRows(vetRecords: VetRecord[], formatter: Formatter): ReportRow[] {
  const rows = orderBy(vetRecords, ['date'], ['desc']).flatMap(({ diagnoses, date, clinic }) =>
    diagnoses.map((text) => ({ text, detail: joinDetails([formatter.formatDate(date), clinic]) })),
  );
  return uniqBy(rows, (row) => normalizeSearchText(row.text));
}

function listProfileRows(rabbit: Rabbit, formatter: Formatter): ReportRow[] {
  return compact([
    { label: 'Microchip', text: rabbit.microchip ?? 'Not recorded' },
    rabbit.birthDate && { label: 'Born', text: formatter.formatDate(rabbit.birthDate) },
    { label: 'Neutered', text: rabbit.neutered ? 'Yes' : 'No' },
    rabbit.color && { label: 'Color', text: rabbit.color },
    rabbit.notes && { label: 'Notes', text: rabbit.notes },
  ]);
}

export function buildEmergencyCard(records: EmergencyRecords, context: CardContext): Report {
  const { rabbit, observations } = records;
  const { formatter, now } = context;
  const vetRecords = records.vetRecords.filter((record) => record.rabbitId === rabbit.id);
  const reminderStates = filterByRabbit(records.reminderStates, rabbit.id);
  const latestRows = [
    ...listFoodRows(observations, context),
    ...listDroppingsRows(observations, context),
    buildWeightRow(records.weight, context),
  ];
  return {
    title: `Emergency card for ${rabbit.name}`,
    subtitle: describeRabbit(rabbit, toCalendarDate(now, formatter.timeZone)),
    sections: [
      {
        title: 'Urgent signs',
        color: 'error',
        rows: listSignRows(records.openUrgentLogs, context),
      },
      { title: 'Last logged', color: 'feeding', rows: latestRows },
      ...buildMedicationSections({ vetRecords, reminderStates }, context),
      {
        title: 'Diagnoses',
        color: 'water',
        rows: listDiagnosisRows(vetRecords, formatter),
        emptyText: 'None recorded',
      },
      { title: 'Profile', color: 'household', rows: listProfileRows(rabbit, formatter) },
      buildVetSection(records.vetContacts),
    ],
    footer: buildFooter(context),
  };
}
