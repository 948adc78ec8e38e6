from datetime import datetime

from sqlmodel import Field, SQLModel


class SocialRequest(SQLModel, table=True):
    """A sign-in that is waiting for the provider's callback.

    It is a row instead of a cookie, because a `form_post` callback carries no SameSite=Lax cookie.
    The app's PKCE challenge binds the result to the phone that started the sign-in.
    """

    __tablename__ = "social_request"

    state: str = Field(primary_key=True)
    provider: str
    nonce: str | None
    provider_code_verifier: str
    app_redirect_uri: str
    app_code_challenge: str
    app_state: str | None
    expires_at: datetime


class SocialGrant(SQLModel, table=True):
    """An identity that the provider confirmed, waiting for the app to redeem its one-time code."""

    __tablename__ = "social_grant"

    code_hash: str = Field(primary_key=True)
    app_code_challenge: str
    provider: str
    subject: str
    email: str | None
    display_name: str
    expires_at: datetime
