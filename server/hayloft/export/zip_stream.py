"""Writes a ZIP archive incrementally, without holding it in memory or on disk."""

from collections.abc import Iterable, Iterator
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from hayloft.clock import get_current_time

# A file's name in the archive, and its content in chunks.
ZipEntry = tuple[str, Iterable[bytes]]


class OutputBuffer:
    """A file object without `seek`, to which ZipFile only ever appends."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None: ...

    def close(self) -> None: ...

    def take_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def generate_zip(entries: Iterable[ZipEntry]) -> Iterator[bytes]:
    buffer = OutputBuffer()
    with ZipFile(buffer, "w") as archive:
        for name, chunks in entries:
            with archive.open(_create_entry_info(name), "w") as file:
                for chunk in chunks:
                    file.write(chunk)
                    yield buffer.take_bytes()
    yield buffer.take_bytes()


def _create_entry_info(name: str) -> ZipInfo:
    info = ZipInfo(name, get_current_time().timetuple()[:6])
    # Images are deflated too: Java's ZipInputStream rejects a stored entry in a streamed archive.
    info.compress_type = ZIP_DEFLATED
    return info
