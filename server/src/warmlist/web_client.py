"""Serves the exported desktop client."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from warmlist.core.settings import WEB_CLIENT_PATH


def add_web_client(app: FastAPI, directory: Path) -> None:
    app.frontend(WEB_CLIENT_PATH, directory=directory, fallback="index.html")

    @app.get("/", include_in_schema=False)
    async def redirect_to_web_client() -> RedirectResponse:
        return RedirectResponse(f"{WEB_CLIENT_PATH}/")
