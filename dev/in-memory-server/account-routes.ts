import { partition } from 'es-toolkit';

import type { HouseholdState } from '@/dev/in-memory-server/household-state';
import type { ServerResponse } from '@/dev/in-memory-server/http';
import { refuseLastOwner, removeMember } from '@/dev/in-memory-server/member-routes';
import {
  ACCEPTED,
  capTimestamp,
  hasAccess,
  isSuperseded,
  listMemberships,
  NO_CONTENT,
  type RouteContext,
  type Routes,
  summarizeMembership,
} from '@/dev/in-memory-server/server-state';
import { WRITABLE_COLLECTIONS } from '@/lib/cache/tables';
import { getAuthorId } from '@/lib/permissions/permissions';

function getAccount(context: RouteContext): ServerResponse {
  const memberships = listMemberships(context).filter(({ member }) =>
    hasAccess(member, context.now),
  );
  return {
    status: 200,
    body: { ...context.user.account, households: memberships.map(summarizeMembership) },
  };
}

function updateAccount(context: RouteContext): ServerResponse {
  const { displayName } = Object.assign(context.user.account, context.body);
  for (const { household, member } of listMemberships(context)) {
    if (member.displayName !== displayName)
      household.saveRecord('members', { ...member, displayName });
  }
  return getAccount(context);
}

function clearAuthor(household: HouseholdState, userId: string): void {
  for (const collection of WRITABLE_COLLECTIONS) {
    for (const record of household.listRecords(collection)) {
      if (getAuthorId(record) !== userId) continue;
      household.saveRecord(
        collection,
        'byUserId' in record ? { ...record, byUserId: null } : { ...record, authorId: null },
      );
    }
  }
}

function deleteAccount(context: RouteContext): ServerResponse {
  const { state, user } = context;
  const [sharedMemberships, soleMemberships] = partition(
    listMemberships(context),
    ({ household }) => household.listRecords('members').length > 1,
  );
  sharedMemberships.forEach(refuseLastOwner);
  sharedMemberships.forEach(removeMember);
  for (const { household } of soleMemberships) state.households.delete(household.id);
  for (const household of state.households.values()) clearAuthor(household, user.account.id);
  state.users.delete(user.account.id);
  return NO_CONTENT;
}

function saveArticleNote({
  user,
  body,
  now,
  parameters: [articleId = ''],
}: RouteContext): ServerResponse {
  const storedNote = user.articleNotes.get(articleId);
  const updatedAt = capTimestamp(body.updatedAt, now);
  if (!storedNote || !isSuperseded(updatedAt, storedNote)) {
    user.articleNotes.set(articleId, {
      userId: user.account.id,
      articleId,
      text: String(body.text),
      updatedAt,
    });
  }
  return { status: 200, body: user.articleNotes.get(articleId) };
}

export const ACCOUNT_ROUTES: Routes = {
  'DELETE /auth/session': ({ state, token }) => {
    state.userIdsByToken.delete(token);
    return NO_CONTENT;
  },
  'GET /me': getAccount,
  'PATCH /me': updateAccount,
  'DELETE /me': deleteAccount,
  'POST /me/verification-mail': () => ACCEPTED,
  'GET /me/article-notes': ({ user }) => ({ status: 200, body: [...user.articleNotes.values()] }),
  'PUT /me/article-notes/:articleId': saveArticleNote,
};
