"""Decodes the body of a push, within its limits."""

import json
import zlib
from typing import Any, TypedDict

import msgspec
from fastapi import HTTPException, status
from pydantic import ValidationError

from tussock.middleware import BodyTooLargeError
from tussock.sync.parsing import describe_validation_error
from tussock.sync.schemas import PushRequest
from tussock.units import BYTES_PER_MEGABYTE

MAX_PUSH_RECORD_COUNT = 500
MAX_PUSH_BYTES = 20 * BYTES_PER_MEGABYTE
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


class SplitPush(TypedDict):
    deviceId: Any
    records: list[msgspec.Raw]


def decompress_body(body: bytes) -> bytes:
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    decompressed = decompressor.decompress(body, max_length=MAX_PUSH_BYTES + 1)
    if len(decompressed) > MAX_PUSH_BYTES:
        raise BodyTooLargeError(MAX_PUSH_BYTES)
    if not decompressor.eof:
        raise zlib.error("The gzip stream is truncated")
    return decompressed


def split_records(body: bytes) -> PushRequest:
    """Return the request with each record as JSON text, so that each is parsed and judged alone."""
    try:
        return PushRequest.model_validate(msgspec.json.decode(body, type=SplitPush))
    except msgspec.DecodeError:
        # The much slower json module accepts NaN and lone surrogates, which must not fail the
        # other records.
        request = PushRequest.model_validate(json.loads(body))
        request.records = [json.dumps(record).encode() for record in request.records]
        return request


def parse_push_body(body: bytes, is_gzipped: bool) -> PushRequest:
    try:
        request = split_records(decompress_body(body) if is_gzipped else body)
    except ValidationError as error:
        message = describe_validation_error(error)
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, message) from error
    except (ValueError, RecursionError, zlib.error) as error:
        message = "The server could not read this request."
        raise HTTPException(status.HTTP_400_BAD_REQUEST, message) from error
    if len(request.records) > MAX_PUSH_RECORD_COUNT:
        message = f"A push can hold at most {MAX_PUSH_RECORD_COUNT} records."
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, message)
    return request
