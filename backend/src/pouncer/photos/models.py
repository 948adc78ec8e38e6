from datetime import datetime
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel, UniqueConstraint


class PhotoRecord(SQLModel, table=True):
    """A stored photo, or its tombstone, which keeps only the id and the revisions."""

    __tablename__ = "photo"
    __table_args__ = (
        UniqueConstraint("account_id", "revision"),
        UniqueConstraint("account_id", "replaced_revision"),
    )

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    # In a tombstone, the revision of the upload, which a phone may still send as sinceRevision.
    replaced_revision: int | None = Field(default=None, sa_type=BigInteger)
    is_deleted: bool = False
    pet_id: UUID | None = None
    taken_at: datetime | None = None
    content_type: str | None = None
    byte_count: int = 0
