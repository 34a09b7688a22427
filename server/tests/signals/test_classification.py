import pytest

from warmlist.signals.classification.changes import Profile, classify_change, is_known_change


def classify_title_change(previous_title, title):
    return classify_change(Profile(previous_title, "Northwind"), Profile(title, "Northwind"))


def classify_company_change(previous_company, company):
    return classify_change(Profile("Manager", previous_company), Profile("Manager", company))


@pytest.mark.parametrize(
    ("previous_title", "title"),
    [
        ("Sr. Manager", "Senior Manager"),
        ("manager", "MANAGER"),
        ("Makler", "Makler für Familien in ganz Bayern"),
        ("Realtor your neighbourhood home expert", "Realtor"),
        ("TPM", "Technical Program Manager"),
        ("Project Manager", "PM"),
        ("L&D Specialist", "Learning and Development Specialist"),
        ("Financial Planner", "Financial Planner, CFP®"),
        ("Financial Planner", "Financial Planner CFP®, ChFC®"),
        ("Loan Officer", "Loan Officer NMLS #123456"),
        ("Realtor DRE# 01234567", "Licensed Realtor"),
        ("CEO", "\U0001d5d6\U0001d5d8\U0001d5e2"),  # Mathematical bold letters.
        ("Founder", "Founder - helping coaches scale"),
        ("Product  Manager ", "Product Manager"),
        ("VP, Sales", "Vice President of Sales"),
        ("V.P. Marketing", "VP Marketing"),
        ("Vice-President", "Vice President"),
        ("CEO", "Chief Executive Officer"),
        ("Chief Executive", "CEO"),
        ("CTO", "Chief Technical Officer"),
        ("Director of Marketing", "Marketing Director"),
        ("Marketing Manger", "Marketing Manager"),
        ("Senoir Analyst", "Senior Analyst"),
        ("Co-Founder & CEO", "CEO and Cofounder"),
        ("Front End Developer", "Frontend Developer"),
        ("Software Engineer II", "Software Engineer 2"),
        ("HR Mgr", "Human Resources Manager"),
        ("Programme Manager", "Program Manager"),
        ("Financial Adviser", "Financial Advisor"),
        ("Head of Ops", "Head of Operations"),
        ("Team Lead", "Team Leader"),
        ("Manager - Sales", "Manager (Sales)"),
        ("R&D Manager", "Research and Development Manager"),
        ("Designer", "Designer | Speaker | Mentor"),
        ("Sales Director", "Sales Director (we're hiring!) 🚀"),
        ("Project Manager", "Project Manager, PMP"),
        ("Directeur Général", "Directeur General"),
        ("Manager", None),
        (None, "Director"),
        ("N/A", "Director"),
    ],
)
def test_equivalent_titles_are_no_change(previous_title, title):
    assert classify_title_change(previous_title, title) is None


@pytest.mark.parametrize(
    ("previous_title", "title"),
    [
        ("Manager", "Director"),
        ("Manager, Student Services", "Director, Student Services"),
        ("Senior Associate", "Tax Partner, Private Client"),
        ("Manager", "Sr. Manager"),
        ("Senior Manager", "Associate Director"),
        ("Assistant Director", "Director"),
        ("Assistant Manager", "Manager"),
        ("Director", "Senior Director"),
        ("Senior Director", "VP"),
        ("AVP", "VP"),
        ("VP Sales", "SVP Sales"),
        ("SVP", "EVP"),
        ("Vice President", "President"),
        ("Vice President", "Managing Director"),
        ("VP Engineering", "CTO"),
        ("COO", "CEO"),
        ("Deputy CEO", "CEO"),
        ("Interim CFO", "CFO"),
        ("Financial Controller", "Finance Director"),
        ("Marketing Manager", "Head of Marketing"),
        ("Marketing Coordinator", "Marketing Manager"),
        ("Marketing Assistant", "Marketing Executive"),
        ("Design Intern", "Junior Designer"),
        ("Junior Developer", "Developer"),
        ("Software Engineer", "Senior Software Engineer"),
        ("Software Engineer II", "Software Engineer III"),
        ("Senior Engineer", "Staff Engineer"),
        ("Staff Engineer", "Principal Engineer"),
        ("Senior Engineer", "Engineering Manager"),
        ("Staff Accountant", "Senior Accountant"),
        ("Associate Product Manager", "Product Manager"),
        ("Senior Product Manager", "Group Product Manager"),
        ("Associate", "Senior Associate"),
        ("Senior Associate", "Partner"),
        ("Partner", "Managing Partner"),
        ("Analyst", "Consultant"),
        ("Analyst", "Associate"),
        ("Account Manager", "Key Account Manager"),
        ("Engineer (Level 2)", "Engineer (Level 3)"),
        ("SDR", "Account Executive"),
        ("Store Manager", "Regional Manager"),
        ("Assistant Professor", "Associate Professor"),
        ("Sous Chef", "Head Chef"),
        ("Art Director", "Executive Director"),
        ("Resident Physician", "Attending Physician"),
        ("Police Officer", "Sergeant"),
        ("Teacher", "Headteacher"),
        ("Engineer L4", "Engineer L5"),
        ("Principal Engineer", "Distinguished Engineer"),
        ("Chief Accountant", "CFO"),
    ],
)
def test_more_senior_title_is_a_promotion(previous_title, title):
    assert classify_title_change(previous_title, title) == "promotion"


