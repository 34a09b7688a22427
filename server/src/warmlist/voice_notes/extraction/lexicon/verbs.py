"""Verbs. Each name but the word lists and VERB_BY_GERUND is a regular expression group.

A new verb of action goes in one of the first two lists: "notarize" is only ever a verb, so it is
in `_PLAIN_ACTIONS`, and "invoice" is also a noun, so it is in `_AMBIGUOUS_ACTIONS`. If the noun is
the more common use, as for "invoice", the word also goes in `USUALLY_NOUN`.
"""

from warmlist.voice_notes.patterns import build_alternation, join_alternatives, split_phrases

# Verbs that are rarely anything else, so they mark an instruction wherever they stand.
_PLAIN_ACTIONS = split_phrases(
    """add, amend, apologise, apologize, approach, arrange, ask, assess, assign, attach, bring, buy,
    calculate, call back, cancel, catch up, chase, chase down, chase up, check back, check in,
    check on, check with, circle back, circulate, clarify, collate, come back, compare, compile,
    confirm, congratulate, coordinate, countersign, create, deliver, determine, dig out, dig up,
    discuss, double check, draft up, draw up, drop by, drop in, drop off, enquire, enrol, enroll,
    escalate, evaluate, expedite, explain, fetch, figure out, fill in, fill out, finalise, finalize,
    find, find out, finish, fire off, firm up, flesh out, follow up, generate, get back,
    get in touch, give, grab, hand over, hit up, identify, inform, inquire, inspect, introduce,
    investigate, invite, knock up, lend, line up, locate, look into, look over, look up, loop back,
    loop in, nail down, negotiate, nominate, notarize, notify, nudge, obtain, onboard, organise,
    organize, pass along, pass on, pencil in, pick up, ping, pop in, pop round, prepare, price up,
    prioritize, proofread, propose, publish, pull together, put together, reach, reach back out,
    reach out, read over, rearrange, reassess, rebook, recalculate, recheck, recommend, reconcile,
    reconfirm, reconnect, redraft, re-engage, reengage, refer, refill, reimburse, reissue,
    remeasure, remind, renew, reorder, replace, reply, reprice, reprint, requote, rerun, reschedule,
    resend, reserve, resolve, respond, restock, resubmit, resume talks, retouch, retrieve, retry,
    revise, revisit, rework, rewrite, ring back, rsvp, send, send over, set up, sign up, sort out,
    stop by, submit, suggest, summarise, summarize, swing back, swing by, tell, thank, touch base,
    track down, translate, type up, verify, wish, work out, work up, wrap up, write, write back,
    write up"""
)
# Verbs that are also nouns or describe facts, so they need an object or a cue.
_AMBIGUOUS_ACTIONS = split_phrases(
    """adjust, answer, apply, approve, bid, bill, bind, block, book, brief, bug, build, bump, buzz,
    call, cc, change, charge, check, clean, close, collect, comp, complete, connect, contact, copy,
    correct, cost, courier, credit, cut, debrief, decide, demo, deposit, dm, do, download, draft,
    drop, edit, email, enter, estimate, export, extend, fax, feature, file, fix, flag, flick,
    forward, gather, get, go, hassle, help, hit, hold, hook, host, include, install, interview,
    intro, invoice, issue, join, keep, leave, let, link, list, load, lock in, lodge, log, look,
    loop, mail, make, measure, meet, mention, message, mock up, move, nag, offer, open up, order,
    pack, paint, patch, pay, pester, phone, pick, pitch, plan, poke, pop, post, prep, present,
    price, print, process, prod, provide, pull, push, put, quote, raise, read, recall, record,
    redline, redo, refund, register, release, remove, repair, request, research, return, revert,
    review, ring, run, run by, say, scan, schedule, scope, screen, see, serve, service, set, settle,
    share, ship, shoot, shortlist, show, sign, sketch, slack, sort, source, speak, stage, start,
    survey, swap, switch, sync, tag, take, talk, test, text, transfer, treat, trim, try, tweak,
    update, upload, use, venmo, visit, waive, walk, warn, whatsapp, wire, work, zoom"""
)
ACTION_VERBS = _PLAIN_ACTIONS + _AMBIGUOUS_ACTIONS
PLAIN_ACTION = join_alternatives(_PLAIN_ACTIONS)
ACTION = rf"(?:(?:re-?(?!sign|sort|serve))??{join_alternatives(ACTION_VERBS)})"
# Before "the" or a date these are usually nouns: "the demo next week".
USUALLY_NOUN = build_alternation(
    """bug, charge, close, cost, credit, demo, deposit, do, feature, go, help, hit, hold, install,
    invoice, list, log, order, paint, plan, post, price, process, quote, record, release, repair,
    request, run, say, scan, screen, see, service, set, show, sketch, source, stage, start, talk,
    test, transfer, use, work"""
)

