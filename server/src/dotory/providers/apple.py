"""Apple's token endpoints. A grant is a refresh token with the client ID that obtained it."""

from datetime import datetime, timedelta

import httpx
import jwt
from cryptography.fernet import Fernet
from pydantic import BaseModel

from dotory.config import AppleConfig

AUDIENCE = "https://appleid.apple.com"
TOKEN_URL = "https://appleid.apple.com/auth/token"
REVOKE_URL = "https://appleid.apple.com/auth/revoke"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class Grant(BaseModel):
    client_id: str
    refresh_token: str


def build_client_credentials(config: AppleConfig, client_id: str, now: datetime) -> dict[str, str]:
    claims = {
        "iss": config.team_id,
        "sub": client_id,
        "aud": AUDIENCE,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(config.private_key.get_secret_value(), "ES256")
    client_secret = jwt.encode(claims, key, headers={"kid": config.key_id})
    return {"client_id": client_id, "client_secret": client_secret}


def create_cipher(config: AppleConfig) -> Fernet:
    return Fernet(config.token_encryption_key.get_secret_value())


async def fetch_encrypted_grant(
    client: httpx.AsyncClient, config: AppleConfig, client_id: str, code: str, now: datetime
) -> bytes:
    form = {
        **build_client_credentials(config, client_id, now),
        "grant_type": "authorization_code",
        "code": code,
    }
    # Only Android's web flow has a redirect URI in its authorization request.
    if client_id == config.services_id:
        form["redirect_uri"] = config.redirect_uri
    response = (await client.post(TOKEN_URL, data=form)).raise_for_status()
    grant = Grant(client_id=client_id, refresh_token=response.json().get("refresh_token"))
    return create_cipher(config).encrypt(grant.model_dump_json().encode())


async def revoke_grant(
    client: httpx.AsyncClient, config: AppleConfig, encrypted_grant: bytes, now: datetime
) -> None:
    grant = Grant.model_validate_json(create_cipher(config).decrypt(encrypted_grant))
    form = {
        **build_client_credentials(config, grant.client_id, now),
        "token": grant.refresh_token,
        "token_type_hint": "refresh_token",
    }
    (await client.post(REVOKE_URL, data=form)).raise_for_status()
