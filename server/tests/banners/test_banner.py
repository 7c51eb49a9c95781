import pytest

from dev.config import SampleBannerConfig
from dotory.banners.service import load_creative
from tests.support.api import get_error

BANNER = SampleBannerConfig(link_url="https://dotory.example/offer", alt_text="An offer")


@pytest.fixture
def server(start_server):
    return start_server(banner=BANNER)


async def test_slot_is_empty_without_a_creative(start_server):
    assert await start_server(banner=None).create_client().get_json("/banner") == {"banner": None}


async def test_banner_has_the_configured_link_and_text(client):
    banner = (await client.get_json("/banner"))["banner"]

    assert (banner["linkUrl"], banner["altText"]) == ("https://dotory.example/offer", "An offer")


async def test_image_is_served_at_the_banners_image_url(client):
    response = await client.get((await client.get_json("/banner"))["banner"]["imageUrl"])

    assert response.headers["Content-Type"] == "image/png"
    assert response.content == BANNER.image_path.read_bytes()


@pytest.mark.parametrize("name", ["other.png", "sample_banner.png", "config.py"])
async def test_no_other_file_is_served(client, name):
    assert get_error(await client.get(f"/banner/images/{name}")) == (404, "not_found")


def test_new_image_gets_a_new_url(tmp_path):
    (tmp_path / "sample_banner.png").write_bytes(b"other content")

    creative = load_creative(SampleBannerConfig(image_path=tmp_path / "sample_banner.png"))

    assert creative.banner.image_url != load_creative(BANNER).banner.image_url


def test_unsupported_image_type_is_refused():
    with pytest.raises(ValueError, match="BANNER_IMAGE_PATH"):
        load_creative(SampleBannerConfig(image_path=__file__))
