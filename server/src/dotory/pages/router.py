from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from dotory.pages import service
from dotory.resources import ResourcesDependency

router = APIRouter(include_in_schema=False)
static_files = StaticFiles(packages=[("dotory.pages", "static")])

AcceptLanguage = Annotated[str, Header()]


@router.get("/privacy")
async def get_privacy_page(
    resources: ResourcesDependency, lang: str = "", accept_language: AcceptLanguage = ""
) -> HTMLResponse:
    return service.render_page("privacy", lang or accept_language, resources.config)


@router.get("/account-deletion")
async def get_account_deletion_page(
    resources: ResourcesDependency, lang: str = "", accept_language: AcceptLanguage = ""
) -> HTMLResponse:
    return service.render_page("account-deletion", lang or accept_language, resources.config)
