"""Verb lexicon. Each name is a regular expression group."""

from warmlist.voice_notes.patterns import build_alternation, join_alternatives, split_phrases

# Verbs that are rarely anything else, so they mark an instruction wherever they stand.
_PLAIN_ACTIONS = split_phrases(
    """add, amend, apologise, apologize, approach, arrange, ask, assign, attach, bring, buy,
    calculate, cancel, catch up, chase, chase up, check back, check in, circle back, circulate,
    clarify, collate, come back, compare, compile, confirm, congratulate, coordinate, create,
    deliver, dig out, dig up, discuss, double check, draw up, drop by, drop in, drop off, enquire,
    enrol, enroll, escalate, expedite, explain, fetch, figure out, fill in, fill out, finalise,
    finalize, find, find out, finish, fire off, flesh out, follow up, generate, get back,
    get in touch, give, grab, hand over, inform, inquire, introduce, investigate, invite, knock up,
    lend, line up, look into, look over, look up, loop back, loop in, negotiate, nominate, notify,
    nudge, onboard, organise, organize, pass along, pass on, pencil in, pick up, ping, pop in,
    pop round, prepare, prioritize, proofread, propose, publish, pull together, put together, reach,
    reach back out, reach out, read over, rearrange, rebook, recalculate, recommend, reconcile,
    reconnect, refer, reimburse, reissue, remind, renew, reorder, replace, reply, reschedule,
    resend, reserve, resolve, respond, resubmit, revise, revisit, rework, rewrite, rsvp, send,
    send over, set up, sign up, sort out, stop by, submit, suggest, summarise, summarize, swing by,
    tell, thank, touch base, track down, translate, type up, verify, wish, work out, work up, write,
    write back, write up, recheck, reprice, requote, reprint, restock, retry, reconfirm, redraft,
    rerun, retouch, countersign, notarize, inspect, assess, evaluate, obtain, locate, identify,
    determine, remeasure, refill, reassess, resume talks, reengage, re-engage, call back, ring back,
    check on, check with, swing back, hit up, chase down, nail down, firm up, price up, wrap up,
    draft up, retrieve"""
)
# Verbs that are also nouns or describe facts, so they need an object or a cue.
_AMBIGUOUS_ACTIONS = split_phrases(
    """adjust, answer, apply, approve, bill, block, book, brief, bug, build, buzz, call, cc, change,
    charge, check, collect, complete, connect, contact, copy, correct, courier, credit, demo,
    deposit, dm, do, download, draft, drop, edit, email, export, extend, fax, feature, file, fix,
    flag, flick, forward, gather, get, go, hassle, help, hit, hook, host, include, install, intro,
    invoice, issue, join, keep, leave, let, lock in, log, look, mail, make, measure, meet, mention,
    message, mock up, move, offer, order, pay, pester, phone, pitch, plan, poke, pop, post, prep,
    present, price, print, process, prod, provide, pull, push, put, quote, raise, read, record,
    redo, refund, register, release, remove, repair, request, research, return, review, ring, run,
    say, scan, schedule, scope, see, set, settle, share, ship, shoot, show, sign, sketch, slack,
    sort, source, speak, start, swap, sync, take, talk, test, text, transfer, treat, try, tweak,
    update, upload, visit, walk, whatsapp, wire, work, decide, pick, debrief, warn, hold, patch,
    paint, service, serve, run by, estimate, bid, list, pack, load, clean, tag, use, cut, close,
    open up, recall, loop, link, screen, interview, shortlist, rsvp, bump, nag, zoom, venmo, comp,
    waive, bind, lodge, stage, survey, redline, revert, enter, switch, trim, cost"""
)
ACTION_VERBS = _PLAIN_ACTIONS + _AMBIGUOUS_ACTIONS
PLAIN_ACTION = join_alternatives(_PLAIN_ACTIONS)
ACTION = rf"(?:(?:re-?(?!sign|sort|serve))??{join_alternatives(ACTION_VERBS)})"
# Before "the" or a date these are usually nouns: "the demo next week".
USUALLY_NOUN = build_alternation(
    """do, go, say, see, work, price, plan, start, run, post, order, talk, demo, quote, invoice,
    show, set, test, scan, release, deposit, charge, credit, help, record, transfer, repair,
    install, feature, process, source, hit, log, bug, sketch, request, list, cost, service, paint,
    use, screen, stage, close, hold"""
)

