"""Limits wrong passwords for each e-mail address, across all server processes.

An address without an account is counted like any other, so a refusal reveals nothing.
"""

from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select
from starlette import status
from starlette.exceptions import HTTPException

from tussock.accounts.models import PasswordFailureCounter
from tussock.accounts.tokens import hash_text

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


def lock_failure_counter(session: Session, email: str) -> PasswordFailureCounter:
    """Return the counter of email. It is locked until commit, so parallel attempts all count."""
    now = datetime.now(UTC)
    # The address is hashed because users sometimes type their password in its place.
    email_hash = hash_text(email)
    session.exec(
        insert(PasswordFailureCounter)
        .values(email_hash=email_hash, failure_count=0, expires_at=now)
        # Unlike DO NOTHING, DO UPDATE locks an existing row.
        .on_conflict_do_update(index_elements=["email_hash"], set_={"email_hash": email_hash})
    )
    counter = session.get_one(PasswordFailureCounter, email_hash)
    if counter.expires_at <= now:
        counter.failure_count = 0
        counter.expires_at = now + FAILURE_WINDOW
    return counter


def check_failure_limit(counter: PasswordFailureCounter) -> None:
    if counter.failure_count < MAX_FAILURE_COUNT:
        return
    wait_seconds = ceil((counter.expires_at - datetime.now(UTC)).total_seconds())
    raise HTTPException(
        status.HTTP_429_TOO_MANY_REQUESTS,
        f"Too many wrong passwords. Try again in {ceil(wait_seconds / 60)} min, "
        "or ask your admin to reset your password.",
        headers={"Retry-After": str(wait_seconds)},
    )


def commit_failure(session: Session, counter: PasswordFailureCounter) -> None:
    """Count a wrong password and end the transaction, which the error response would roll back."""
    counter.failure_count += 1
    delete_expired_counters(session)
    session.commit()


def clear_failures(session: Session, email: str) -> None:
    session.delete(lock_failure_counter(session, email))


def delete_expired_counters(session: Session) -> None:
    email_hash = col(PasswordFailureCounter.email_hash)
    expired_hashes = (
        select(email_hash)
        .where(PasswordFailureCounter.expires_at <= datetime.now(UTC))
        # Waiting for another request's counter while holding this one could deadlock.
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(PasswordFailureCounter).where(email_hash.in_(expired_hashes)))
