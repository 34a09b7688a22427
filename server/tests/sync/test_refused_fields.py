import pytest


def list_refused_fields(result):
    assert result["status"] == "rejected"
    return list(result["error"]["details"]["fields"])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("email", "maya at example"),
        ("phone", "12"),
        ("profileUrl", "javascript:alert(1)"),
        ("birthday", "2027-02-30"),
        ("cadenceDays", 400),
    ],
)
class TestInvalidContactValue:
    def test_creation_names_the_field(self, account, field_name, value):
        result = account.edit("contacts", **{"name": "Maya Okafor", field_name: value})

        assert list_refused_fields(result) == [field_name]

    def test_update_names_the_field(self, account, field_name, value):
        contact = account.create_contact()

        result = account.edit("contacts", id=contact["id"], **{field_name: value})

        assert list_refused_fields(result) == [field_name]


def test_rename_to_the_name_of_another_tag_names_the_field(account):
    account.save("tags", name="Clients")
    tag = account.save("tags", name="Leads")

    assert list_refused_fields(account.edit("tags", id=tag["id"], name="clients")) == ["name"]


def test_moving_a_record_to_another_contact_names_the_field(account):
    touch = account.log_touch(account.create_contact()["id"])
    other_contact = account.create_contact("Tom Reyes")

    result = account.edit("touches", id=touch["id"], contactId=other_contact["id"])

    assert list_refused_fields(result) == ["contactId"]
