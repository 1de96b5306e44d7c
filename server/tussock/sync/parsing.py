"""Validates pushed records one at a time, so that a malformed one blocks no other."""

import re
from typing import Any

import pydantic_core
from pydantic import ValidationError

from tussock.sync.context import RecordRejectedError
from tussock.sync.record_types import PUSH_RULES
from tussock.sync.schemas import RecordPush

# Matches the escape sequence for NUL, but not an escaped backslash followed by "u0000".
NUL_ESCAPE_PATTERN = re.compile(rb"(?<!\\)(\\\\)*\\u0000")


def parse_record(raw_record: Any) -> RecordPush:
    record_type = raw_record.get("type") if isinstance(raw_record, dict) else None
    if not isinstance(record_type, str) or record_type not in PUSH_RULES:
        raise RecordRejectedError("The server does not know this kind of record.")
    check_storable(raw_record)
    try:
        return PUSH_RULES[record_type].schema.model_validate(raw_record)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        raise RecordRejectedError(f"{first_error['msg']} ({location}).") from error


def check_storable(raw_record: dict[str, Any]) -> None:
    """Reject NUL, lone surrogates, NaN and Infinity, which PostgreSQL refuses."""
    try:
        encoded = pydantic_core.to_json(raw_record)
        if b"NaN" in encoded or b"Infinity" in encoded:
            pydantic_core.from_json(encoded, allow_inf_nan=False)
    except ValueError as error:
        raise RecordRejectedError("It holds a broken character or an invalid number.") from error
    if rb"\u0000" in encoded and NUL_ESCAPE_PATTERN.search(encoded):
        raise RecordRejectedError("It holds a null character. Retype any pasted text.")
