from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from pouncer.accounts.models import Account, PurgeJob
from pouncer.database import Database
from pouncer.errors import ApiError, ErrorCode


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "the token's account has been deleted")


async def find_account_by_email(session: AsyncSession, email: str) -> Account | None:
    return (await session.exec(select(Account).where(Account.email == email))).first()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Return the account, locked against changes and deletion until the transaction ends."""
    account = await session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise AccountDeletedError
    return account


async def insert_account(session: AsyncSession, account: Account) -> bool:
    """Return whether `account` was inserted; its email or social identity may be taken."""
    statement = insert(Account).values(account.model_dump()).on_conflict_do_nothing()
    return (await session.exec(statement)).rowcount == 1


async def build_email_taken_error(session: AsyncSession, email: str | None) -> ApiError:
    owner = await find_account_by_email(session, email) if email else None
    if owner and owner.provider:
        return ApiError(ErrorCode.EMAIL_TAKEN_SOCIAL, "email belongs to a social account")
    return ApiError(ErrorCode.EMAIL_TAKEN_PASSWORD, "email belongs to an account with a password")


async def delete_account(database: Database, account_id: UUID) -> None:
    """Delete the account's rows by cascade, and record the purge job in the same transaction."""
    async with database.begin_transaction() as session:
        await session.delete(await lock_account(session, account_id))
        session.add(PurgeJob(account_id=account_id))
