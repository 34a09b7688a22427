import csv
import io

import pytest
from sqlmodel import col

from tests.wins.helpers import log_win
from warmlist.contacts.models import Contact
from warmlist.sync.writes import begin_write


@pytest.fixture
def ann(account):
    marcus = account.create_contact("@Marcus")
    return account.create_contact("Ann Lee", company="Acme", referredByContactId=marcus["id"])


def export_rows(account, file_name="wins.csv"):
    text = account.client.get(f"/exports/{file_name}").content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_row_holds_the_win_with_formulas_as_text(account, ann):
    log_win(account, ann, text="=1+1", amount="1200.5", currency="EUR")

    assert export_rows(account) == [
        {
            "Date": "2027-01-08",
            "Win": "'=1+1",
            "Amount": "1200.5",
            "Currency": "EUR",
            "Contact": "Ann Lee",
            "Company": "Acme",
            "Referred By": "'@Marcus",
            "Warmlist ID": ann["id"],
        }
    ]


def test_deleted_wins_and_those_of_other_users_are_omitted(account, other_account, ann):
    account.delete("wins", log_win(account, ann)["id"])
    log_win(other_account, other_account.create_contact())

    assert export_rows(account) == []


def test_win_over_the_plan_limit_is_exported_but_not_pulled(context, create_account):
    account = create_account(plan="free")
    contact = account.create_contact()
    log_win(account, contact)
    with context.open_session() as session:
        write = begin_write(session, account.id)
        write.update_rows(Contact, col(Contact.id) == contact["id"], is_over_plan_limit=True)

    assert (len(export_rows(account)), account.list_records("wins")) == (1, [])


def test_contacts_csv_names_the_referrer(account, ann):
    referrers = {row["Name"]: row["Referred By"] for row in export_rows(account, "contacts.csv")}

    assert referrers == {"Ann Lee": "'@Marcus", "'@Marcus": ""}


def test_vcard_names_the_referrer(account, ann):
    assert "X-WARMLIST-REFERRED-BY:@Marcus\r\n" in account.client.get("/exports/contacts.vcf").text


def test_records_hold_wins_and_referrers(account, ann):
    win = log_win(account, ann, amount="60000", currency="USD")

    records = account.client.get("/exports/records.json").json()

    assert (records["wins"], records["contacts"].count(ann)) == ([win], 1)
