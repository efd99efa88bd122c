from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest
from PIL import Image

from hayloft.clock import get_current_time
from hayloft.media.schemas import MAX_UPLOAD_BYTES
from hayloft.media.storage import get_household_directory
from tests.support.factories import MembershipFactory
from tests.support.images import encode_image, post_image

OTHER_IMAGE = encode_image(Image.new("RGB", (10, 10)))


@pytest.fixture
def key(caregiver_client, household):
    return post_image(caregiver_client, household.id).json["key"]


def get_image_size(client, key, **query):
    return Image.open(BytesIO(client.get(f"/media/{key}", query_string=query).data)).size


def test_upload_returns_the_client_key(caregiver_client, household):
    key = str(uuid4())

    response = post_image(caregiver_client, household.id, key=key)

    assert (response.status_code, response.json) == (201, {"key": key})


def test_viewer_downloads_a_jpeg_that_shared_caches_may_not_store(viewer_client, key):
    response = viewer_client.get(f"/media/{key}")

    assert response.mimetype == "image/jpeg"
    assert response.cache_control.no_store


def test_variant_selects_the_thumbnail(viewer_client, key):
    assert get_image_size(viewer_client, key, variant="thumbnail") == (48, 48)


def test_unknown_variant_returns_422(viewer_client, key):
    assert viewer_client.get(f"/media/{key}?variant=original").status_code == 422


def test_repeated_key_keeps_the_first_image(caregiver_client, household, key):
    response = post_image(caregiver_client, household.id, OTHER_IMAGE, key=key)

    assert response.status_code == 200
    assert get_image_size(caregiver_client, key) == (64, 48)


@pytest.mark.parametrize("content", [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
def test_non_image_named_jpg_returns_422(owner_client, household, content):
    response = post_image(owner_client, household.id, content)

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == ["file"]


def test_missing_file_returns_422(owner_client, household):
    response = owner_client.post("/media", data={"householdId": household.id})

    assert list(response.json["error"]["fields"]) == ["file"]


def test_key_that_is_not_a_uuid_returns_422(owner_client, household):
    response = post_image(owner_client, household.id, key="../photo")

    assert list(response.json["error"]["fields"]) == ["key"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_UPLOAD_BYTES - 1024, 201), (MAX_UPLOAD_BYTES, 413)]
)
def test_body_size_limit(owner_client, household, byte_count, expected_status):
    content = encode_image().ljust(byte_count, b"\0")

    assert post_image(owner_client, household.id, content).status_code == expected_status


def test_failed_write_leaves_no_file(owner_client, household, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError("No space left on device")))

    with pytest.raises(OSError, match="No space left"):
        post_image(owner_client, household.id)

    assert list(get_household_directory(household.id).iterdir()) == []


def test_outsider_cannot_distinguish_a_stored_key_from_an_unknown_one(outsider_client, key):
    response = outsider_client.get(f"/media/{key}")

    assert response.status_code == 404
    assert response.json == outsider_client.get(f"/media/{uuid4()}").json


def test_expired_sitter_cannot_download(create_client, add_member, key):
    sitter = add_member("caregiver", access_expires_at=get_current_time() - timedelta(minutes=1))

    assert create_client(sitter).get(f"/media/{key}").status_code == 404


def test_upload_does_not_reveal_that_another_household_has_the_key(outsider_client, outsider, key):
    other_household_id = MembershipFactory(user=outsider).household_id

    assert post_image(outsider_client, other_household_id, key=key).status_code == 201


def test_key_reused_in_another_household_does_not_replace_the_image(owner_client, owner, key):
    other_household_id = MembershipFactory(user=owner).household_id

    post_image(owner_client, other_household_id, OTHER_IMAGE, key=key)

    assert get_image_size(owner_client, key) == (64, 48)
