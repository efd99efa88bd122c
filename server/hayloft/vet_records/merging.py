"""Merges an edit's lists with the stored ones, so that it drops no item that another edit added."""

import re
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from hayloft.api.schemas import to_camel_case
from hayloft.vet_records.models import VetRecord
from hayloft.vet_records.schemas import MAX_ATTACHMENT_COUNT, MAX_ITEM_COUNT, MAX_OCR_TEXT_LENGTH

# `ocr_text` holds one page per attachment, in the order of `attachment_keys`.
PAGE_SEPARATOR = "\n---\n"
PAGE_SEPARATOR_PATTERN = re.compile(r"^---$", re.MULTILINE)


def merge_changes(record: VetRecord, changes: dict[str, Any]) -> dict[str, Any]:
    """Return `changes` without `previous_lists`, and with each list that it names merged."""
    merged = dict(changes)
    previous_lists = merged.pop("previous_lists", {})
    for name in previous_lists.keys() & changes.keys():
        merged[name] = _merge_lists(previous_lists[name], changes[name], getattr(record, name))
        _validate_length(name, merged[name])

    if merged.get("attachment_keys") != changes.get("attachment_keys"):
        pages = _split_pages(record.attachment_keys, record.ocr_text)
        pages |= _split_pages(changes["attachment_keys"], changes.get("ocr_text"))
        merged["ocr_text"] = _join_pages([pages.get(key, "") for key in merged["attachment_keys"]])
    return merged


def _merge_lists(previous: list[Any], edited: list[Any], stored: list[Any]) -> list[Any]:
    """Merge two edits of `previous`. `edited` wins for an item that both changed."""
    retained = [item for item in edited if item in stored or item not in previous]
    retained_ids = [_get_item_id(item) for item in retained]
    return retained + [
        item for item in stored if item not in previous and _get_item_id(item) not in retained_ids
    ]


def _get_item_id(item: object) -> object:
    return item.get("id", item) if isinstance(item, dict) else item


def _validate_length(name: str, items: list[Any]) -> None:
    max_count = MAX_ATTACHMENT_COUNT if name == "attachment_keys" else MAX_ITEM_COUNT
    if len(items) > max_count:
        message = f"Must have at most {max_count} items after merging, got {len(items)}."
        raise ValidationError(message, to_camel_case(name))


def _split_pages(attachment_keys: list[UUID], ocr_text: str | None) -> dict[UUID, str]:
    pages = map(str.strip, PAGE_SEPARATOR_PATTERN.split(ocr_text or ""))
    return {key: page for key, page in zip(attachment_keys, pages, strict=False) if page}


def _join_pages(pages: list[str]) -> str | None:
    return PAGE_SEPARATOR.join(pages)[:MAX_OCR_TEXT_LENGTH].strip() if any(pages) else None