CONTACTING = build_alternation(
    """call, check in, email, follow up, get back, message, phone, ping, reach out, ring, text,
    touch base, write"""
)
MEETING = build_alternation(
    """be in touch, catch up, chat, check in, circle back, follow up, get together,
    (?:grab|get|do|have) (?:a )?(?:coffee|lunch|dinner|breakfast|drinks?|call|chat), meet,
    pick (?:this|it|things) (?:back )?up, reconnect, regroup, revisit,
    (?:set up|schedule|book|arrange) (?:a|an|another), speak, sync, talk, touch base"""
)
# What a contact can promise to do for the user: "she will | get back to me".
CONTACT_ACTION = build_alternation(
    r"""approve, ask, be in touch, bring, call, chase, check, circle back, come back (?:to|with),
    confirm, connect (?:me|us), countersign, deliver, dig (?:out|up), draft,
    drop (?:it |them )?(?:off|by), email, fax, fill (?:in|out), find out, follow up, forward,
    get (?!married|a new|better|\w+ed\b)\w+, get back,
    (?:get|give|tell|update|ping|shoot|drop|loop|flick|message|invoice|contact|phone) (?:me|us),
    have \w+(?: \w+)? (?:back|ready|done|over), have \w+(?: \w+)? (?:for|to) (?:me|us),
    have a (?:think|look), have an? (?:answer|decision), intro, introduce,
    (?!love|like|hate|need|want)\w+ (?:it|them), keep (?:me|us), let (?:me|us) know,
    look (?:at|over|into), loop in, mail, make a decision, make an intro(?:duction)?, pass, pay,
    provide, pull, put (?:me|us), put together, reach out, read, refer, reply, (?:re)?send, respond,
    return, revert, review, ring, run (?:it|this|that|the),
    (?:scan|print|post|upload|ship|finish|fill|look) that, schedule, set up, share, sign, submit,
    take a look, (?:talk|speak) (?:to|with), text, think (?:about it|it over), upload, wire,
    write"""
)
# With a date, these tell of someone's plans and promise nothing: "she will move in May".
LIFE_EVENT = build_alternation(
    "do, get (?:back$|married), go, host, join, leave, move, return, run, speak, start, visit, work"
)
# After "I have to" or "I will", these describe a state or fill a pause.
NON_ACTION = build_alternation(
    r"""admit, be(?! in touch), believe, bet, confess, do the needful, (?:drop it|try|shoot)$, feel,
    get ahead of, get better, get the (?:feeling|sense|impression),
    give (?:her|him|them) (?:that|credit)$, (?:go|run|stop|dash)$, guess, hand it to, hate,
    have (?:been|known|\w+ed|sent|done|gone|told|thought|brought), hope, imagine, know,
    leave (?:\w+ (?:alone|be)|it(?! with)), let it go, like, look forward, lose, love,
    mention(?= (?:that|he|she|they)\b), miss, never, not,
    say(?! (?:thank|hi|hello|happy|congrat|sorry|yes|no)\w*), see(?= how\b|$), tell you,
    think(?! (?:about|of|it|through)\b), understand, wait, win"""
)

AUXILIARY = build_alternation(
    """(?<=i )am, are, aren't, can, can't, could, couldn't, did, didn't, does, doesn't, don't, had,
    has, hasn't, have, haven't, is, isn't, may (?:be|have|not|need|want), might, must, mustn't,
    should, shouldn't, was, wasn't, were, weren't, will, won't, would, wouldn't"""
)
THIRD_PERSON = build_alternation(
    """adores, arrives, begins, closes, coaches, collects, comes, costs, covers, decides, depends,
    ends, enjoys, expects, expires, feels, finishes, gets, goes, graduates, handles, happens, hates,
    helps, includes, keeps, kicks, knows, lands, launches, leaves, likes, lives, looks, loves,
    makes, manages, matters, meets, moves, needs, opens, owes, owns, plays, prefers, renews, resets,
    retires, runs, says, seems, sits, sounds, speaks, spends, starts, supports, swears, takes,
    teaches, thinks, turns, uses, wants, works, wraps"""
)
IRREGULAR_PAST = build_alternation(
    """ate, became, began, bought, broke, brought, built, came, caught, chose, did, didn't, drove,
    fell, felt, flew, forgot, found, gave, got, grew, had, heard, held, kept, knew, left, lost,
    made, met, paid, ran, rang, said, sat, saw, sent, sold, spent, spoke, swore, thought, told,
    took, was, wasn't, went, were, weren't, won, wrote"""
)
PAST = rf"(?:{IRREGULAR_PAST}|(?!(?:\w*eed|hundred|\w?\w?ed)\b)\w+ed)"
FINITE = rf"(?:{AUXILIARY}|{THIRD_PERSON}|{PAST})"

# Holds every candidate spelling ("sharing", "shareing"); only real ones occur in a note.
VERB_BY_GERUND = {
    f"{stem}ing": verb
    for verb in (phrase.split()[0] for phrase in ACTION_VERBS)
    for stem in (verb, verb.removesuffix("e"), verb + verb[-1])
}
