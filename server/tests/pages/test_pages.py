import re

import pytest

for_each_page = pytest.mark.parametrize(
    "url",
    [f"/{name}?lang={code}" for name in ("privacy", "account-deletion") for code in ("en", "ko")],
)


@for_each_page
async def test_page_shows_the_operators_contact_as_text(start_server, url):
    client = start_server(operator_name="<Oak & Co>").create_client()

    html = (await client.get(url)).text

    assert "&lt;Oak &amp; Co&gt;" in html
    assert "mailto:privacy@dotory.example" in html


@for_each_page
async def test_every_local_link_and_asset_resolves(client, url):
    paths = re.findall(r'(?:href|src)="(/[^"]*)"', (await client.get(url)).text)

    assert {(await client.get(path)).status_code for path in paths} == {200}


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "ko-KR,en;q=0.8", "ko"),
        ("", "fr", "en"),
        ("?lang=en", "ko", "en"),
        ("?lang=x", "", "en"),
    ],
)
async def test_language_follows_the_query_then_the_browser(
    client, query, accept_language, expected_language
):
    response = await client.get(f"/privacy{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


@pytest.mark.parametrize(
    ("language", "method_names"),
    [
        ("en", ["Kakao", "Google", "Apple", "ID and password"]),
        ("ko", ["카카오", "Google", "Apple", "아이디"]),
    ],
)
async def test_deletion_page_has_a_heading_for_each_sign_in_method(client, language, method_names):
    html = (await client.get(f"/account-deletion?lang={language}")).text

    headings = " ".join(re.findall(r"<h2>(.*)</h2>", html))
    assert [name for name in method_names if name not in headings] == []
