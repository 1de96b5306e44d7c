"""Streams an upload to disk.

FastAPI's own form parsing stores the whole body before authentication or any size check runs.
"""

from pathlib import Path
from typing import BinaryIO

from fastapi import HTTPException, Request, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from tussock.media.kinds import check_file_size
from tussock.media.schemas import UploadFields

FILE_FIELD_NAME = "file"
# The most that a body may hold besides the file: boundaries, part headers and the other fields.
MAX_OVERHEAD_BYTES = 16 * 1024


def build_invalid_upload_error(reason: str) -> HTTPException:
    return HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, f"This upload {reason}.")


class UploadParser:
    """Writes the file part to output and keeps the other parts in fields."""

    def __init__(self, boundary: bytes, content_length: int, output: BinaryIO) -> None:
        self.content_length = content_length
        self.output = output
        self.fields: dict[str, str] = {}
        self.is_complete = False
        self.part_name = ""
        self.header_value = b""
        self.overhead_bytes = 0
        self.parser = MultipartParser(
            boundary,
            {
                "on_header_value": self.append_header_value,
                "on_header_end": self.end_header,
                "on_part_data": self.append_part_data,
                "on_part_end": self.end_part,
                "on_end": self.end_body,
            },
        )

    def count_overhead(self, byte_count: int) -> None:
        self.overhead_bytes += byte_count
        if self.overhead_bytes > MAX_OVERHEAD_BYTES:
            raise build_invalid_upload_error("has fields that are too long")

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.count_overhead(end - start)
        self.header_value += data[start:end]

    def end_header(self) -> None:
        disposition, options = parse_options_header(self.header_value)
        self.header_value = b""
        if disposition == b"form-data":
            self.part_name = options.get(b"name", b"").decode("latin-1")
            if self.part_name in self.fields:
                raise build_invalid_upload_error("repeats a field")
            self.fields[self.part_name] = ""

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.part_name == FILE_FIELD_NAME:
            received_bytes = self.output.tell() + end - start
            declared_bytes = self.content_length - MAX_OVERHEAD_BYTES
            check_file_size(self.fields.get("kind", ""), max(received_bytes, declared_bytes))
            self.output.write(data[start:end])
        else:
            self.count_overhead(end - start)
            text = data[start:end].decode("latin-1")
            self.fields[self.part_name] = self.fields.get(self.part_name, "") + text

    def end_part(self) -> None:
        self.part_name = ""

    def end_body(self) -> None:
        self.is_complete = True


def validate_fields(fields: dict[str, str]) -> UploadFields:
    if FILE_FIELD_NAME not in fields:
        raise build_invalid_upload_error("has no file")
    try:
        return UploadFields.model_validate({name: text for name, text in fields.items() if text})
    except ValidationError as error:
        field_name = error.errors()[0]["loc"][0]
        raise build_invalid_upload_error(f"has no valid {field_name}") from error


async def receive_upload(request: Request, output_path: Path) -> UploadFields:
    """Write the request's file to output_path, and return its other fields."""
    _, options = parse_options_header(request.headers.get("content-type"))
    if b"boundary" not in options:
        raise build_invalid_upload_error("is not multipart/form-data")
    content_length = int(request.headers.get("content-length", 0))
    incomplete_error = HTTPException(status.HTTP_400_BAD_REQUEST, "This upload arrived incomplete.")
    with await run_in_threadpool(lambda: output_path.open("wb")) as output:
        try:
            upload = UploadParser(options[b"boundary"], content_length, output)
            async for chunk in request.stream():
                await run_in_threadpool(upload.parser.write, chunk)
        except (ClientDisconnect, FormParserError) as error:
            raise incomplete_error from error
        # The kind, and so the limit, may have followed the file.
        check_file_size(upload.fields.get("kind", ""), output.tell())
    if not upload.is_complete:
        raise incomplete_error
    return validate_fields(upload.fields)
