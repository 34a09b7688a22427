import re

import pytest
from sqlmodel import select

from warmlist.accounts.models import SignInCode

EMAIL = "jo@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request(email=EMAIL):
        assert client.post("/auth/codes", json={"email": email}).status_code == 202
        return re.search(r"\d{6}", mailer.sent_mail[-1].body).group()

    return request


def submit_code(client, code, **fields):
    body = {"email": EMAIL, "code": code, "timezone": "Europe/Oslo", "phoneRegion": "NO", **fields}
    return client.post("/auth/session", json=body)


def get_with_token(client, path, session_response):
    token = session_response.json()["token"]
    return client.get(path, headers={"Authorization": f"Bearer {token}"}).json()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_creates_a_free_account_with_the_device_settings(client, request_code):
    response = submit_code(client, request_code())

    [user] = get_with_token(client, "/sync", response)["changes"]["users"]
    assert (user["email"], user["timezone"], user["phoneRegion"], user["plan"]) == (
        EMAIL,
        "Europe/Oslo",
        "NO",
        "free",
    )


def test_second_sign_in_keeps_the_time_zone(client, request_code):
    submit_code(client, request_code())

    response = submit_code(client, request_code(), timezone="Asia/Tokyo")

    [user] = get_with_token(client, "/sync", response)["changes"]["users"]
    assert user["timezone"] == "Europe/Oslo"


def test_email_case_does_not_make_a_second_account(client, request_code):
    first = submit_code(client, request_code())

    second = submit_code(client, request_code("Jo@Example.com"), email="JO@example.com")

    assert get_with_token(client, "/account", second) == get_with_token(client, "/account", first)


def test_code_is_stored_as_an_argon2_hash(context, request_code):
    request_code()

    with context.open_session() as session:
        assert session.exec(select(SignInCode.code_hash)).one().startswith("$argon2id$")


def test_code_works_once(client, request_code):
    code = request_code()
    submit_code(client, code)

    assert submit_code(client, code).json()["code"] == "code_expired"


def test_wrong_code_is_refused(client, request_code):
    response = submit_code(client, get_wrong_code(request_code()))

    assert (response.status_code, response.json()["code"]) == (401, "code_invalid")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        submit_code(client, get_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("time", "expected_status"), [("09:09:59", 200), ("09:10:00", 401)])
def test_code_lasts_ten_minutes(set_time, client, request_code, time, expected_status):
    code = request_code()

    set_time(f"2027-01-12T{time}Z")

    assert submit_code(client, code).status_code == expected_status


def test_code_of_one_email_does_not_open_another(client, request_code):
    assert submit_code(client, request_code("sam@example.com")).status_code == 401


def test_unknown_device_locale_does_not_block_sign_in(client, request_code):
    response = submit_code(client, request_code(), timezone="GMT+01:00", phoneRegion="419")

    [user] = get_with_token(client, "/sync", response)["changes"]["users"]
    assert (user["timezone"], user["phoneRegion"]) == ("UTC", "US")


def test_code_request_does_not_reveal_whether_the_account_exists(client, account):
    known = client.post("/auth/codes", json={"email": account.email})
    unknown = client.post("/auth/codes", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_sixth_code_request_in_ten_minutes_is_refused(set_time, client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/codes", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


def test_code_requests_resume_after_the_window(set_time, client, request_code):
    for _ in range(6):
        client.post("/auth/codes", json={"email": EMAIL})

    set_time("2027-01-12T09:10Z")

    assert client.post("/auth/codes", json={"email": EMAIL}).status_code == 202


def test_mail_outage_is_reported(client, mailer):
    mailer.is_available = False

    response = client.post("/auth/codes", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
