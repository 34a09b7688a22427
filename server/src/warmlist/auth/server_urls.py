"""Learns the address at which a user reaches this server, for operators without PUBLIC_URL."""

import re

from fastapi import Request

from warmlist.core.users import User

# Excludes an IP address and a name without a dot, which are usually a proxy's upstream.
DOMAIN_AND_PORT = re.compile(r"([a-z0-9-]{1,63}\.){1,8}[a-z][a-z0-9-]{0,62}(:[0-9]{1,5})?")


def record_server_url(user: User, request: Request) -> None:
    """`request` must be authenticated as `user`, so a forged Host misleads only its sender."""
    host = request.headers.get("host", "").lower()
    if request.scope.get("scheme") == "https" and DOMAIN_AND_PORT.fullmatch(host):
        user.server_url = f"https://{host}"
