import pytest

from warmlist.contacts.names import NameRelation, compare_names


def compare_both_ways(first_name, second_name):
    return {compare_names(first_name, second_name), compare_names(second_name, first_name)}


@pytest.mark.parametrize(
    "names",
    [
        ("Robert Smith", "SMITH Robert"),
        ("Robert Smith", "Smith, Bob"),
        ("Robert Smith", "Dr. R. Smith"),
        ("Robert Smith", "Robert J. Smith"),
        ("Robert Smith", "Robert S."),
        ("Robert Smith", "Robert (Bob) Smith 🚀"),
        ("Robert Smith", "Robert"),
        ("Rob Smith", "Bob Smith"),
        ("Robert King Jr", "King, Robert, Jr."),
        ("Ann van der Berg", "Ann van der Berg, PhD"),
        ("Ann van der Berg", "van der Berg, Ann"),
        ("Ann Lee", "Ann Lee, SHRM-CP"),
        ("Ann Lee", "Ann Lee-Park"),
        ("Zoë O'Brien", "Zoe OBrien"),
        ("Gina De Luca", "Gina DeLuca"),
        ("Mike Baker", "Michael Baker"),
        ("Dan Moss Work", "Daniel Moss"),
        ("MOSS Dan", "Daniel Moss"),
        ("Søren Holm", "Soren Holm"),
        ("Łukasz Nowak", "Lukasz Nowak"),
        ("Jürgen Müller", "Juergen Mueller"),
        ("Mary-Ann Fox", "Maryann Fox"),
        ("J. Robert Hall", "Robert Hall"),
        ("王伟 Wei Wang", "Wei Wang"),
        ("Wang Wei", "Wei Wang"),
        ("山田太郎", "山田 太郎"),
        ("山田太郎", "太郎 山田"),
        ("김민준", "민준 김"),
    ],
)
def test_spellings_of_one_name_are_alike(names):
    assert compare_both_ways(*names) == {NameRelation.ALIKE}


@pytest.mark.parametrize(
    "names",
    [
        ("Dan Moss", "Danielle Moss"),
        ("Moss, Dan", "Moss, Danielle"),
        ("VAN DAM, JAN", "VAN DAM, PIET"),
        ("van Dam, JAN", "van Dam, PIET"),
        ("Paul Smith", "Paula Smith"),
        ("Joe Smith", "Jo Smith"),
        ("Christopher Day", "Christine Day"),
        ("Robert King", "Robert King Jr"),
        ("Robert King", "Robert King, III"),
        ("Robert King II", "Robert King III"),
        ("Jean-Paul Roux", "Jean-Luc Roux"),
        ("John A. Smith", "John B. Smith"),
        ("John Carpenter", "Mary Carpenter"),
        ("Dan Moss Work", "Danielle Moss"),
        ("Dr. Ann Lee (Dentist)", "Bob Lee"),
        ("Mr Lee", "Mrs Lee"),
        ("Mom", "Dad"),
        ("妈妈", "爸爸"),
        ("欧阳芷晴", "欧阳修"),
        ("山田 太郎", "山田 花子"),
        ("山田太郎", "山田 花子"),
        ("김민준", "김서연"),
        ("王芳", "David Miller"),
        ("Wang Wei", "Wang Fang"),
        ("Kim Min-jun", "Kim Seo-yeon"),
        ("MOSS Torsten", "MOSS Ingrid"),
        ("Moss Robert", "Moss Susan"),
    ],
)
def test_names_of_two_people_differ(names):
    assert compare_both_ways(*names) == {NameRelation.OTHER_PERSON}


@pytest.mark.parametrize(
    "names",
    [
        ("John Smith", "John Alvarez"),
        ("Kim Smith", "Kim Alvarez"),
        ("Susan Thomas", "Susan James"),
        ("Ann van Berg", "Ann de Vries"),
        ("Ann Marie Lee", "Ann Marie Park"),
    ],
)
def test_shared_given_name_leaves_only_the_family_name_different(names):
    assert compare_both_ways(*names) == {NameRelation.OTHER_FAMILY_NAME}


@pytest.mark.parametrize(
    "names",
    [
        ("Mom", "Mum"),
        ("Mom", "Susan"),
        ("Skip", "Robert"),
        ("Plumber Mike", "Handyman"),
        ("妈妈", "王芳"),
        ("王老师", "王芳"),
    ],
)
def test_single_word_or_label_differs_from_nothing(names):
    assert compare_both_ways(*names) == {NameRelation.UNDECIDED}


@pytest.mark.parametrize("name", ["Mom", "Skip", "Plumber Mike", "a@example.com", "+12025550101"])
def test_label_or_placeholder_contradicts_no_full_name(name):
    assert compare_both_ways(name, "Susan Miller") == {NameRelation.UNDECIDED}
