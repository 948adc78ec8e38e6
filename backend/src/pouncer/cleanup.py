from datetime import timedelta

import limits
from sqlmodel import col, delete

from pouncer.auth.models import AuthSession
from pouncer.config import Settings
from pouncer.database import Database, get_utc_now
from pouncer.password_reset.models import PasswordReset
from pouncer.photos.storage import PhotoStorage
from pouncer.social.models import SocialGrant, SocialRequest


async def delete_expired_data(settings: Settings, database: Database) -> None:
    """Delete expired rows, and staged files that a killed server process left behind."""
    now = get_utc_now()
    # An expired reset still counts toward the rate limit until the end of its window.
    reset_window = timedelta(seconds=limits.parse(settings.password_reset_rate_limit).get_expiry())
    async with database.begin_transaction() as session:
        for table in (AuthSession, SocialRequest, SocialGrant):
            await session.exec(delete(table).where(col(table.expires_at) < now))
        await session.exec(
            delete(PasswordReset).where(col(PasswordReset.expires_at) < now - reset_window)
        )
    PhotoStorage(settings.photo_directory).delete_stale_staged_files()
