"""Kakao, Google and Apple in this process: a token issuer and the endpoints the server calls."""

import json
from dataclasses import dataclass
from typing import Any
from urllib.parse import parse_qsl

import httpx
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dotory.clock import Clock
from dotory.config import Config
from dotory.providers import apple, kakao
from dotory.providers.schemas import ProviderName
from dotory.providers.verification import PROVIDERS, build_nonce_claim, get_audiences

ID_TOKEN_LIFETIME_SECONDS = 600
KEY_URLS = {provider.keys_url for provider in PROVIDERS.values()}


def generate_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


@dataclass
class ProviderStandIn:
    config: Config
    clock: Clock
    signing_key: RSAKey

    def build_claims(
        self, provider: ProviderName, subject: str, nonce: str | None
    ) -> dict[str, Any]:
        issued_at = int(self.clock().timestamp())
        claims = {
            "iss": PROVIDERS[provider].issuers[0],
            "aud": get_audiences(self.config)[provider][0],
            "sub": subject,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
        }
        if provider == "google":
            claims["azp"] = "dev-google-android-client"
        elif nonce is not None:
            claims["nonce"] = build_nonce_claim(PROVIDERS[provider], nonce)
        return claims

    def build_notification_claims(self, event_type: str, subject: str) -> dict[str, Any]:
        """Build the claims of an Apple server-to-server notification."""
        claims = self.build_claims("apple", subject, nonce=None)
        event = {"type": event_type, "sub": claims.pop("sub"), "event_time": claims["iat"] * 1000}
        return {**claims, "events": json.dumps(event)}

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode({"alg": "RS256", "kid": self.signing_key.kid}, claims, self.signing_key)

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        """Answer for the provider at `request.url`. Pass this to `httpx.MockTransport`."""
        url = str(request.url)
        form = dict(parse_qsl(request.content.decode()))
        if url in KEY_URLS:
            return httpx.Response(200, json=KeySet([self.signing_key]).as_dict(private=False))
        if url == apple.TOKEN_URL:
            return httpx.Response(200, json={"refresh_token": f"refresh-{form['code']}"})
        if url == apple.REVOKE_URL:
            return httpx.Response(200)
        if url == kakao.UNLINK_URL:
            return httpx.Response(200, json={"id": form["target_id"]})
        return httpx.Response(404)
