from uuid import uuid4

import pytest

from tests.briefcase.support import MEGABYTE, list_stored_paths, upload_file
from tests.support.jobs import run_queued_tasks
from warmlist.briefcase import service


def download_file(account, file_id):
    return account.client.get(f"/briefcase/{file_id}/content")


def list_names(account):
    return [file["name"] for file in account.client.get("/briefcase").json()]


@pytest.fixture
def file_id(account):
    return upload_file(account.client).json()["id"]


def test_upload_returns_the_record(account):
    record = upload_file(account.client).json()

    assert (record["name"], record["mime"], record["sizeBytes"]) == (
        "Deck.pdf",
        "application/pdf",
        8,
    )


def test_uploaded_file_syncs_without_its_storage_key(account, file_id):
    record = account.get_record("briefcaseFiles", file_id)

    assert record["name"] == "Deck.pdf"
    assert "storagePath" not in record


def test_name_field_overrides_the_filename(account):
    response = upload_file(account.client, filename="R%C3%A9sum%C3%A9.pdf", name="Résumé.pdf")

    assert response.json()["name"] == "Résumé.pdf"


def test_list_is_newest_first(set_time, account):
    upload_file(account.client, filename="Old.pdf")
    set_time("2027-01-12T10:00Z")
    upload_file(account.client, filename="New.pdf")

    assert list_names(account) == ["New.pdf", "Old.pdf"]


def test_download_returns_the_uploaded_bytes(account):
    content = bytes(range(256)) * 8192
    file_id = upload_file(account.client, content).json()["id"]

    assert download_file(account, file_id).content == content


def test_html_is_served_as_an_inert_attachment(account):
    record = upload_file(account.client, b"<script></script>", "page.html", "text/html").json()

    headers = download_file(account, record["id"]).headers

    assert headers["Content-Disposition"] == 'attachment; filename="page.html"'
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_download_uses_the_new_name_after_a_rename(account, file_id):
    account.save("briefcaseFiles", id=file_id, name='Été "2027".pdf')

    assert (
        download_file(account, file_id).headers["Content-Disposition"]
        == "attachment; filename*=utf-8''%C3%89t%C3%A9%20%222027%22.pdf"
    )


@pytest.mark.parametrize("name", ["", "  ", "two\nlines", "a" * 256])
def test_invalid_rename_is_rejected(account, file_id, name):
    result = account.edit("briefcaseFiles", id=file_id, name=name)

    assert result["error"]["code"] == "validation_failed"


def test_name_does_not_affect_the_storage_path(settings, account):
    upload_file(account.client, name="../../outside.pdf")

    (path,) = list_stored_paths(settings)
    assert path.parent == settings.storage_directory / str(account.id)
    assert "outside" not in path.name


def test_file_of_exactly_25_mb_is_accepted(account):
    assert upload_file(account.client, bytes(25 * MEGABYTE)).json()["sizeBytes"] == 26_214_400


@pytest.mark.parametrize("size_bytes", [25 * MEGABYTE + 1, 26 * MEGABYTE])
def test_larger_file_is_refused_and_not_stored(settings, account, size_bytes):
    response = upload_file(account.client, bytes(size_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert list_stored_paths(settings) == []


def test_file_past_the_briefcase_capacity_is_refused_and_not_stored(monkeypatch, settings, account):
    monkeypatch.setattr(service, "MAX_BRIEFCASE_BYTES", 10)
    upload_file(account.client, bytes(6))

    response = upload_file(account.client, bytes(5))

    assert response.json()["code"] == "briefcase_full"
    assert len(list_stored_paths(settings)) == 1


def test_repeated_id_keeps_the_first_upload(settings, account, file_id):
    response = upload_file(account.client, b"other content", "Other.pdf", id=file_id)

    assert response.json()["name"] == "Deck.pdf"
    assert [path.read_bytes() for path in list_stored_paths(settings)] == [b"%PDF-1.7"]


def test_repeated_id_does_not_revive_a_deleted_file(account, file_id):
    account.delete("briefcaseFiles", file_id)

    upload_file(account.client, id=file_id)

    assert list_names(account) == []


def test_upload_without_a_file_is_invalid(account):
    assert account.client.post("/briefcase", data={"id": str(uuid4())}).status_code == 422


def test_record_cannot_be_created_by_sync(account):
    assert account.edit("briefcaseFiles", name="Deck.pdf")["error"]["code"] == "not_found"


def test_deletion_removes_the_bytes(context, settings, account, file_id):
    account.delete("briefcaseFiles", file_id)

    run_queued_tasks(context)

    assert list_stored_paths(settings) == []


def test_deleted_file_cannot_be_downloaded(account, file_id):
    account.delete("briefcaseFiles", file_id)

    assert download_file(account, file_id).status_code == 404


def test_file_missing_from_storage_is_not_found(settings, account, file_id):
    list_stored_paths(settings)[0].unlink()

    assert download_file(account, file_id).status_code == 404


@pytest.mark.usefixtures("file_id")
def test_other_user_does_not_list_the_file(other_account):
    assert list_names(other_account) == []


def test_other_user_cannot_download_the_file(other_account, file_id):
    assert download_file(other_account, file_id).status_code == 404


def test_other_user_cannot_delete_the_file(other_account, file_id):
    result = other_account.edit("briefcaseFiles", id=file_id, deletedAt="2027-01-01T00:00:00Z")

    assert result["error"]["code"] == "not_found"


def test_other_user_cannot_upload_over_the_file(settings, other_account, file_id):
    response = upload_file(other_account.client, b"other content", id=file_id)

    assert response.status_code == 404
    assert [path.read_bytes() for path in list_stored_paths(settings)] == [b"%PDF-1.7"]


def test_upload_requires_a_token(client):
    assert upload_file(client).status_code == 401


def test_list_requires_a_token(client):
    assert client.get("/briefcase").status_code == 401


def test_download_requires_a_token(client, file_id):
    assert client.get(f"/briefcase/{file_id}/content").status_code == 401
