from typing import Literal

from pydantic import BaseModel, Field

from pouncer.schemas import ApiModel

# The unreserved URL characters, which RFC 7636 also prescribes for a code verifier.
URL_SAFE_PATTERN = r"^[A-Za-z0-9._~-]*$"


class Provider(ApiModel):
    id: str
    display_name: str


class AuthorizeQuery(ApiModel):
    redirect_uri: str = Field(examples=["pouncer://auth/callback"])
    code_challenge: str = Field(
        pattern=r"^[A-Za-z0-9_-]{43}$",
        description="The unpadded base64url SHA-256 of the PKCE code verifier (method S256).",
    )
    state: str | None = Field(
        None, max_length=256, pattern=URL_SAFE_PATTERN, description="Returned in the redirect."
    )


class CallbackParameters(BaseModel):
    state: str = Field(max_length=256, pattern=URL_SAFE_PATTERN)
    code: str | None = None
    error: str | None = None


class SocialRedirect(ApiModel):
    """The query of the redirect to the app. It has either `code` or `error`."""

    code: str | None = None
    error: Literal["access_denied", "provider_error"] | None = None
    state: str | None = None


class SocialSignInRequest(ApiModel):
    code: str = Field(max_length=128)
    code_verifier: str = Field(min_length=43, max_length=128, pattern=URL_SAFE_PATTERN)
