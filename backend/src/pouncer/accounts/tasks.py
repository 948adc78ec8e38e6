import logging

from sqlmodel import col, delete, select

from pouncer.accounts.models import PurgeJob
from pouncer.config import Settings
from pouncer.database import Database
from pouncer.photos.storage import PhotoStorage

logger = logging.getLogger(__name__)


async def run_purge_jobs(settings: Settings, database: Database) -> None:
    """Remove the files of every deleted account. A job that fails stays for the next run."""
    storage = PhotoStorage(settings.photo_directory)
    async with database.open_read_session() as session:
        account_ids = (await session.exec(select(PurgeJob.account_id))).all()
    for account_id in account_ids:
        try:
            storage.delete_account_files(account_id)
        except OSError:
            logger.exception("Purge of account %s failed", account_id)
            continue
        async with database.begin_transaction() as session:
            await session.exec(delete(PurgeJob).where(col(PurgeJob.account_id) == account_id))
