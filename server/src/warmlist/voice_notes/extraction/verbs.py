"""Verb lexicon. Each name is a regular expression group."""

from warmlist.voice_notes.patterns import any_of, join_alternatives, split_phrases

# Verbs that are rarely anything else, so they mark an instruction wherever they stand.
_PLAIN_ACTIONS = split_phrases(
    """add, apologise, apologize, arrange, ask, attach, bring, buy, cancel, catch up, chase,
    check back, check in, circle back, clarify, come back, compile, confirm, congratulate, create,
    deliver, dig out, dig up, discuss, double check, draw up, drop by, drop off, explain,
    figure out, fill in, fill out, finalise, finalize, find, find out, finish, fire off, follow up,
    get back, get in touch, give, grab, inform, introduce, investigate, invite, lend, line up,
    look into, look up, loop back, loop in, nominate, notify, nudge, organise, organize, pass along,
    pass on, pencil in, pick up, ping, prepare, propose, pull together, put together,
    reach back out, reach out, reconnect, recommend, refer, remind, renew, reply, reschedule,
    resend, reserve, respond, revise, revisit, rework, rsvp, send, set up, sign up, sort out,
    stop by, submit, suggest, swing by, tell, thank, touch base, verify, wish, write, write up"""
)
# Verbs that are also nouns or describe facts, so they need an object or a cue.
_AMBIGUOUS_ACTIONS = split_phrases(
    """answer, approve, bill, block, book, brief, build, call, cc, change, check, collect, complete,
    connect, contact, copy, correct, demo, dm, do, draft, drop, edit, email, fix, flag, forward,
    gather, get, go, hook, host, include, intro, invoice, issue, join, keep, leave, let, lock in,
    look, mail, make, meet, mention, message, mock up, move, offer, order, pay, phone, pitch, plan,
    post, prep, present, price, print, provide, pull, push, put, quote, raise, read, redo, refund,
    register, request, research, return, review, ring, run, say, schedule, scope, see, share, ship,
    shoot, show, sign, speak, start, sync, take, talk, text, try, tweak, update, upload, visit,
    walk, whatsapp, work"""
)
ACTION_VERBS = _PLAIN_ACTIONS + _AMBIGUOUS_ACTIONS
PLAIN_ACTION = join_alternatives(_PLAIN_ACTIONS)
ACTION = join_alternatives(ACTION_VERBS)

CONTACTING = any_of(
    "call, ring, phone, email, text, message, ping, reach out, follow up, check in, write, get back"
)
MEETING = any_of(
    """be in touch, meet, talk, speak, chat, catch up, reconnect, regroup, sync, touch base,
    check in, revisit, circle back, follow up, get together, pick (?:this|it|things) (?:back )?up,
    (?:grab|get|do|have) (?:a )?(?:coffee|lunch|dinner|breakfast|drinks?|call|chat),
    (?:set up|schedule|book|arrange) (?:a|an|another)"""
)
# What a contact can promise to do for the user.
AWAITED_ACTION = any_of(
    r"""get back, come back to, send, email, call, ring, text, forward, share, confirm, sign,
    review, let (?:me|us) know, introduce, intro, connect (?:me|us), put (?:me|us), refer, reply,
    respond, follow up, loop in, circle back, reach out, be in touch, check, look (?:at|over|into),
    take a look, pay, (?:get|give|tell|update|ping|shoot|drop|loop) (?:me|us),
    run (?:it|this|that|the), pass, (?:talk|speak) (?:to|with), ask, think (?:about it|it over),
    make an intro(?:duction)?, have an answer, find out, drop (?:it |them )?(?:off|by), deliver,
    bring, set up, schedule, make a decision, submit, wire, mail, return, approve, provide,
    put together, keep (?:me|us), have \w+(?: \w+)? (?:for|to) (?:me|us),
    (?:scan|print|post|upload|ship|finish|fill|look) (?:it|them|that)"""
)
# After "I have to" or "I will", these describe a state or fill a pause.
NON_ACTION = any_of(
    r"""say(?! (?:thank|hi|hello|happy|congrat|sorry|yes|no)\w*), admit, confess, get better,
    get the (?:feeling|sense|impression), look forward, be(?! in touch), not, never,
    have (?:been|known|\w+ed|sent|done|gone|told|thought|brought), miss, bet, guess, like, love,
    hate, know, feel, hope, believe, understand, imagine, mention(?= (?:that|he|she|they)\b),
    tell you, see(?= how\b|$), (?:go|run|stop|dash)$, give (?:her|him|them) (?:that|credit)$,
    think(?! (?:about|of|it|through)\b), hand it to, wait, win, lose"""
)

AUXILIARY = any_of(
    """is, are, am, was, were, has, have, had, will, would, can, could, might, should, must, does,
    did, isn't, aren't, wasn't, weren't, hasn't, haven't, won't, wouldn't, can't, couldn't, doesn't,
    don't, didn't, may (?:be|have|not|need|want)"""
)
THIRD_PERSON = any_of(
    """adores, arrives, begins, closes, coaches, collects, comes, costs, covers, decides, depends,
    ends, enjoys, expects, expires, feels, finishes, gets, goes, graduates, handles, happens, hates,
    helps, includes, keeps, kicks, knows, lands, launches, leaves, likes, lives, looks, loves,
    makes, manages, matters, meets, moves, needs, opens, owes, owns, plays, prefers, renews, resets,
    retires, runs, says, seems, sits, sounds, speaks, spends, starts, supports, takes, teaches,
    thinks, turns, uses, wants, works, wraps"""
)
IRREGULAR_PAST = any_of(
    """ate, became, began, bought, broke, brought, built, came, caught, chose, did, drove, fell,
    felt, flew, forgot, found, gave, got, grew, had, heard, held, kept, knew, left, lost, made, met,
    paid, ran, rang, said, sat, saw, sent, sold, spent, spoke, thought, told, took, was, wasn't,
    went, were, weren't, didn't, won, wrote"""
)
PAST = rf"(?:{IRREGULAR_PAST}|(?!(?:\w*eed|hundred|\w?\w?ed)\b)\w+ed)"
FINITE = rf"(?:{AUXILIARY}|{THIRD_PERSON}|{PAST})"

# Holds every candidate spelling ("sharing", "shareing"); only real ones occur in a note.
VERB_BY_GERUND = {
    f"{stem}ing": verb
    for verb in (phrase.split()[0] for phrase in ACTION_VERBS)
    for stem in (verb, verb.removesuffix("e"), verb + verb[-1])
}
