"""Imported once by the fork server, so that no worker repeats this set-up."""

from sqlalchemy.orm import configure_mappers

import warmlist.cli  # noqa: F401 - each worker runs the main module again, which imports it

configure_mappers()
