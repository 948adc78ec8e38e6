from typing import Annotated

from pydantic import AfterValidator, Field

from pouncer.accounts.fields import Email, NewPassword
from pouncer.password_reset.codes import normalize_code
from pouncer.schemas import ApiModel

ResetCode = Annotated[
    str,
    Field(max_length=32, description="The mailed 8 digits.", examples=["12345678"]),
    AfterValidator(normalize_code),
]


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: ResetCode
    password: NewPassword
