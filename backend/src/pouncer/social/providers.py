"""The server's side of OAuth 2 and OpenID Connect, for any configured provider."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from typing import Any

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App

from pouncer.accounts.fields import choose_display_name, normalize_email
from pouncer.config import Settings

PROVIDER_TIMEOUT_SECONDS = 8
# authlib creates an HTTP client for each request. Loading the CA certificates every time would
# block the event loop for about 40 ms.
SSL_CONTEXT = httpx2.create_ssl_context()


class ProviderError(Exception):
    """The provider is unreachable, rejected the request or sent an invalid response."""


@dataclass(frozen=True)
class Authorization:
    url: str
    state: str
    code_verifier: str
    nonce: str | None


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str | None
    display_name: str


@contextmanager
def translate_provider_errors() -> Iterator[None]:
    # The message omits the provider's error description, which can quote the authorization code.
    try:
        yield
    except AuthlibBaseError as error:
        raise ProviderError(error.error) from error
    except (httpx2.HTTPError, RuntimeError, ValueError) as error:
        raise ProviderError(type(error).__name__) from error


class OAuthProvider:
    def __init__(self, provider_id: str, settings: Settings) -> None:
        self.id = provider_id
        self.settings = settings.oauth_providers[provider_id]
        self._callback_url = settings.build_public_url(f"/auth/social/{provider_id}/callback")
        urls = self.settings.model_dump(mode="json")
        self._client: StarletteOAuth2App = OAuth().register(
            provider_id,
            client_id=self.settings.client_id,
            client_secret=self.settings.client_secret.get_secret_value(),
            server_metadata_url=urls["discovery_url"],
            authorize_url=urls["authorize_url"],
            access_token_url=urls["token_url"],
            userinfo_endpoint=urls["userinfo_url"],
            client_kwargs={
                "scope": self.settings.scope,
                "code_challenge_method": "S256",
                "token_endpoint_auth_method": self.settings.token_auth_method,
                "timeout": PROVIDER_TIMEOUT_SECONDS,
                "verify": SSL_CONTEXT,
            },
        )

    async def create_authorization(self) -> Authorization:
        uses_form_post = self.settings.response_mode == "form_post"
        parameters = {"response_mode": "form_post"} if uses_form_post else {}
        with translate_provider_errors():
            result = await self._client.create_authorization_url(self._callback_url, **parameters)
        return Authorization(
            result["url"], result["state"], result["code_verifier"], result.get("nonce")
        )

    async def fetch_identity(self, code: str, code_verifier: str, nonce: str | None) -> Identity:
        with translate_provider_errors():
            token = await self._client.fetch_access_token(
                self._callback_url, code=code, code_verifier=code_verifier
            )
            claims: dict[str, Any] = {}
            if nonce:
                # authlib checks the subject of the userinfo response against token["userinfo"].
                token["userinfo"] = await self._client.parse_id_token(token, nonce)
                claims.update(token["userinfo"] or {})
            if self._client.server_metadata.get("userinfo_endpoint"):
                claims.update(await self._client.userinfo(token=token))
        return self._parse_identity(claims)

    def _parse_identity(self, claims: Mapping[str, Any]) -> Identity:
        subject = claims.get(self.settings.subject_claim)
        if subject in (None, ""):
            raise ProviderError(f"response has no {self.settings.subject_claim!r} claim")
        email = self._parse_verified_email(claims)
        display_name = choose_display_name(claims.get("name"), email)
        return Identity(str(subject), email, display_name or f"{self.settings.display_name} user")

    def _parse_verified_email(self, claims: Mapping[str, Any]) -> str | None:
        # Apple sends the claim as a string.
        if claims.get("email_verified", self.settings.assume_email_verified) in (True, "true"):
            with suppress(ValueError):
                return normalize_email(claims.get("email") or "")
        return None
