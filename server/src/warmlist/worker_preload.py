"""Imported once by the fork server, so that no worker repeats this set-up."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import configure_mappers

import warmlist.cli  # noqa: F401 - each worker runs the main module again, which imports it
from warmlist.contacts.models import Contact
from warmlist.contacts.normalization import normalize_phone_number
from warmlist.core.database import create_database_engine
from warmlist.core.users import User
from warmlist.imports.models import Import, SourceConnection
from warmlist.imports.parsing.dates import parse_date_parts

configure_mappers()

# These load month names, phone patterns and mapper attributes on their first call.
parse_date_parts("14 Mar 2024", None, date(2024, 3, 14))
normalize_phone_number("(202) 555-0101", "US")
select(Contact, Import, SourceConnection, User).compile(create_database_engine("postgresql://"))
