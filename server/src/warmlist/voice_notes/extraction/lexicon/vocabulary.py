"""Function words and nouns. Each name is a regular expression group.

A new thing that people send each other, such as "floor plan", goes in DELIVERABLE.
"""

from warmlist.voice_notes.patterns import build_alternation

SUBJECT_PRONOUN = build_alternation("he, i, she, they, we")
OBJECT_PRONOUN = build_alternation("her, him, them")
THING_PRONOUN = build_alternation("it, one, that, them, this, those")
# A capitalised word. Every other pattern ignores case.
NAME = r"(?-i:[A-Z]\w+)"
POSSESSIVE = build_alternation("her, his, my, our, their")
DETERMINER = rf"(?:{POSSESSIVE}|the|a|an|some|that|this|those|these|another)"
PREPOSITION = build_alternation(
    """about, after, around, at, before, between, by, for, from, in, into, like, of, on, over, re,
    regarding, through, to, until, with, without"""
)
# Up to three words before a noun.
MODIFIERS = rf"(?:(?!(?:{PREPOSITION}|no)\b)[^ ]+ ){{0,3}}"
ADVERB = build_alternation(
    """absolutely, actually, all, already, also, apparently, basically, both, certainly, currently,
    definitely, finally, first, go ahead and, just, kindly, maybe, now, only, perhaps, possibly,
    probably, quickly, really, recently, still, then, totally, try and, urgently"""
)
ADVERBS = rf"(?:{ADVERB} )*"
# Words that join clauses or fill the gap between them, and carry no content.
CONNECTOR = build_alternation(
    """actually, after that, all right, alright, also, and, another thing, anyway, anyways,
    apparently, basically, before i forget, besides that, btw, but, by the way,
    (?<!thing )(?<!one )else, finally, fyi, honestly, in the meantime, it turns out, kindly,
    last thing, lastly, maybe, meanwhile, oh, ok, okay, one (?:more |other |last )?thing,
    other than that, otherwise, please, plus, so, then, turns out, what else, yeah, yes"""
)
# Also content words, so they are dropped only at the start of a clause.
OPENER = build_alternation(
    """:]), bad news, definitely, don't forget(?= (?:he|she|they|his|her|their) ), first of all,
    (?:first|second|third)(?! (?:impression|floor|time|thing|week)), firstly, for context,
    for the record, fun fact, good news, hey, i am thinking, i believe,
    (?:i )?(?:found out|learned|learnt)(?: that)?, i guess, i (?:have to|must|should) (?:say|admit),
    i mean,
    (?:(?:i )?(?:need to|must|should) )?remember(?: that)?(?= (?:he|she|they|his|her|their) ),
    i reckon, i suppose, i think, i would say, it looks like, it sounds like, just,
    keep in mind(?: that)?, let me (?:see|think), like, looks like,
    (?:note|remember|don't forget) that, note to self(?! to), now,
    (?:number )?(?:one|two|three|four)(?=[, oops, probably, quick one, right, secondly, shoot,
    side note, sounds like, to be honest, try and, (?:two|three|a few|a couple of|couple of) things,
    well, welp"""
)
# A clause after one of these belongs to the clause before it.
SUBORDINATOR = build_alternation(
    """as soon as, because, how, how long, how many, how much, if, in case, once, since, that,
    unless, what, when, whenever, where, whether, which, while, who, why"""
)
REPORTING_VERB = build_alternation(
    r"""agreed, confirmed, decided, feels?, forget, guess, heard, hopes?, hoping, knows?, mentioned,
    promised, reckons?, remember, said, say, saying, says, sure, swore,
    (?:tell|told|remind|promised|assured) (?:\w+), thinks?, thought, worried"""
)
DELIVERABLE = build_alternation(
    """address, agenda, agreement, analysis, answer, application, approval, article, artwork, audit,
    availability, bid, breakdown, brief, brochure, call back, callback, candidates,
    case stud(?:y|ies), catalog(?:ue)?, certificate, certs?, change order, chart, checklist, cma,
    coi, comments, comparison, comps, concepts?, contract, copy, costings?, costs, cv, data, dates,
    deck, demo, deposit, designs?, details, diagram, directions, disclosures?, docs, documents?,
    draft, drawings?, edits, estimates?, examples?, feedback, figures, files?, financials,
    (?:floor|site|meal|treatment|project|care) plan, forecast, forms?, gallery, guide, headcount,
    illustration, info, information, instructions, intro, introduction, invite, invoice, itinerary,
    kit, layout, lease, letter, link, list, listings, logo, loi, manual, measurements, memo, menu,
    mock-?ups?, msa, nda, notes, numbers, offer, one pager, one-pager, options, outline, overview,
    pack, packet, paperwork, payment, photos, pics, pictures, plans, po, policy, portfolio,
    presentation, price, price list, prices, pricing, program(?:me)?, projections, proofs?,
    proposals?, prototype, purchase order, questionnaire, quotation, quotes?, rate card, rates,
    recap, receipts?, recommendations?, recording, records, redlines?, references?, refs, refund,
    renderings?, renders?, replacement, reply, report, results, resume, retainer, returns?,
    revisions?, roadmap, samples?, schedule, scope, script, sheet, shortlist, sign[ -]?off,
    sketches, slides, sow, specs?, spreadsheet, statement of work, statements?, summary, swatches,
    template, terms, testimonials?, timeline, translation, update, valuation, video, w-?9, waiver,
    walkthrough, white paper, wireframes, write-?up, writeup, w-?2s?, x-?rays"""
)
TOPIC_NOUN = build_alternation(
    """allergic, allergy, anniversary, baby, birthday, board, boss, budget, business, cat, ceo, cfo,
    company, competitor, concern, conference, contract, cto, dad, daughter, deadline, deal,
    decision, decision maker, dog, employees, family, father, funding, hiring, husband, kickoff,
    kids?, launch, lease, legal, mom, mother, mum, next call, next meeting, office, originally,
    partner, pilot, price, pricing, procurement, project, puppy, renewal, revenue, rollout, son,
    supplier, team, timeline, twins, vegan, vegetarian, vendor, wedding, wife"""
)
EVENT_NOUN = build_alternation(
    """anniversary, appointment, audit, birthday, breakfast, call, class, closing, coffee,
    conference, delivery, demo, deposition, dinner, drinks, event, exam, expo, fitting, gala,
    go-live, graduation, hearing, holiday, inspection, install, interview, kickoff, launch, lunch,
    meeting, open house, party, presentation, renewal, review, session, shoot, show, showing,
    surgery, tasting, trial, trip, vacation, viewing, visit, walk-through, walkthrough, webinar,
    wedding, workshop"""
)
NOUN_MODIFIER = build_alternation(
    """calendar, discovery, first, follow[ -]up, good, great, intro, kickoff, last, next, phone,
    quick, sales, second, short, video, zoom"""
)
HOBBY = build_alternation(
    """baking, baseball, basketball, beekeeping, bees, biking, birdwatching, board games, boat,
    camping, chess, choir, climber, climbing, cooking, cricket, crossfit, cycling, cyclist, drums,
    fishing, foodie, football, formula one, gardener, gardening, golf, golfer, golfing, guitar,
    hiker, hiking, hockey, ironman, jazz, kayaking, knitting, marathons?, opera, padel, photography,
    piano, pickleball, pilates, poker, pottery, rugby, runner, sailing, sailor, science fiction,
    sci-fi, scuba, skier, skiing, snowboarding, soccer, sourdough, squash, surfer, surfing, swimmer,
    swimming, tennis, theater, theatre, triathlons?, vinyl, violin, whiskey, whisky, woodworking,
    yoga"""
)
