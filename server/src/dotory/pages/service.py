from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from dotory.config import Config

TEMPLATES = Environment(
    loader=PackageLoader("dotory.pages"), autoescape=True, undefined=StrictUndefined
)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


def render_page(name: str, preferred_languages: str, config: Config) -> HTMLResponse:
    """Render in Korean if that is the first of `preferred_languages`, and otherwise in English."""
    language = "ko" if preferred_languages.lower().startswith("ko") else "en"
    html = TEMPLATES.get_template(f"{name}.{language}.html").render(
        language=language, operator_name=config.operator_name, operator_email=config.operator_email
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
