from fastapi.responses import FileResponse

from tussock.units import BYTES_PER_MEGABYTE


class LargeFileResponse(FileResponse):
    # Each chunk is read in a worker thread, and at the default 64 KB that handoff limits the speed.
    chunk_size = BYTES_PER_MEGABYTE