@pytest.mark.parametrize(
    ("previous_title", "title"),
    [
        ("Product Manager", "Project Manager"),
        ("Sales Manager", "Marketing Manager"),
        ("Software Engineer", "Product Manager"),
        ("Sales Manager", "Partner Manager"),
        ("Sales Specialist", "Lead Generation Specialist"),
        ("Data Analyst", "Software Engineer"),
        ("Writer", "Waiter"),
        ("CFO", "COO"),
        ("Founder", "Founder & CEO"),
    ],
)
def test_equally_senior_title_is_a_new_role(previous_title, title):
    assert classify_title_change(previous_title, title) == "new_role"


@pytest.mark.parametrize(
    ("previous_title", "title"),
    [
        ("Director", "Assistant Director"),
        ("Director", "Manager"),
        ("President", "Vice President"),
        ("Senior Engineer", "Engineer"),
        ("CEO", "Advisor"),
        ("Office Manager", "Executive Assistant to the CEO"),
        ("Product Manager", "Product Owner"),
        ("HR Manager", "HR Business Partner"),
        ("HR Director", "Talent Acquisition Partner"),
        ("Sales Director", "Partner Marketing Specialist"),
    ],
)
def test_less_senior_title_is_a_role_change(previous_title, title):
    assert classify_title_change(previous_title, title) == "role_change"


@pytest.mark.parametrize(
    ("previous_company", "company"),
    [
        ("Acme", "Acme, Inc."),
        ("Acme Ltd", "ACME Limited"),
        ("Acme Corp.", "The Acme Corporation"),
        ("Siemens", "Siemens AG"),
        ("Souza & Lind LLP", "Souza and Lind"),
        ("McKinsey", "McKinsey & Company"),
        ("JP Morgan", "J.P. Morgan"),
        ("Bright Water Marine", "Brightwater Marine"),
        ("IBM", "International Business Machines"),
        ("Ernst & Young", "EY"),
        ("PwC", "PricewaterhouseCoopers"),
        ("Deloitte", "Deloitte UK"),
        ("Uber Technologies", "Uber"),
        ("Amazon.com", "Amazon"),
        ("Nestlé", "Nestle S.A."),
        ("Slack", "Slack, a Salesforce company"),
        ("Halden (acquired by Globex)", "Halden"),
        ("Northwnd Traders", "Northwind Traders"),
        ("Self-employed", "Freelance"),
        ("Stealth Mode", "Stealth Startup"),
        ("Smith & Jones, P.A.", "Smith & Jones"),
        ("Acme S.A. de C.V.", "Acme"),
        ("Acme Sdn Bhd", "Acme"),
        ("Red Hat", "Red Hat an IBM Company"),
        ("Facebook", "Meta"),
        ("Keller Williams", "Keller Williams Realty"),
        ("Acme", None),
    ],
)
def test_equivalent_companies_are_no_change(previous_company, company):
    assert classify_company_change(previous_company, company) is None


@pytest.mark.parametrize(
    ("previous_company", "company"),
    [
        ("Acme", "Globex"),
        ("Meta", "Metabase"),
        ("Stripe", "Strike"),
        ("Apex Systems", "Apex Solutions"),
        ("Delta Air Lines", "Delta Dental"),
        ("General Motors", "General Electric"),
        ("Bank of America", "Bank of Ireland"),
        ("Studio 54", "Studio 55"),
        ("Acme", "Self-employed"),
        ("腾讯", "阿里巴巴"),
    ],
)
def test_another_company_is_a_move(previous_company, company):
    assert classify_company_change(previous_company, company) == "new_company"


def test_more_senior_title_at_another_company_is_a_move():
    kind = classify_change(Profile("Manager", "Acme"), Profile("Director", "Globex"))

    assert kind == "new_company"


@pytest.mark.parametrize(
    ("profile", "expected_kind"),
    [
        (Profile("Retired", "Retired"), "retirement"),
        (Profile("Retired CFO", "Acme"), "retirement"),
        (Profile("Seeking new opportunities", None), "between_roles"),
        (Profile("Manager", "Career Break"), "between_roles"),
        (Profile("Former Director", "Acme"), "between_roles"),
    ],
)
def test_leaving_work_is_not_a_new_job(profile, expected_kind):
    assert classify_change(Profile("Manager", "Acme"), profile) == expected_kind


def test_joining_the_office_of_the_ceo_is_not_a_promotion():
    assert classify_title_change("Analyst", "Analyst, Office of the CEO") == "new_role"


def test_title_held_at_another_company_is_not_a_known_change():
    known = [Profile("Director", "Acme")]

    assert not is_known_change(Profile("Manager", "Globex"), Profile("Director", "Globex"), known)
