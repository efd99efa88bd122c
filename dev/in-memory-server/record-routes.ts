import { DAY_MS } from '@/constants/durations';
import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import type { ServerResponse } from '@/dev/in-memory-server/http';
import { resolveChanges } from '@/dev/in-memory-server/merge-lists';
import { deleteWithChildren, resolveReferences } from '@/dev/in-memory-server/references';
import { applyScheduleChange, deriveReminderFields } from '@/dev/in-memory-server/reminders';
import {
  capTimestamp,
  findMembership,
  hasAccess,
  isSuperseded,
  type Membership,
  NO_CONTENT,
  requireMember,
  requirePermission,
  type RouteContext,
  type Routes,
} from '@/dev/in-memory-server/server-state';
import { COLLECTION_PATHS, type RecordOf, type WritableCollection } from '@/lib/api/collections';
import type { Reminder } from '@/lib/api/types';
import { WRITABLE_COLLECTIONS } from '@/lib/cache/tables';
import { canCreateRecord, canModifyRecord } from '@/lib/permissions/permissions';
import { buildCreatedRecord } from '@/lib/sync/record-fields';
import { toIsoString } from '@/lib/time/calendar';

const LATE_WRITE_GRACE_MS = 2 * DAY_MS;

/** Also admits an expired member's write of a log or event if `queuedAt` precedes the expiry. */
function requireWriter(
  context: RouteContext,
  collection: WritableCollection,
  queuedAt: unknown,
): Membership {
  const membership = findMembership(context);
  const isAdmitted =
    membership &&
    (collection === 'logs' || collection === 'reminderEvents') &&
    hasAccess(membership.member, capTimestamp(queuedAt, context.now)) &&
    hasAccess(membership.member, toIsoString(Date.parse(context.now) - LATE_WRITE_GRACE_MS));
  return isAdmitted ? membership : requireMember(context);
}

function saveAndDerive(
  household: HouseholdState,
  collection: WritableCollection,
  record: RecordOf<WritableCollection>,
): RecordOf<WritableCollection> {
  household.saveRecord(collection, resolveReferences(household, record));
  if (collection === 'reminders' || collection === 'reminderEvents')
    deriveReminderFields(household);
  return household.requireRecord(collection, record.id);
}

function createRecord(context: RouteContext, collection: WritableCollection): ServerResponse {
  const { body, now } = context;
  const { household, member } = requireWriter(context, collection, body.createdAt);
  requirePermission(canCreateRecord(member.role, collection));
  household.refuseDeletedRecord(collection, String(body.id));
  const storedRecord = household.findRecord(collection, String(body.id));
  if (storedRecord) return { status: 200, body: storedRecord };

  const fields = {
    ...body,
    createdAt: capTimestamp(body.createdAt, now),
    updatedAt: capTimestamp(body.updatedAt ?? body.createdAt, now),
  };
  const record = buildCreatedRecord(collection, fields, {
    householdId: household.id,
    userId: member.id,
  });
  return { status: 201, body: saveAndDerive(household, collection, record) };
}

function updateRecord(context: RouteContext, collection: WritableCollection): ServerResponse {
  const {
    body,
    now,
    parameters: [, recordId = ''],
  } = context;
  const { household, member } = requireWriter(context, collection, body.updatedAt);
  requirePermission(canCreateRecord(member.role, collection));
  const storedRecord = household.requireRecord(collection, recordId);
  requirePermission(canModifyRecord(member, collection, storedRecord));
  const updatedAt = capTimestamp(body.updatedAt, now);
  if (isSuperseded(updatedAt, storedRecord)) return { status: 200, body: storedRecord };

  let record = { ...storedRecord, ...resolveChanges(storedRecord, body), updatedAt };
  if (collection === 'reminders' && !('scheduleEffectiveAt' in body)) {
    record = applyScheduleChange(household, [storedRecord, record] as [Reminder, Reminder], now);
  }
  return { status: 200, body: saveAndDerive(household, collection, record) };
}

function deleteRecord(context: RouteContext, collection: WritableCollection): ServerResponse {
  const { household, member } = requireMember(context);
  requirePermission(canCreateRecord(member.role, collection));
  const [, id = ''] = context.parameters;
  const record = household.findRecord(collection, id);
  if (record) {
    requirePermission(canModifyRecord(member, collection, record));
    deleteWithChildren(household, collection, record);
    if (collection === 'reminderEvents') deriveReminderFields(household);
  } else if (!household.isDeleted(collection, id)) {
    household.deleteRecord(collection, { id, createdAt: context.now });
  }
  return NO_CONTENT;
}

function buildCollectionRoutes(collection: WritableCollection): Routes {
  const path = `/households/:id/${COLLECTION_PATHS[collection]}`;
  const routes: Routes = {
    [`POST ${path}`]: (context) => createRecord(context, collection),
    [`DELETE ${path}/:recordId`]: (context) => deleteRecord(context, collection),
  };
  if (collection !== 'reminderEvents' && collection !== 'alertResolutions') {
    routes[`PATCH ${path}/:recordId`] = (context) => updateRecord(context, collection);
  }
  return routes;
}

export const RECORD_ROUTES: Routes = Object.assign(
  {},
  ...WRITABLE_COLLECTIONS.map(buildCollectionRoutes),
);
