import json

import pytest
from fastapi.testclient import TestClient

from dev.server_process import find_free_port
from warmlist.app import create_app
from warmlist.core.logging import configure_logging

OVERSIZED_BODY = b" " * (256 * 1024 + 1)


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_is_refused_with_the_limit(client, content):
    response = client.post("/auth/codes", content=content)

    assert (response.status_code, response.json()["details"]) == (413, {"maxBytes": 262144})


def test_unknown_path_has_the_error_body(client):
    assert client.get("/nothing").json() == {
        "code": "not_found",
        "message": "Not Found",
        "details": {},
    }


def test_validation_error_names_the_field(client):
    response = client.post("/auth/codes", json={"email": "nobody"})

    assert list(response.json()["details"]["fields"]) == ["body.email"]


def test_unexpected_exception_is_logged_by_request_id_without_its_message(app, client, capsys):
    @app.get("/failure")
    def raise_error():
        raise ValueError("a private note")

    configure_logging()
    response = client.get("/failure")

    log_text = capsys.readouterr().err
    entry = json.loads(log_text.splitlines()[0])
    assert response.status_code == 500
    assert (entry["exception"], entry["request_id"]) == (
        "ValueError",
        response.headers["X-Request-Id"],
    )
    assert "a private note" not in log_text


def test_ready_server_passes_both_checks(client):
    assert [client.get(path).status_code for path in ("/health", "/ready")] == [200, 200]


def test_server_without_its_database_is_alive_but_not_ready(settings, services):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/warmlist"
    client = TestClient(create_app(settings, services))

    assert [client.get(path).status_code for path in ("/health", "/ready")] == [200, 503]
