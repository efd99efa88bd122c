"""Image files for tests."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from hayloft.media.storage import store_image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **save_options)
    return output.getvalue()


def post_image(client, household_id, content=None, **fields):
    file = (BytesIO(encode_image() if content is None else content), "upload.jpg")
    return client.post("/media", data={"householdId": household_id, "file": file, **fields})


def store_test_image(household_id):
    key = uuid4()
    store_image(household_id, key, Image.new("RGB", (8, 8)))
    return key
