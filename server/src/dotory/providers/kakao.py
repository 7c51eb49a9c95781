import httpx

from dotory.config import KakaoConfig

UNLINK_URL = "https://kapi.kakao.com/v1/user/unlink"
NOT_LINKED_ERROR_CODE = -101


async def unlink_user(client: httpx.AsyncClient, config: KakaoConfig, subject: str) -> None:
    response = await client.post(
        UNLINK_URL,
        headers={"Authorization": f"KakaoAK {config.admin_key.get_secret_value()}"},
        data={"target_id_type": "user_id", "target_id": subject},
    )
    is_already_unlinked = (
        response.status_code == 400 and response.json().get("code") == NOT_LINKED_ERROR_CODE
    )
    if not is_already_unlinked:
        response.raise_for_status()
