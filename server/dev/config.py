from pathlib import Path

from joserfc.jwk import ECKey
from pydantic import FilePath, HttpUrl, SecretStr

from dotory.config import AppleConfig, BannerConfig, Config, KakaoConfig

WIDE_ATTEMPT_LIMIT = 1_000_000

KAKAO_CONFIG = KakaoConfig(native_app_key="dev-kakao-app", admin_key=SecretStr("dev-kakao-admin"))
APPLE_CONFIG = AppleConfig(
    bundle_id="dev.dotory.app",
    services_id="dev.dotory.web",
    redirect_uri="https://dotory.example/apple",
    team_id="DEVTEAM",
    key_id="DEVKEY",
    private_key=SecretStr(ECKey.generate_key("P-256").as_pem(private=True).decode()),
    token_encryption_key=SecretStr("A" * 43 + "="),
)


class SampleBannerConfig(BannerConfig):
    """Setting any one BANNER_* variable turns the banner on; the others default to a sample."""

    image_path: FilePath = Path(__file__).with_name("sample_banner.png")
    link_url: HttpUrl = HttpUrl("https://dotory.example/sample-banner")
    alt_text: str = "Sample banner"


class DevelopmentConfig(Config):
    database_url: str = "postgresql:///dotory_dev"
    # Fixed, so that processes accept each other's tokens and sessions survive a restart.
    session_secret: SecretStr = SecretStr("development-secret-that-production-refuses")
    operator_name: str = "Dotory"
    operator_email: str = "privacy@dotory.example"
    max_attempts_per_login_and_address: int = WIDE_ATTEMPT_LIMIT
    max_attempts_per_login: int = WIDE_ATTEMPT_LIMIT
    max_attempts_per_address: int = WIDE_ATTEMPT_LIMIT
    kakao: KakaoConfig | None = KAKAO_CONFIG
    google_web_client_id: str | None = "dev-google-web-client"
    apple: AppleConfig | None = APPLE_CONFIG
    banner: SampleBannerConfig | None = None
