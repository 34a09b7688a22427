"""Words with a fixed meaning in a contact's name, in folded form."""

from collections import defaultdict


def _build_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


HONORIFICS = _build_word_set("mr mrs ms miss mx dr prof sir rev herr frau mme mlle")
POSTNOMINALS = _build_word_set("phd mba md cpa cfa cfp pmp esq dds msc bsc llm")
FAMILY_NAME_PARTICLES = _build_word_set("al da de del della di du el la le mac st ten ter van von")
SUFFIXES = {
    **dict.fromkeys(["jr", "jnr", "junior"], "jr"),
    **dict.fromkeys(["sr", "snr"], "sr"),
    **{numeral: numeral for numeral in ["ii", "iii", "iv"]},
}

# Written first in their languages, and rare as given names.
LEADING_FAMILY_NAMES = _build_word_set("""
    wang li zhang liu chen yang huang zhao wu zhou xu zhu hu guo gao luo zheng liang xie tang
    chan wong cheung leung lau lam lim ng ong goh teo park choi kang cho yoon jang
    nguyen tran pham hoang huynh phan vu dang bui nagy kovacs toth szabo horvath
    sato suzuki takahashi tanaka watanabe ito yamamoto nakamura kobayashi yamada
""")

# Each group names one relative, so a name from another group is another person.
RELATIVE_WORD_GROUPS = (
    _build_word_set("mom mum mommy mummy mama mother 妈妈 媽媽 母 お母さん ママ 엄마"),
    _build_word_set("dad daddy papa father 爸爸 父 お父さん パパ 아빠"),
    _build_word_set("grandma granny 奶奶 할머니"),
    _build_word_set("grandpa 爷爷 할아버지"),
    _build_word_set("aunt auntie"),
    _build_word_set("uncle"),
)
ROLE_WORD_GROUPS = (
    *RELATIVE_WORD_GROUPS,
    _build_word_set("mr herr"),
    _build_word_set("mrs ms miss frau mme mlle"),
)
# After a full name, these say only which of the person's numbers the entry holds.
PHONE_TYPE_WORDS = _build_word_set("work office home mobile cell")
# A Chinese, Japanese or Korean name that ends in one of these is a form of address.
CJK_TITLES = (
    "先生",
    "小姐",
    "女士",
    "老师",
    "老師",
    "师傅",
    "经理",
    "总",
    "さん",
    "ちゃん",
    "様",
    "님",
)

# A name with one of these words describes its contact, as "Plumber Mike" does.
LABEL_WORDS = _build_word_set("""
    cousin wife wifey husband hubby neighbor neighbour landlord landlady babysitter nanny
    plumber electrician dentist doctor mechanic handyman realtor accountant lawyer cleaner
    hairdresser roofer builder contractor landscaper physio vet tutor trainer coach
    gym yoga
""").union(PHONE_TYPE_WORDS, *RELATIVE_WORD_GROUPS)
# These are also family names, so they make a label only as the first word.
SURNAME_LIKE_LABEL_WORDS = _build_word_set("barber boss carpenter chef gardener nurse painter")

# Each line holds a formal name and its short forms. Two words match when they share a line, so a
# form that is usually another person's name (Dan for Danielle, Jack for John) is left out.
_NICKNAME_LINES = """
    abigail abby abbie
    alexander alex
    alexandra alex lexi
    alfred alf alfie
    amanda mandy
    andrew andy drew
    angela angie
    ann annie
    anne annie ann
    anthony tony
    barbara barb
    benjamin ben benny
    bradley brad
    catherine cathy cath kate katie
    charles charlie chuck
    christina chris tina
    christine chris chrissy
    christopher chris
    cynthia cindy
    daniel dan danny
    danielle dani
    david dave
    deborah debbie deb
    donald don
    douglas doug
    edward ed eddie ted
    eleanor ellie
    elizabeth liz lizzie beth betty betsy libby
    francisco paco
    frederick fred freddie
    gabriel gabe
    geoffrey geoff
    gerald gerry jerry
    gregory greg
    henry hank
    jacob jake
    jacqueline jackie
    james jim jimmy jamie
    jeffrey jeff
    jennifer jen jenn jenny
    jessica jess
    john johnny
    jonathan jon jonny
    jose pepe
    joseph joe joey
    joshua josh
    judith judy
    katherine kate kathy katie kat
    kathleen kathy
    kathryn kate kathy katie
    kenneth ken kenny
    kimberly kim
    lawrence larry
    leonard len lenny
    margaret maggie meg peggy
    matthew matt
    maximilian max
    melanie mel
    melissa mel
    michael mike mick mikey
    nathan nate
    nathaniel nate
    nicholas nick
    oliver ollie
    pamela pam
    patricia pat patty trish tricia
    patrick pat paddy
    peter pete
    philip phil
    phillip phil
    raymond ray
    rebecca becky becca
    richard rich rick ricky dick
    robert rob robbie bob bobby
    ronald ron
    russell russ
    samantha sam
    samuel sam
    sandra sandy
    stephanie steph
    stephen steve
    steven steve
    susan sue susie
    theodore theo ted
    thomas tom tommy
    timothy tim
    victoria vicky vicki tori
    vincent vince
    walter walt
    william will bill billy
    zachary zach zack
"""


def _index_nicknames() -> dict[str, frozenset[str]]:
    formal_names: defaultdict[str, frozenset[str]] = defaultdict(frozenset)
    for line in _NICKNAME_LINES.strip().splitlines():
        formal_name, *nicknames = line.split()
        for nickname in nicknames:
            formal_names[nickname] |= {formal_name}
    return dict(formal_names)


FORMAL_NAMES_BY_NICKNAME = _index_nicknames()
GIVEN_NAMES = _build_word_set(_NICKNAME_LINES)
