"""Receipts, which let any phone give back a version that a restored backup lacks.

A receipt is "<checkpoint>/<HMAC of the version>". Without the HMAC, the server would have to
take a phone's word that a survey had been approved, or that a colleague had written it.
"""

import hmac
from base64 import urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

import pydantic_core

from tussock.schemas import format_timestamp
from tussock.sync.clock import stamp_rows
from tussock.sync.context import PushContext
from tussock.sync.models import SyncedRow
from tussock.sync.schemas import RecordPush

DIGEST_BYTES = 15


def build_receipt(signing_key: bytes, checkpoint: str, record: RecordPush, history: Any) -> str:
    """Return the receipt of record. history is a survey's, and None for other record types."""
    message = pydantic_core.to_json([checkpoint, history]) + record.content_json
    digest = hmac.digest(signing_key, message, "sha256")[:DIGEST_BYTES]
    return f"{checkpoint}/{urlsafe_b64encode(digest).decode()}"


def get_receipt_checkpoint(receipt: str) -> str:
    return receipt.partition("/")[0]


def verify_receipt(signing_key: bytes, record: RecordPush, receipt: str) -> bool:
    history = getattr(record, "history", None)
    expected = build_receipt(signing_key, get_receipt_checkpoint(receipt), record, history)
    return hmac.compare_digest(expected, receipt)


def save_with_receipts(
    context: PushContext, record_type: str, schema: type[RecordPush], rows: Sequence[SyncedRow]
) -> None:
    """Save rows that the server created or changed as a consequence of a push."""
    stamp_rows(context.session, context.user.org_id, rows)
    for row in rows:
        record = schema.model_construct(type=record_type, **row.model_dump())
        checkpoint = format_timestamp(rows[-1].synced_at)
        history = getattr(row, "history", None)
        row.receipt = build_receipt(context.signing_key, checkpoint, record, history)
    context.session.flush()
