"""A minimal OpenID provider, and the steps of a sign-in through it."""

import secrets
import time
from base64 import b64encode
from urllib.parse import parse_qsl, urlsplit

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.support.api import EMAIL

CLIENT_ID = "pouncer"
CLIENT_SECRET = "client-secret"
REDIRECT_URI = "pouncer://auth/callback"
CODE_VERIFIER = "v" * 43
APP_STATE = "app-state"
PRIVATE_KEY = rsa.generate_private_key(65537, 2048)


class FakeProvider:
    """Checks the client's credentials, PKCE verifier and redirect URI, as a real provider does."""

    def __init__(self):
        self.url = None
        self.subject = "subject-1"
        self.profile = {"email": EMAIL, "email_verified": True, "name": "Owner"}
        self.id_token_overrides = {}
        self.signing_key = PRIVATE_KEY
        self.has_userinfo_endpoint = True
        self._authorizations = {}
        self.app = FastAPI()
        self.app.get("/discovery")(self._get_discovery)
        self.app.get("/jwks")(self._get_jwks)
        self.app.post("/token")(self._issue_tokens)
        self.app.get("/userinfo")(self._get_userinfo)

    def get_settings(self, **overrides):
        return {
            "display_name": "Example ID",
            "client_id": CLIENT_ID,
            "client_secret": CLIENT_SECRET,
            "discovery_url": f"{self.url}/discovery",
            **overrides,
        }

    def approve(self, authorize_response):
        """Return the callback parameters of a user who consents."""
        authorization = get_redirect_query(authorize_response)
        code = secrets.token_urlsafe()
        self._authorizations[code] = authorization
        return {"code": code, "state": authorization["state"]}

    async def _get_discovery(self):
        document = {
            "issuer": self.url,
            "authorization_endpoint": f"{self.url}/authorize",
            "token_endpoint": f"{self.url}/token",
            "jwks_uri": f"{self.url}/jwks",
            "id_token_signing_alg_values_supported": ["RS256"],
        }
        if self.has_userinfo_endpoint:
            document["userinfo_endpoint"] = f"{self.url}/userinfo"
        return document

    async def _get_jwks(self):
        return {"keys": [jwt.algorithms.RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), True)]}

    async def _get_userinfo(self):
        return {"sub": self.subject, **self.profile}

    async def _issue_tokens(self, request: Request):
        form = await request.form()
        authorization = self._authorizations.pop(form["code"], None)
        basic_credentials = "Basic " + b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
        is_authenticated = (
            request.headers.get("Authorization") == basic_credentials
            or form.get("client_secret") == CLIENT_SECRET
        )
        if not (
            is_authenticated
            and authorization
            and authorization["redirect_uri"] == form["redirect_uri"]
            and authorization["code_challenge"] == create_s256_code_challenge(form["code_verifier"])
        ):
            error = {"error": "invalid_grant", "error_description": f"bad code {form['code']}"}
            return JSONResponse(error, 400)

        tokens = {"access_token": secrets.token_urlsafe(), "token_type": "Bearer"}
        if "openid" in authorization["scope"]:
            tokens["id_token"] = self._sign_id_token(authorization["nonce"])
        return tokens

    def _sign_id_token(self, nonce):
        now = int(time.time())
        claims = {"iss": self.url, "aud": CLIENT_ID, "sub": self.subject, "nonce": nonce}
        claims |= {"iat": now, "exp": now + 300}
        claims |= {} if self.has_userinfo_endpoint else self.profile
        key = jwt.Key.load(self.signing_key, "RS256")
        return jwt.encode(claims | self.id_token_overrides, key, "RS256")


def get_redirect_query(response):
    assert response.status_code == 303
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


async def authorize(client, provider_id="example", redirect_uri=REDIRECT_URI):
    query = {
        "redirectUri": redirect_uri,
        "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
        "state": APP_STATE,
    }
    return await client.get(f"/auth/social/{provider_id}/authorize", params=query)


async def send_callback(client, parameters, provider_id="example"):
    return await client.get(f"/auth/social/{provider_id}/callback", params=parameters)


async def get_app_redirect(client, provider, provider_id="example"):
    """Run the browser's part of a sign-in, and return the query that the app receives."""
    parameters = provider.approve(await authorize(client, provider_id))
    return get_redirect_query(await send_callback(client, parameters, provider_id))


async def redeem_code(client, code, code_verifier=CODE_VERIFIER):
    return await client.post("/auth/social", json={"code": code, "codeVerifier": code_verifier})


async def sign_in_social(client, provider, provider_id="example"):
    redirect = await get_app_redirect(client, provider, provider_id)
    return await redeem_code(client, redirect["code"])
