from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, CheckConstraint, Field, SQLModel, UniqueConstraint

from pouncer.database import get_utc_now


class Account(SQLModel, table=True):
    """An email account has a `password_hash`; a social account has a `provider` and `subject`."""

    __table_args__ = (
        UniqueConstraint("provider", "subject"),
        CheckConstraint("(password_hash IS NULL) <> (subject IS NULL)", name="one_sign_in_method"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(unique=True)
    display_name: str
    password_hash: str | None = Field(default=None, repr=False)
    provider: str | None = None
    subject: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)
    photo_revision: int = Field(default=0, sa_type=BigInteger)
    photo_byte_count: int = Field(default=0, sa_type=BigInteger)


class PurgeJob(SQLModel, table=True):
    """A deleted account whose photo files are still to be removed."""

    __tablename__ = "purge_job"

    account_id: UUID = Field(primary_key=True)
    created_at: datetime = Field(default_factory=get_utc_now)
