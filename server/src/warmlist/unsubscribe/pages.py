"""The pages behind the unsubscribe link. They hold no script and no user data."""

from dataclasses import dataclass
from html import escape
from http import HTTPStatus
from importlib.resources import files
from pathlib import Path
from string import Template
from urllib.parse import quote

from fastapi.responses import HTMLResponse

from warmlist.core.settings import WEB_CLIENT_PATH, Settings

PAGE_TEMPLATE = Template(files(__package__).joinpath("page.html").read_text("utf-8"))
FONT_PATTERNS_BY_WEIGHT = {400: "Sora_400Regular.*.ttf", 700: "Sora_700Bold.*.ttf"}


@dataclass(frozen=True)
class Page:
    title: str
    text: str
    # The label of a button that posts to the page's own URL.
    button_label: str | None = None
    status: HTTPStatus = HTTPStatus.OK


CONFIRMATION = Page(
    "Stop the morning email?",
    "Your list will still be waiting in Warmlist each morning.",
    button_label="Unsubscribe",
)
UNSUBSCRIBED = Page(
    "You're unsubscribed",
    "We won't send the morning email any more. To get it again, turn it on in Warmlist's Settings.",
)
INVALID_LINK = Page(
    "This link doesn't work",
    "Use the link in your latest morning email, or turn the email off in Warmlist's Settings.",
    status=HTTPStatus.NOT_FOUND,
)


def render_page(settings: Settings, page: Page) -> HTMLResponse:
    content = PAGE_TEMPLATE.substitute(
        title=escape(page.title),
        text=escape(page.text),
        form=_render_form(page.button_label) if page.button_label else "",
        font_faces=_render_font_faces(settings.web_client_directory),
    )
    return HTMLResponse(content, page.status)


def _render_form(button_label: str) -> str:
    return f'<form method="post"><button>{escape(button_label)}</button></form>'


def _render_font_faces(web_client_directory: Path | None) -> str:
    """Use the desktop client's font files. Without them the page has the system's font."""
    if web_client_directory is None:
        return ""
    return "".join(
        f"@font-face {{ font-family: Sora; font-weight: {weight}; font-display: swap; "
        f"src: url({WEB_CLIENT_PATH}/{quote(path.relative_to(web_client_directory).as_posix())}) }}"
        for weight, pattern in FONT_PATTERNS_BY_WEIGHT.items()
        for path in web_client_directory.rglob(pattern)
    )
