from collections.abc import Mapping
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from dawuro.settings import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self' data:; media-src 'self'; style-src 'unsafe-inline'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # The unsubscribe URL carries a token.
    "Referrer-Policy": "no-referrer",
}

environment = Environment(
    loader=PackageLoader("dawuro.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_page(
    template_name: str, context: Mapping[str, object], status_code: int = HTTPStatus.OK
) -> HTMLResponse:
    settings = get_settings()
    html = environment.get_template(template_name).render(
        context, operator_name=settings.operator_name, operator_email=settings.operator_email
    )
    return HTMLResponse(html, status_code=status_code, headers=PAGE_HEADERS)
