import pytest

from tests.support.imports import import_crm, import_network, request_import_action

HEADER = "Name,Email,Phone"


def list_merges(account, summary, **parameters):
    return account.client.get(f"/imports/{summary['id']}/merges", params=parameters).json()


def test_history_lists_the_users_imports_newest_first(account, other_account):
    import_crm(account, HEADER, "Ann Lee,,", fileName="clients.csv")
    import_network(account, "Bo,Park,linkedin.com/in/bo,,,,14 Mar 2024")
    import_crm(other_account, HEADER, "Cy Diaz,,")

    imports = account.client.get("/imports").json()["imports"]

    assert [(item["kind"], item["label"], item["undoStatus"]) for item in imports] == [
        ("network", None, "available"),
        ("crm_csv", "clients.csv", "available"),
    ]


def test_result_names_who_was_merged_into_whom(account):
    ann = account.create_contact("Ann Lee", email="ann@example.com")
    robert = account.create_contact("Robert King", phone="202-555-0101")

    summary = import_crm(account, HEADER, "Ann Lee,ann@example.com,", "Bob King,,202-555-0101")

    assert [
        (merge["importedName"], merge["contactName"], merge["contactId"], merge["matchedBy"])
        for merge in list_merges(account, summary)["merges"]
    ] == [
        ("Bob King", "Robert King", robert["id"], "phone"),
        ("Ann Lee", "Ann Lee", ann["id"], "email"),
    ]


def test_merges_are_paged(account):
    names = ["Robert King", "Bob King", "Rob King", "R. King"]
    summary = import_crm(account, HEADER, *(f"{name},,202-555-0101" for name in names))

    page = list_merges(account, summary, offset=1, limit=1)

    assert (page["totalCount"], [merge["importedName"] for merge in page["merges"]]) == (
        3,
        ["Rob King"],
    )


def test_repeated_file_lists_no_merges(account):
    import_crm(account, HEADER, "Ann Lee,ann@example.com,")

    summary = import_crm(account, HEADER, "Ann Lee,ann@example.com,")

    assert list_merges(account, summary)["totalCount"] == 0


@pytest.mark.parametrize("action", ["undo", "use-anyway", "restore-deleted"])
def test_another_user_cannot_act_on_an_import(account, other_account, action):
    import_id = import_crm(account, HEADER, "Ann Lee,,")["id"]

    assert request_import_action(other_account, import_id, action).status_code == 404


def test_another_user_cannot_list_the_merges(account, other_account):
    summary = import_crm(account, HEADER, "Ann Lee,,")

    assert list_merges(other_account, summary)["code"] == "not_found"
