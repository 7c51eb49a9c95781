from dev.config import APPLE_CONFIG, KAKAO_CONFIG
from dotory.config import Config


def build_config(database_url):
    """Production's defaults, including its attempt limits, with cheap hashing."""
    return Config(
        database_url=database_url,
        session_secret="0123456789abcdef" * 4,
        operator_name="Test operator",
        operator_email="privacy@dotory.example",
        log_level="INFO",
        bcrypt_rounds=4,
        kakao=KAKAO_CONFIG,
        google_web_client_id="test-google-client",
        apple=APPLE_CONFIG,
    )
