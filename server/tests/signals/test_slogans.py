import pytest

from warmlist.signals.classification.changes import Profile, classify_change


@pytest.mark.parametrize(
    "title",
    [
        "Realtor® 🏡 Helping families find home",
        "🏡 Realtor",
        "Realtor ✨ Austin's luxury homes ✨",
        "Realtor ➡️ Buy, sell, invest",
        "Realtor helping families find home",
        "Realtor, helping families find home",
        "Realtor. I help families move",
        "Realtor - Your neighbourhood expert",
        "Realtor: luxury homes",
        "Realtor, Top 1% in Texas",
        "Realtor / Turning houses into homes",
        "Realtor #AustinHomes",
        "Realtor (we're hiring!)",
        "Helping families find home | Realtor",
        "Helping families find home",
        "Award-winning Realtor",
        "Your Neighborhood Realtor",
        "Realtor based in Denver",
        "Realtor I'm hiring",
        "Realtor she/her",
        "Realtor, ex-Zillow",
        "Ex-Zillow | Realtor",
        "Dad | Keynote Speaker | Realtor",
    ],
)
def test_slogan_in_a_title_is_no_change(title):
    assert classify_change(Profile("Realtor", "Acme"), Profile(title, "Acme")) is None


@pytest.mark.parametrize(
    "company",
    ["Acme 🚀 Widgets for all", "Acme: widgets for all", "Acme, we're hiring", "🚀 Acme"],
)
def test_slogan_in_a_company_is_no_change(company):
    assert classify_change(Profile("Realtor", "Acme"), Profile("Realtor", company)) is None


@pytest.mark.parametrize(
    ("previous_title", "title", "expected_kind"),
    [
        ("Manager 🚀 Helping teams ship", "Director 🚀 Helping teams ship", "promotion"),
        ("Sales Manager | Speaker", "Speaker | Sales Director", "promotion"),
        ("Manager", "Ex-Google | Director", "promotion"),
        ("Realtor", "Speaker | Author", "new_role"),
        ("Manager - Sales", "Manager - Marketing", "new_role"),
        ("Realtor", "Building Surveyor", "new_role"),
    ],
)
def test_change_beside_a_slogan_is_detected(previous_title, title, expected_kind):
    assert classify_change(Profile(previous_title, "Acme"), Profile(title, "Acme")) == expected_kind


def test_company_whose_name_reads_like_a_slogan_is_a_move():
    kind = classify_change(Profile("Carer", "Acme"), Profile("Carer", "Helping Hands"))

    assert kind == "new_company"
