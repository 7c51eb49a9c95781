"""Verification of the tokens that Kakao, Google and Apple sign."""

import hashlib
from dataclasses import dataclass
from typing import Any, Literal

import httpx
from authlib.oauth2.claims import JWTClaims
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError

from dotory.clock import Clock
from dotory.config import Config
from dotory.errors import ApiError, ErrorCode
from dotory.providers.keys import KeyCache
from dotory.providers.schemas import ProviderName

ALGORITHMS = ["RS256"]
LEEWAY_SECONDS = 60


@dataclass(frozen=True)
class Provider:
    issuers: list[str]
    keys_url: str
    # How the nonce appears in the ID token. Google's sign-in library cannot send one.
    nonce_format: Literal["raw", "sha256"] | None


PROVIDERS: dict[ProviderName, Provider] = {
    "kakao": Provider(
        ["https://kauth.kakao.com"], "https://kauth.kakao.com/.well-known/jwks.json", "raw"
    ),
    "google": Provider(
        ["https://accounts.google.com", "accounts.google.com"],
        "https://www.googleapis.com/oauth2/v3/certs",
        None,
    ),
    "apple": Provider(
        ["https://appleid.apple.com"], "https://appleid.apple.com/auth/keys", "sha256"
    ),
}


def build_nonce_claim(provider: Provider, nonce: str) -> str:
    if provider.nonce_format == "sha256":
        return hashlib.sha256(nonce.encode()).hexdigest()
    return nonce


@dataclass(frozen=True)
class ProviderVerifier:
    provider: Provider
    audiences: list[str]
    keys: KeyCache
    clock: Clock

    async def verify_id_token(self, id_token: str, nonce: str | None) -> dict[str, Any]:
        """Return the claims. The caller must still check that `nonce` is issued and unused."""
        # Passing `client_id` would make Authlib refuse Google's Android tokens, whose `azp`
        # differs from `aud`.
        params = {}
        if self.provider.nonce_format is not None:
            # Authlib skips the check for an empty nonce.
            if not nonce:
                raise ApiError(ErrorCode.INVALID_ID_TOKEN)
            params["nonce"] = build_nonce_claim(self.provider, nonce)
        return await self._verify_token(id_token, CodeIDToken, params)

    async def verify_notification(self, payload: str) -> dict[str, Any]:
        return await self._verify_token(payload, JWTClaims, {})

    async def _verify_token(
        self, encoded_token: str, claims_class: type[JWTClaims], params: dict[str, str]
    ) -> dict[str, Any]:
        options: dict[str, Any] = {
            "iss": {"essential": True, "values": self.provider.issuers},
            "aud": {"essential": True, "values": self.audiences},
        }
        try:
            token = await self._verify_signature(encoded_token)
            claims = claims_class(token.claims, token.header, options, params)
            claims.validate(now=int(self.clock().timestamp()), leeway=LEEWAY_SECONDS)
        # joserfc raises TypeError for a header of the wrong JSON type.
        except (JoseError, TypeError, ValueError) as error:
            raise ApiError(ErrorCode.INVALID_ID_TOKEN) from error
        return token.claims

    async def _verify_signature(self, encoded_token: str) -> jwt.Token:
        try:
            return jwt.decode(encoded_token, await self.keys.get_keys(), ALGORITHMS)
        except InvalidKeyIdError:
            # The provider may have rotated its keys.
            return jwt.decode(encoded_token, await self.keys.refresh_keys(), ALGORITHMS)


def get_audiences(config: Config) -> dict[ProviderName, list[str]]:
    """Get the accepted `aud` values of each configured provider."""
    audiences: dict[ProviderName, list[str]] = {}
    if config.kakao:
        audiences["kakao"] = [config.kakao.native_app_key]
    if config.google_web_client_id:
        audiences["google"] = [config.google_web_client_id]
    if config.apple:
        audiences["apple"] = [config.apple.bundle_id, config.apple.services_id]
    return audiences


def create_verifiers(
    config: Config, client: httpx.AsyncClient, clock: Clock
) -> dict[ProviderName, ProviderVerifier]:
    return {
        name: ProviderVerifier(
            PROVIDERS[name], audiences, KeyCache(PROVIDERS[name].keys_url, client, clock), clock
        )
        for name, audiences in get_audiences(config).items()
    }