CONTACTING = build_alternation(
    """call, ring, phone, email, text, message, ping, reach out, follow up, check in, write,
    get back, touch base"""
)
MEETING = build_alternation(
    """be in touch, meet, talk, speak, chat, catch up, reconnect, regroup, sync, touch base,
    check in, revisit, circle back, follow up, get together, pick (?:this|it|things) (?:back )?up,
    (?:grab|get|do|have) (?:a )?(?:coffee|lunch|dinner|breakfast|drinks?|call|chat),
    (?:set up|schedule|book|arrange) (?:a|an|another)"""
)
# What a contact can promise to do for the user.
AWAITED_ACTION = build_alternation(
    r"""get back, come back (?:to|with), (?:re)?send, revert, have a (?:think|look), email, call,
    ring, text, forward, share, confirm, sign, review, let (?:me|us) know, introduce, intro,
    connect (?:me|us), put (?:me|us), refer, reply, respond, follow up, loop in, circle back,
    reach out, be in touch, check, look (?:at|over|into), take a look, pay,
    (?:get|give|tell|update|ping|shoot|drop|loop|flick|message|invoice|contact|phone) (?:me|us),
    run (?:it|this|that|the), pass, (?:talk|speak) (?:to|with), ask, think (?:about it|it over),
    make an intro(?:duction)?, have an? (?:answer|decision), find out,
    drop (?:it |them )?(?:off|by), deliver, bring, set up, schedule, make a decision, submit, wire,
    mail, return, approve, provide, put together, keep (?:me|us),
    have \w+(?: \w+)? (?:for|to) (?:me|us), (?!love|like|hate|need|want)\w+ (?:it|them),
    (?:scan|print|post|upload|ship|finish|fill|look) that, dig (?:out|up),
    have \w+(?: \w+)? (?:back|ready|done|over), fill (?:in|out), draft, write, upload, fax, pull,
    read, countersign, chase, get (?!married|a new|better|\w+ed\b)\w+"""
)
AWAITED_VERB = build_alternation("send, call, email, sign, pay, confirm, decide, review, deliver")
# With a date, these tell of someone's plans and promise nothing: "she will move in May".
LIFE_EVENT = build_alternation(
    "work, start, leave, go, run, move, join, host, visit, speak, return, get (?:back$|married), do"
)
# After "I have to" or "I will", these describe a state or fill a pause.
NON_ACTION = build_alternation(
    r"""say(?! (?:thank|hi|hello|happy|congrat|sorry|yes|no)\w*), admit, confess, get better,
    get ahead of, get the (?:feeling|sense|impression), look forward, be(?! in touch), not, never,
    have (?:been|known|\w+ed|sent|done|gone|told|thought|brought), miss, bet, guess, like, love,
    hate, know, feel, hope, believe, understand, imagine, mention(?= (?:that|he|she|they)\b),
    tell you, see(?= how\b|$), (?:go|run|stop|dash)$, give (?:her|him|them) (?:that|credit)$,
    think(?! (?:about|of|it|through)\b), hand it to, wait, win, lose,
    leave (?:\w+ (?:alone|be)|it(?! with)), (?:drop it|try|shoot)$, do the needful, let it go"""
)

AUXILIARY = build_alternation(
    """is, are, (?<=i )am, was, were, has, have, had, will, would, can, could, might, should, must,
    does, did, isn't, aren't, wasn't, weren't, hasn't, haven't, won't, wouldn't, can't, couldn't,
    doesn't, don't, didn't, shouldn't, mustn't, may (?:be|have|not|need|want)"""
)
THIRD_PERSON = build_alternation(
    """adores, arrives, begins, closes, coaches, collects, comes, costs, covers, decides, depends,
    ends, enjoys, expects, expires, feels, finishes, gets, goes, graduates, handles, happens, hates,
    helps, includes, keeps, kicks, knows, lands, launches, leaves, likes, lives, looks, loves,
    makes, manages, matters, meets, moves, needs, opens, owes, owns, plays, prefers, renews, resets,
    retires, runs, says, seems, sits, sounds, speaks, spends, starts, supports, takes, teaches,
    swears, thinks, turns, uses, wants, works, wraps"""
)
IRREGULAR_PAST = build_alternation(
    """ate, became, began, bought, broke, brought, built, came, caught, chose, did, drove, fell,
    felt, flew, forgot, found, gave, got, grew, had, heard, held, kept, knew, left, lost, made, met,
    paid, ran, rang, said, sat, saw, sent, sold, spent, spoke, swore, thought, told, took, was,
    wasn't, went, were, weren't, didn't, won, wrote"""
)
PAST = rf"(?:{IRREGULAR_PAST}|(?!(?:\w*eed|hundred|\w?\w?ed)\b)\w+ed)"
FINITE = rf"(?:{AUXILIARY}|{THIRD_PERSON}|{PAST})"

# Holds every candidate spelling ("sharing", "shareing"); only real ones occur in a note.
VERB_BY_GERUND = {
    f"{stem}ing": verb
    for verb in (phrase.split()[0] for phrase in ACTION_VERBS)
    for stem in (verb, verb.removesuffix("e"), verb + verb[-1])
}
