"""Photo files on disk.

staging/<random name>                  an upload in progress
accounts/<account id>/<id>             the uploaded bytes
accounts/<account id>/<id>.thumbnail   a JPEG
"""

import asyncio
import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

COPY_CHUNK_BYTES = 1024**2
STAGED_FILE_MAX_AGE_SECONDS = 3600


def get_thumbnail_path(photo_path: Path) -> Path:
    return photo_path.with_suffix(".thumbnail")


def sync_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def delete_photo_files(photo_path: Path) -> None:
    for path in (photo_path, get_thumbnail_path(photo_path)):
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


class PhotoStorage:
    def __init__(self, root_directory: Path) -> None:
        self._staging_directory = root_directory / "staging"
        self._accounts_directory = root_directory / "accounts"

    def create_directories(self) -> None:
        for directory in (self._staging_directory, self._accounts_directory):
            directory.mkdir(mode=0o770, parents=True, exist_ok=True)

    def get_photo_path(self, account_id: UUID, photo_id: UUID) -> Path:
        return self._accounts_directory / str(account_id) / str(photo_id)

    @asynccontextmanager
    async def stage_photo(self, upload: UploadFile, thumbnail: bytes) -> AsyncIterator[Path]:
        """Write both files durably. They are deleted on exit unless `commit_photo` moved them."""
        staged_path = self._staging_directory / uuid4().hex
        try:
            await upload.seek(0)
            async with aiofiles.open(staged_path, "wb") as photo_file:
                while chunk := await upload.read(COPY_CHUNK_BYTES):
                    await photo_file.write(chunk)
            async with aiofiles.open(get_thumbnail_path(staged_path), "wb") as thumbnail_file:
                await thumbnail_file.write(thumbnail)
            await asyncio.to_thread(sync_to_disk, staged_path, get_thumbnail_path(staged_path))
            yield staged_path
        finally:
            await delete_photo_files(staged_path)

    async def commit_photo(self, staged_path: Path, account_id: UUID, photo_id: UUID) -> None:
        photo_path = self.get_photo_path(account_id, photo_id)

        def move_files() -> None:
            photo_path.parent.mkdir(exist_ok=True)
            staged_path.replace(photo_path)
            get_thumbnail_path(staged_path).replace(get_thumbnail_path(photo_path))
            sync_to_disk(photo_path.parent, self._accounts_directory)

        # One thread call, because the caller holds a row lock and a connection meanwhile.
        await asyncio.to_thread(move_files)

    def delete_account_files(self, account_id: UUID) -> None:
        # Fails if the volume is not mounted, instead of reporting an empty purge as complete.
        self._accounts_directory.stat()
        account_directory = self._accounts_directory / str(account_id)
        if account_directory.exists():
            shutil.rmtree(account_directory)

    def delete_stale_staged_files(self) -> None:
        for path in self._staging_directory.iterdir():
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < time.time() - STAGED_FILE_MAX_AGE_SECONDS:
                    path.unlink()
