from datetime import timedelta
from uuid import UUID

from pouncer.accounts.service import find_account_by_email
from pouncer.config import Settings
from pouncer.database import Database, get_utc_now
from pouncer.mail import send_mail
from pouncer.password_reset.codes import CODE_LIFETIME, generate_code, hash_code
from pouncer.password_reset.models import PasswordReset

MAIL_SUBJECT = "Your Pouncer password reset code"
MAIL_BODY = """\
Enter this code in Pouncer to choose a new password:

{code}

The code works for {lifetime_minutes} minutes from when you asked for it.

If you didn't ask for it, you can ignore this email.
Your password stays the same.
"""


async def send_reset_code(settings: Settings, database: Database, reset_id: UUID) -> None:
    """Mail a code if the reset's email has a password account.

    The code is generated here, so that its plain text never reaches Redis or PostgreSQL.
    """
    code = generate_code()
    async with database.begin_transaction() as session:
        reset = await session.get(PasswordReset, reset_id, with_for_update=True)
        if reset is None or reset.expires_at <= get_utc_now():
            return
        account = await find_account_by_email(session, reset.email)
        if account is None or account.password_hash is None:
            return
        reset.account_id = account.id
        reset.code_hash = hash_code(settings, code)

    body = MAIL_BODY.format(code=code, lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1))
    await send_mail(settings, reset.email, MAIL_SUBJECT, body)
