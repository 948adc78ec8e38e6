"""Imports every table, so that `metadata` is complete for Alembic."""

from sqlmodel import SQLModel

from pouncer.accounts.models import Account, PurgeJob
from pouncer.auth.models import AuthSession
from pouncer.password_reset.models import PasswordReset
from pouncer.photos.models import PhotoRecord
from pouncer.social.models import SocialGrant, SocialRequest

__all__ = [
    "Account",
    "AuthSession",
    "PasswordReset",
    "PhotoRecord",
    "PurgeJob",
    "SocialGrant",
    "SocialRequest",
    "metadata",
]

metadata = SQLModel.metadata
