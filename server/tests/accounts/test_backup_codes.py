import pytest

from tests.accounts.conftest import read_backup_code, read_code
from warmlist.accounts.backup_codes import hash_backup_code


@pytest.fixture
def mail(set_time, owner, mailer):
    owner.request_code()
    return mailer.sent_mail[0]


def test_backup_code_works_once(owner, mail):
    owner.submit_code(read_backup_code(mail))

    assert owner.submit_code(read_backup_code(mail)).json()["code"] == "backup_code_invalid"


@pytest.mark.parametrize(
    ("read_first", "read_second"), [(read_code, read_backup_code), (read_backup_code, read_code)]
)
def test_either_code_uses_up_the_other(owner, mail, read_first, read_second):
    statuses = [owner.submit_code(read(mail)).status_code for read in (read_first, read_second)]

    assert statuses == [200, 401]


@pytest.mark.parametrize(("time", "expected_status"), [("08:59:59", 200), ("09:00:00", 401)])
def test_backup_code_lasts_a_day(set_time, owner, mail, time, expected_status):
    set_time(f"2027-01-13T{time}Z")

    assert owner.submit_code(read_backup_code(mail)).status_code == expected_status


def test_backup_code_of_one_email_does_not_open_another(owner, mail):
    assert owner.submit_code(read_backup_code(mail), "sam@example.com").status_code == 401


def test_case_separators_and_similar_characters_are_ignored():
    assert hash_backup_code("o1ab Il2c-d3e4f5g6") == hash_backup_code("01AB-112C-D3E4-F5G6")
