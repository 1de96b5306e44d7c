"""Request body limits and the request log."""

import logging
from time import perf_counter
from urllib.parse import quote

from fastapi import HTTPException, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tussock.units import BYTES_PER_MEGABYTE

DEFAULT_MAX_BODY_BYTES = BYTES_PER_MEGABYTE

request_logger = logging.getLogger("tussock.requests")


class BodyTooLargeError(HTTPException):
    def __init__(self, max_bytes: int) -> None:
        message = f"A request can hold at most {max_bytes // BYTES_PER_MEGABYTE} MB."
        super().__init__(status.HTTP_413_CONTENT_TOO_LARGE, message)


class BodyLimitMiddleware:
    """Refuses an oversized body with a message that names the limit, as Starlette's does not."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: dict[str, int | None]) -> None:
        """A limit of None marks a path whose route bounds its own body."""
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = self.max_bytes_by_path.get(scope.get("path", ""), DEFAULT_MAX_BODY_BYTES)
        if scope["type"] != "http" or max_bytes is None:
            await self.app(scope, receive, send)
            return
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class RequestLogMiddleware:
    """Logs one line for each request, without its query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = perf_counter()
        status_code = status.HTTP_500_INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration_ms = (perf_counter() - started_at) * 1000
            # Quoting keeps a line break in the path from forging a log line.
            path = quote(scope["path"])
            request_logger.info("%s %s %d %.0f ms", scope["method"], path, status_code, duration_ms)
