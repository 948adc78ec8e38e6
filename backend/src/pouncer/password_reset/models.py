from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from pouncer.database import get_utc_now


class PasswordReset(SQLModel, table=True):
    """One reset request.

    An unknown email also gets a row, so that limits and timing do not reveal which emails have an
    account. The worker sets `account_id` and `code_hash` when it mails a code.
    """

    __tablename__ = "password_reset"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    account_id: UUID | None = Field(
        default=None, foreign_key="account.id", ondelete="CASCADE", index=True
    )
    code_hash: str | None = None
    attempt_count: int = 0
    created_at: datetime = Field(default_factory=get_utc_now)
    expires_at: datetime
