import { OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import vectors from '@/fixtures/permissions.json';
import { canCreateRecord, canModifyRecord } from '@/lib/permissions/permissions';

it.each(vectors.filter(({ action }) => action === 'create'))(
  '$role creates $collection: $isAllowed',
  ({ role, collection, isAllowed }) => {
    expect(canCreateRecord(role, collection)).toBe(isAllowed);
  },
);

it.each(vectors.filter(({ action }) => action !== 'create'))(
  '$role, $action $collection, isAuthor $isAuthor: $isAllowed',
  ({ role, collection, isAuthor, isAllowed }) => {
    const record = { authorId: isAuthor ? USER_ID : OTHER_USER_ID };

    expect(canModifyRecord({ userId: USER_ID, role }, collection, record)).toBe(isAllowed);
  },
);
