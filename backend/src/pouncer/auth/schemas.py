from pydantic import Field

from pouncer.accounts.fields import DisplayName, Email, NewPassword, Password
from pouncer.accounts.schemas import User
from pouncer.schemas import ApiModel


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName | None = Field(None, description="Default: the email's local part.")


class LoginRequest(ApiModel):
    email: Email
    password: Password


class AuthResponse(ApiModel):
    token: str = Field(description="A bearer token, valid for 90 days.")
    user: User
