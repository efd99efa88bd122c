"""Image files, stored as MEDIA_DIRECTORY/<household id>/<key>.<variant>.jpg.

Each household has its own key namespace, so naming another household's key reaches no file.
"""

import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app
from PIL import Image

from hayloft.media.images import create_thumbnail, encode_jpeg

UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


class Variant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_media_directory() -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"]).absolute()


def get_household_directory(household_id: UUID) -> Path:
    return get_media_directory() / str(household_id)


def list_stored_household_ids() -> list[UUID]:
    return [UUID(path.name) for path in get_media_directory().glob(UUID_GLOB)]


def get_image_path(household_id: UUID, key: UUID, variant: Variant = Variant.FULL) -> Path:
    return get_household_directory(household_id) / f"{key}.{variant}.jpg"


def find_image_path(household_ids: Iterable[UUID], key: UUID, variant: Variant) -> Path | None:
    """Return the earliest upload of `key`, so that a reuse in another household cannot mask it."""
    paths = (get_image_path(household_id, key, variant) for household_id in household_ids)
    return min(filter(Path.exists, paths), key=lambda path: path.stat().st_mtime_ns, default=None)


def store_image(household_id: UUID, key: UUID, image: Image.Image) -> None:
    get_household_directory(household_id).mkdir(parents=True, exist_ok=True)
    thumbnail_path = get_image_path(household_id, key, Variant.THUMBNAIL)
    _write_atomically(thumbnail_path, encode_jpeg(create_thumbnail(image)))
    # The full image is written last, because its presence marks the upload as complete.
    _write_atomically(get_image_path(household_id, key), encode_jpeg(image))


def delete_images(household_id: UUID, keys: Iterable[UUID]) -> None:
    for key in keys:
        for variant in Variant:
            get_image_path(household_id, key, variant).unlink(missing_ok=True)


def delete_household_directory(household_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_household_directory(household_id))


def _write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
