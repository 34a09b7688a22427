import pytest

BROWSER_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings, tmp_path):
    directory = tmp_path / "web"
    (directory / "_expo/static").mkdir(parents=True)
    (directory / "index.html").write_text("<title>Warmlist</title>")
    (directory / "_expo/static/index-0a1b.js").write_text("start()")
    (directory / "service-worker.js").write_text("precache()")
    settings.web_client_directory = directory
    return settings


@pytest.mark.parametrize("path", ["/", "/app", "/app/", "/app/contacts/42"])
def test_every_screen_url_serves_the_client(client, path):
    assert client.get(path, headers=BROWSER_HEADERS).text == "<title>Warmlist</title>"


def test_client_is_served_with_security_headers(client):
    headers = client.get("/app/", headers=BROWSER_HEADERS).headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_only_hashed_assets_are_cached(client):
    assert "immutable" in client.get("/app/_expo/static/index-0a1b.js").headers["Cache-Control"]
    assert client.get("/app/", headers=BROWSER_HEADERS).headers["Cache-Control"] == "no-store"


def test_service_worker_may_control_the_root_path(client):
    assert client.get("/app/service-worker.js").headers["Service-Worker-Allowed"] == "/"


def test_missing_asset_is_not_answered_with_the_page(client):
    assert client.get("/app/_expo/static/missing.js").status_code == 404
