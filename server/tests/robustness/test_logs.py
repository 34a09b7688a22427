import json
import re
from uuid import uuid4

import httpx
import pytest
from pydantic import AnyUrl

from tests.support.accounts import build_edit, format_days_ago

PRIVATE_NOTE = "Seems unhappy with his boss"
APP_PASSWORD = "an-app-password"


@pytest.fixture
def settings(settings, smtp_server):
    settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{smtp_server.port}")
    return settings


def sign_in(server, smtp_server):
    httpx.post(f"{server.url}/auth/codes", json={"email": "jo@example.com"})
    code = re.search(r"\d{6}", smtp_server.handler.messages[0]["Subject"]).group()
    body = {"email": "jo@example.com", "code": code, "timezone": "UTC", "phoneRegion": "US"}
    return code, httpx.post(f"{server.url}/auth/session", json=body).json()["token"]


def test_log_is_json_without_tokens_codes_credentials_or_notes(server, smtp_server):
    code, token = sign_in(server, smtp_server)
    client = server.create_client(token)
    contact_id, now = str(uuid4()), format_days_ago(0)
    edits = [
        build_edit("contacts", id=contact_id, name="Sam"),
        build_edit("touches", contactId=contact_id, at=now, channel="?", note=PRIVATE_NOTE),
    ]
    client.post("/sync", json={"edits": edits})
    client.post(
        "/extractions", json={"contactId": contact_id, "text": PRIVATE_NOTE, "recordedAt": now}
    )
    client.post("/imports/mail", json={"tier": "warm", "account": {"password": APP_PASSWORD}})
    server.stop()

    log_text = server.log_path.read_text()
    entries = [json.loads(line) for line in log_text.splitlines()]
    assert [entry["status"] for entry in entries] == [202, 200, 200, 200, 422]
    assert not re.search(rf"\b{code}\b(?!Z)|{token}|{PRIVATE_NOTE}|{APP_PASSWORD}|jo@", log_text)
