import pytest


@pytest.fixture
def get_member_path(household_path):
    return lambda user: f"{household_path}/members/{user.id}"


@pytest.fixture
def post_invite(owner_client, household_path):
    return lambda **fields: owner_client.post(
        f"{household_path}/invites", json={"role": "caregiver"} | fields
    )
