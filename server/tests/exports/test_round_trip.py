"""An export, imported into an empty account, loses no field."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.exports.copying import copy_by_csv, copy_by_vcard

COMPARED_FIELDS = (
    *("name", "nickname", "email", "alternateEmails", "phone", "alternatePhones", "company"),
    *("title", "location", "about", "profileUrl", "birthday", "connectedOn", "tier", "cadenceDays"),
)

# Words that mean something to a spreadsheet, to vCard or to the importer.
WORDS = st.sampled_from(
    [
        *("Ann", "van", "Mr.", "PhD", "Zoë", "山田", "🚀", "=1+1", "+1", "@x", "-", "'", "'007"),
        *('"', '="1"', "\\", "\\n", "a,b", "a;b", "a:b", "n/a", "#REF!", "*", "starred", "Total"),
        *("END:VCARD", "BEGIN:VCARD", "QUOTED-PRINTABLE", "=41", "Customer"),
    ]
)
LINES = st.lists(WORDS, min_size=1, max_size=2).map(" ".join)
PARAGRAPHS = st.lists(LINES, min_size=1, max_size=30).map("\n\n  ".join)
PAST_DATES = st.dates().map(lambda day: f"{1904 + day.year % 30 * 4}-{day:%m-%d}")


@st.composite
def build_contact_fields(draw, index):
    emails = [f"fax.{index}+{number}@example.com" for number in range(draw(st.integers(0, 12)))]
    phones = [f"+1202555{index}{number:03}" for number in range(draw(st.integers(0, 12)))]
    optional_fields = {
        **dict.fromkeys(("nickname", "company", "title", "location"), LINES),
        "about": PARAGRAPHS,
        "profileUrl": st.just(f"https://example.com/{index},a;b?id=41"),
        "birthday": PAST_DATES | PAST_DATES.map(lambda text: f"-{text[4:]}"),
        "connectedOn": PAST_DATES,
        "tier": st.sampled_from(["top", "warm", "other"]),
        "cadenceDays": st.integers(7, 365),
    }
    return {
        **draw(st.fixed_dictionaries({"name": LINES}, optional=optional_fields)),
        "email": next(iter(emails), None),
        "alternateEmails": emails[1:],
        "phone": next(iter(phones), None),
        "alternatePhones": phones[1:],
    }


def describe_contacts(account):
    changes, _ = account.pull()
    tag_names = {tag["id"]: tag["name"] for tag in changes["tags"]}
    descriptions = {
        contact["id"]: [contact[name] for name in COMPARED_FIELDS]
        for contact in changes["contacts"]
    }
    for link in sorted(changes["contactTags"], key=lambda link: tag_names[link["tagId"]]):
        descriptions[link["contactId"]].append(tag_names[link["tagId"]])
    return sorted(descriptions.values(), key=str)


@pytest.mark.parametrize("copy_contacts", [copy_by_csv, copy_by_vcard])
@settings(max_examples=12, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    contacts=st.tuples(*map(build_contact_fields, range(6))),
    tag_names=st.lists(LINES, max_size=4, unique_by=str.casefold),
)
def test_round_trip_loses_no_field(create_account, copy_contacts, contacts, tag_names):
    account, new_account = create_account(), create_account()
    contact_ids = [account.create_contact(**fields)["id"] for fields in contacts]
    for name in tag_names:
        tag = account.save("tags", name=name, color="#112233")
        account.save("contactTags", contactId=contact_ids[0], tagId=tag["id"])

    summary = copy_contacts(account, new_account)

    assert describe_contacts(new_account) == describe_contacts(account)
    assert summary["issues"] == []
