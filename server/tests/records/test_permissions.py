import json
from pathlib import Path

import pytest
from sqlalchemy import update

from hayloft.extensions import db
from tests.support.records import COLLECTIONS_BY_KEY, RecordClient

CASES = json.loads((Path(__file__).parents[3] / "fixtures" / "permissions.json").read_text())
SUCCESS_STATUSES = {"create": 201, "update": 200, "delete": 204}


def describe_case(case):
    authorship = "author" if case["isAuthor"] else "non-author"
    return f"{case['role']}-{authorship}-{case['action']}-{case['collection']}"


@pytest.mark.parametrize("case", CASES, ids=describe_case)
def test_write_follows_the_shared_permission_vectors(
    case, owner_records, add_member, create_client, rabbit
):
    key, member = case["collection"], add_member(case["role"])
    member_records = RecordClient(create_client(member), rabbit)
    record = owner_records.create(key)
    if case["isAuthor"]:
        db.session.execute(update(COLLECTIONS_BY_KEY[key].model).values(author_id=member.id))
        db.session.commit()
    requests = {
        "create": lambda: member_records.post(key, **owner_records.build_body(key)),
        "update": lambda: member_records.patch(key, record["id"]),
        "delete": lambda: member_records.delete(key, record["id"]),
    }

    response = requests[case["action"]]()

    assert response.status_code == (SUCCESS_STATUSES[case["action"]] if case["isAllowed"] else 403)
