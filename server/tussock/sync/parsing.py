"""Validates pushed records one at a time, so that a malformed one blocks no other."""

import re
from typing import Any, SupportsBytes

import pydantic_core
from pydantic import ValidationError

from tussock.surveys.schemas import SurveyPush
from tussock.sync.context import RecordRejectedError
from tussock.sync.record_types import PUSH_RULES
from tussock.sync.schemas import PushResult, RecordPush
from tussock.units import BYTES_PER_MEGABYTE

MAX_VALUES_BYTES = BYTES_PER_MEGABYTE
# Android cannot read a SQLite row above 2 MB, so a larger record would break every phone's pull.
MAX_RECORD_BYTES = 1792 * 1024
# Matches the escape sequence for NUL, but not an escaped backslash followed by "u0000".
NUL_ESCAPE_PATTERN = re.compile(rb"(?<!\\)(\\\\)*\\u0000")


def parse_records(
    record_jsons: list[SupportsBytes],
) -> tuple[dict[int, RecordPush], dict[int, PushResult]]:
    """Return the valid records and the rejections, each by request index."""
    records = {}
    rejections = {}
    seen_keys = set()
    for index, record_json in enumerate(record_jsons):
        try:
            record = parse_record(bytes(record_json))
            if (record.type, record.id) in seen_keys:
                raise RecordRejectedError("It was sent twice in one request.")
            seen_keys.add((record.type, record.id))
            records[index] = record
        except RecordRejectedError as error:
            rejections[index] = PushResult(status="rejected", reason=str(error))
    return records, rejections


def parse_json(record_json: bytes) -> Any:
    """Reject lone surrogates, NaN, and nesting that is too deep to read from the database."""
    try:
        return pydantic_core.from_json(record_json, allow_inf_nan=False)
    except ValueError as error:
        raise RecordRejectedError("It holds a broken character or an invalid value.") from error


def parse_record(record_json: bytes) -> RecordPush:
    raw_record = parse_json(record_json)
    record_type = raw_record.get("type") if isinstance(raw_record, dict) else None
    if not isinstance(record_type, str) or record_type not in PUSH_RULES:
        raise RecordRejectedError("The server does not know this kind of record.")
    try:
        record = PUSH_RULES[record_type].schema.model_validate(raw_record)
    except ValidationError as error:
        raise RecordRejectedError(describe_validation_error(error)) from error
    check_storable(record)
    return record


def describe_validation_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return f"{first_error['msg']} ({location})." if location else f"{first_error['msg']}."


def check_storable(record: RecordPush) -> None:
    """Reject what could not be stored or read back: infinity, NUL and excess size."""
    encoded = record.content_json
    # A number such as 1e999 has overflowed. Parsing again tells it from the word in a string.
    if b"Infinity" in encoded:
        parse_json(encoded)
    if rb"\u0000" in encoded and NUL_ESCAPE_PATTERN.search(encoded):
        raise RecordRejectedError("It holds a null character. Retype any pasted text.")
    if isinstance(record, SurveyPush) and len(record.values_json) > MAX_VALUES_BYTES:
        raise RecordRejectedError("A survey can hold at most 1 MB of answers.")
    if len(encoded) > MAX_RECORD_BYTES:
        raise RecordRejectedError("A record can hold at most 1.75 MB.")
