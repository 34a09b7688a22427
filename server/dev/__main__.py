"""The dev entry point: migrates, seeds the demo account and serves on every interface."""

import logging
from pathlib import Path
from typing import Annotated

import typer
from fastapi.middleware.cors import CORSMiddleware

from dev import demo_login
from dev.databases import create_database, get_dev_database_name
from dev.demo.account import get_or_create_demo_user
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from warmlist.app import create_app
from warmlist.core.logging import configure_logging
from warmlist.serving import serve_app

STORAGE_DIRECTORY = Path(__file__).parent.parent / ".storage"


def serve_dev_api(
    port: int = 8000,
    host: str = "0.0.0.0",  # noqa: S104 - a phone on the same network must reach it
    fixed_results: Annotated[
        bool, typer.Option(help="Return a fixed draft, extraction and signal list.")
    ] = False,
) -> None:
    configure_logging(logging.WARNING)
    settings = create_dev_settings(create_database(get_dev_database_name()), STORAGE_DIRECTORY)
    app = create_app(settings, create_dev_services(settings, has_fixed_results=fixed_results))
    app.include_router(demo_login.router)
    # Metro serves the desktop client from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    get_or_create_demo_user(app.state.context)
    print(f"The Warmlist API is on port {port}. Sign-in codes are printed here.", flush=True)
    serve_app(app, host, port)


typer.run(serve_dev_api)
