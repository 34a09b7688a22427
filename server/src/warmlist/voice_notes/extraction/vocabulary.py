"""Function words and topic nouns. Each name is a regular expression group."""

from warmlist.voice_notes.patterns import build_alternation

SUBJECT_PRONOUN = build_alternation("i, we, he, she, they")
OBJECT_PRONOUN = build_alternation("him, her, them")
# A capitalised word. Every other pattern ignores case.
NAME = r"(?-i:[A-Z]\w+)"
POSSESSIVE = build_alternation("her, his, their, our, my")
DETERMINER = rf"(?:{POSSESSIVE}|the|a|an|some|that|this|those|these|another)"
PREPOSITION = build_alternation(
    """about, after, around, at, before, between, by, for, from, in, into, like, of, on, over, re,
    regarding, through, to, until, with, without"""
)
ADVERB = build_alternation(
    """also, really, still, just, definitely, probably, actually, absolutely, maybe, then, totally,
    quickly, certainly, basically, urgently, already, currently, apparently, recently, finally,
    both, all, now, perhaps, only, first, possibly, go ahead and, try and, kindly"""
)
ADVERBS = rf"(?:{ADVERB} )*"
# Words that join clauses or fill the gap between them, and carry no content.
CONNECTOR = build_alternation(
    """and, but, so, also, then, plus, oh, okay, ok, anyway, anyways, alright, all right, yeah, yes,
    by the way, btw, fyi, finally, lastly, otherwise, (?<!thing )(?<!one )else, meanwhile,
    in the meantime, apparently, one (?:more |other |last )?thing, another thing, other than that,
    besides that, last thing, what else, after that, before i forget, turns out, it turns out,
    basically, honestly, actually, maybe, please, kindly"""
)
# Also content words, so they are dropped only at the start of a clause.
OPENER = build_alternation(
    """well, welp, shoot, oops, right, now, like, hey, quick one, note to self(?! to), try and,
    (?:number )?(?:one|two|three|four)(?=[, :]), firstly, secondly, first of all,
    (?:first|second|third)(?! (?:impression|floor|time|thing|week)), probably, definitely, just,
    fun fact, for context, for the record, good news, bad news, i think, i am thinking, i would say,
    i guess, i mean, i suppose, i reckon, i believe, looks like, sounds like, it sounds like,
    it looks like, (?:two|three|a few|a couple of|couple of) things, let me (?:see|think),
    i (?:have to|must|should) (?:say|admit), to be honest, (?:note|remember|don't forget) that,
    (?:i )?(?:found out|learned|learnt)(?: that)?, keep in mind(?: that)?, side note,
    (?:(?:i )?(?:need to|must|should) )?remember(?: that)?(?= (?:he|she|they|his|her|their) ),
    don't forget(?= (?:he|she|they|his|her|their) )"""
)
# A clause after one of these belongs to the clause before it.
SUBORDINATOR = build_alternation(
    """that, if, whether, when, whenever, once, while, unless, because, since, what, how, how much,
    how many, how long, where, who, which, why, as soon as, in case"""
)
REPORTING_VERB = build_alternation(
    r"""said, says, say, thinks?, thought, mentioned, knows?, heard, hopes?, hoping, guess,
    reckons?, saying, swore, sure, worried, confirmed, promised, agreed, forget, remember, decided,
    feels?, (?:tell|told|remind|promised|assured) (?:\w+)"""
)
DELIVERABLE = build_alternation(
    """proposals?, quotes?, quotation, estimates?, deck, slides, pricing, prices, price list, demo,
    rate card, rates, contract, agreement, nda, sow, statement of work, invoice, samples?, brochure,
    case stud(?:y|ies), references?, portfolio, one pager, one-pager, details, numbers, figures,
    info, information, link, copy, draft, summary, recap, notes, timeline, breakdown, intro, answer,
    introduction, mock-?ups?, report, specs?, paperwork, feedback, update, catalog(?:ue)?, bid,
    examples?, testimonials?, recommendations?, agenda, call back, callback, walkthrough, resume,
    cv, drawings?, plans, designs?, photos, pictures, files?, forms?, documents?, docs, certificate,
    letter, manual, receipts?, statements?, list, options, comps, listings, schedule, itinerary,
    menu, article, presentation, results, measurements, price, costs, costings?, forecast, outline,
    brief, write-?up, spreadsheet, recording, instructions, refund, replacement, valuation,
    comparison, diagram, analysis, audit, chart, checklist, data, guide, logo, overview, prototype,
    questionnaire, roadmap, scope, video, template, terms, translation, white paper, address,
    directions, proofs?, artwork, reply, refs, certs?, coi, w-?9, w-?2s?, po, purchase order, msa,
    loi, cma, lease, application, disclosures?, waiver, policy, illustration, returns?, financials,
    projections, redlines?, revisions?, edits, renders?, renderings?, sketches, swatches, pics,
    gallery, shortlist, candidates, sheet, packet, pack, kit, program(?:me)?, invite, deposit,
    payment, retainer, change order, offer, dates, availability, writeup, memo, comments,
    (?:floor|site|meal|treatment|project|care) plan, approval, sign[ -]?off, headcount, records,
    x-?rays, script, wireframes, concepts?, layout"""
)
TOPIC_NOUN = build_alternation(
    """budget, deadline, decision, contract, renewal, launch, rollout, board, team, company,
    business, deal, project, timeline, price, pricing, funding, procurement, legal, boss, ceo, cfo,
    cto, competitor, vendor, supplier, office, lease, pilot, kickoff, conference, birthday,
    anniversary, wedding, wife, husband, partner, son, daughter, kids?, twins, baby, family, mom,
    mum, dad, mother, father, dog, cat, puppy, vegan, vegetarian, allergic, allergy, originally,
    decision maker, employees, revenue, hiring, next meeting, next call, concern"""
)
EVENT_NOUN = build_alternation(
    """meeting, appointment, call, visit, lunch, dinner, coffee, drinks, breakfast, demo, session,
    walkthrough, walk-through, inspection, showing, viewing, open house, closing, hearing, trial,
    deposition, interview, launch, kickoff, go-live, conference, show, expo, wedding, party, event,
    shoot, tasting, fitting, surgery, exam, audit, renewal, vacation, holiday, trip, presentation,
    workshop, webinar, install, delivery, review, birthday, anniversary, graduation, gala, class"""
)
NOUN_MODIFIER = build_alternation(
    """quick, short, phone, video, zoom, sales, intro, follow[ -]up, calendar, good, great, first,
    second, next, last, kickoff, discovery"""
)
HOBBY = build_alternation(
    """marathons?, triathlons?, ironman, golf, golfer, golfing, tennis, pickleball, padel, squash,
    soccer, football, baseball, basketball, hockey, rugby, cricket, cycling, cyclist, biking,
    runner, hiking, hiker, climbing, climber, skiing, skier, snowboarding, surfing, surfer, sailing,
    sailor, fishing, boat, kayaking, camping, scuba, swimming, swimmer, yoga, pilates, crossfit,
    chess, poker, guitar, piano, violin, drums, choir, jazz, opera, theatre, theater, pottery,
    woodworking, knitting, gardening, gardener, baking, sourdough, cooking, photography,
    birdwatching, bees, beekeeping, whisky, whiskey, vinyl, sci-fi, science fiction, board games,
    formula one, foodie"""
)
