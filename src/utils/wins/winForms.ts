/**
 * The clauses that say that the user has won work. Each matches from the start of a clause, so that
 * "hope to sign" and "not signed" fail. The contact's name and company are written as "they".
 */

const WORK =
  '(?:contract|deal|agreement|retainer|sow|msa|statement of work|engagement(?: letter)?|proposal|' +
  'quote|project|pitch|tender|rfp|bid|account|mandate|renewal|extension|order|po|work|business|' +
  '(?<=new )client|gig|phase(?: \\w+)?|paperwork|commission|assignment|brief|listing|pilot|sale)'
/** What the user sells. A contact could also have bought it elsewhere. */
const SERVICE =
  '(?:workshop|training|audit|rebrand|redesign|website|campaign|package|program(?:me)?|session|' +
  'coaching|keynote|shoot|subscription|plan|licen[cs]e|seat|day)s?'
const MODIFIER = '(?!(?:off|up|with|for|to|at|on|in|no|his|her|book|record)\\b)\\S+'
const PURPOSE = '(?: (?:for|on)(?: \\S+){1,5})?'
/** "the rebrand contract". */
const NAMED_WORK = `(?:${MODIFIER} ){0,4}?${WORK}${PURPOSE}`
/** A contact who signs "a big contract" has news of their own; "the contract" is the user's. */
const SHARED_WORK = `(?:(?!(?:an?|another|their)\\b)${NAMED_WORK}|${NAMED_WORK}(?= with (?:us|me)\\b))`
const NAMED_SERVICE = `(?:${MODIFIER} ){0,4}?${SERVICE}${PURPOSE}`
const OFFER = '(?:proposal|quot(?:e|ation)|bid|estimate|sow|tender|fees?|pric(?:e|ing)|rate)'
const OWN_OFFER = `(?:(?:our|my|the) (?:${MODIFIER} ){0,2}?${OFFER}|(?:our|my) (?:offer|terms))${PURPOSE}`
const ORDER = '(?:po|purchase order|deposit)'
const ARRIVAL =
  '(?:c[ao]me (?:back|through|in)|arrived|received|landed|hit the (?:account|bank)|back|in)'
const SIGNING = '(?:(?:counter|re-?)?signed|inked)'
const HIRING = '(?:hired|retained|appointed|engaged|commissioned|contracted)'
const BEING = "(?:are |is |'re )?"
const PROCEEDING = `(?:${BEING}(?:going(?: ahead)?|moving forward)|went ahead|(?:decided|agreed) to (?:go(?: ahead)?|proceed))`
const APPROVAL = '(?:go[- ]ahead|green light)(?: from(?: they)+)?(?: (?:for|on|to) .+)?'

const AUXILIARIES = "(?:(?:has|have|had|just|finally|officially|also|now|all) |'ve |'s )*"
const COPULA = '(?:(?:is|was|has|been|got|just|finally|officially|now|all) )*'
/** "I", "we" or no subject. */
const USER = `(?:(?:i|we) ?)?${AUXILIARIES}`
const CONTACT = `(?:(?:he|she|they|(?:the )?client|(?:the|their|they's|his|her) (?:board|boss|ceo|cfo|team|partners)) ?)+${AUXILIARIES}`
const ANY_PARTY = `(?:${USER}|${CONTACT})`

const OPENING_TIME = '(?:(?:today|yesterday|this (?:morning|afternoon|week)) )?'
/** "Ann called to say that", "Just heard". What is reported counts as the user's own statement. */
const REPORT =
  `(?:(?:${CONTACT}(?:(?:called|rang|phoned|emailed|texted|wrote) to (?:say|confirm|tell me)|` +
  `said|says|confirmed|emailed|told me)|${USER}(?:heard|found out|got word))(?: today| yesterday| this \\w+)?(?: that)? )?`
const TIME =
  '(?:today|yesterday|this|last|at last|after|despite|(?:over|at) (?:lunch|coffee|dinner)|on the (?:spot|call|phone)|starting|on (?:\\w+day|(?:the )?\\d+))'
const TERM = '(?:for|by) (?:\\S+ ){0,3}(?:years?|months?|weeks?|phase|project)'
/** What may follow a form. "Signed for the parcel" and "won at tennis" go on otherwise. */
const CLAUSE_END = `(?=$| (?:${TIME}|${TERM}|with|through|via|from they|in full|as is|without)\\b)`

const SIGNATURE_FORMS = [
  // "Signed!", "They signed the contract", "Signed Northwind as a client"
  `${USER}${SIGNING}(?: ${NAMED_WORK}| for ${NAMED_WORK})?`,
  `${CONTACT}${SIGNING}(?: ${SHARED_WORK}| on the dotted line)?`,
  `${CONTACT}signed (?:(?:up |on )?for )(?:${SHARED_WORK}|(?=our|my)${NAMED_SERVICE})`,
  `${USER}(?:signed|closed|won|landed)(?: they)+(?: as a (?:new )?client)?`,
  // "Got the signed contract back", "Signed SOW came in"
  `(?:${USER}(?:got|received)|${CONTACT}(?:sent(?: back| over)?|returned)) the signed ${NAMED_WORK}(?: back)?`,
  `(?:the )?signed ${NAMED_WORK} ${COPULA}${ARRIVAL}`,
  // "Contract signed", "The contract came back signed"
  `${NAMED_WORK} ${COPULA}(?:(?:c[ao]me )?back )?(?:fully )?(?:${SIGNING}|executed|won|renewed)${PURPOSE}`,
]

const AWARD_FORMS = [
  // "We won the pitch". A contact who wins a pitch has news of their own.
  `${USER}(?:won|landed|secured|bagged|clinched) (?:it|${NAMED_WORK}|${NAMED_SERVICE})`,
  `${USER}(?:closed|sealed) (?:\\S+ ){0,3}(?:deal|sale)`,
  `${USER}got the (?:(?:\\S+ ){0,2}?(?:gig|project|job)|contract|deal|account|business|commission)${PURPOSE}`,
  `(?:the )?deal ${COPULA}(?:closed|done)`,
  'closed[ -]won',
  'done deal',
  `${USER}shook (?:hands )?on (?:\\S+ ){1,3}(?:deal|contract|retainer)`,
  // "They awarded us the contract", "We were awarded the tender", "The project is ours"
  `(?:${CONTACT}(?:awarded|gave|given) (?:us|me)|${USER}(?:been |were |was |got )awarded) (?=the )${NAMED_WORK}`,
  `${NAMED_WORK} ${COPULA}(?:awarded to (?:us|me)|ours)`,
  `${CONTACT}awarded ${NAMED_WORK} to (?:us|me)`,
]

const ACCEPTANCE_FORMS = [
  // "She accepted our proposal", "Quote approved", "Got the go-ahead"
  `${ANY_PARTY}(?:accepted|approved|agreed(?: to)?|said yes to|signed off(?: on)?) ${OWN_OFFER}`,
  `(?:(?:our|my|the) )?${OFFER}${PURPOSE} ${COPULA}(?:accepted|approved|signed off)`,
  `(?:${USER}(?:got|received)|(?:i|we) have|${CONTACT}(?:gave|given)(?: us| me)?) the ${APPROVAL}`,
  `${USER}got a yes(?: from(?: they)+)? (?:on|for|to) ${NAMED_WORK}`,
  // "She said yes to the retainer", "They're going ahead with our proposal"
  `${CONTACT}(?:said yes to|agreed to|green-?li(?:t|ghted)) (?:${SHARED_WORK}|(?=our|my)${NAMED_SERVICE})`,
  `${CONTACT}(?:went with|chose|${PROCEEDING} with) ${OWN_OFFER}`,
  `${CONTACT}confirmed (?:our|the) (?:\\S+ )?(?:project|engagement|order|retainer)${PURPOSE}`,
  `${ANY_PARTY}(?:renewed|extended) (?:${SHARED_WORK}|us|me)`,
  `${ANY_PARTY}renewed`,
]

const HIRING_FORMS = [
  // "They hired me", "They're going with us". "She went with me to Lisbon" is no win.
  `${ANY_PARTY}${HIRING} (?:us|me)(?: (?:for|to|as|on) .+)?`,
  `${CONTACT}${BEING}(?:hiring|retaining|engaging) (?:us|me)(?: (?:for|to|as) .+)?`,
  `${USER}(?:been |were |was |got )(?!engaged)${HIRING}(?: (?:for|as|to) .+)?`,
  `${ANY_PARTY}(?:chose|chosen|picked|selected|went with|decided to go with|${PROCEEDING} with) us(?: (?:for the|over|as their) .+)?`,
  // "Ann is now a client", "New client"
  `${CONTACT}(?:${BEING}(?:now|officially)|became|(?:came|signed) on(?: board)? as) (?:a|our|my) (?:\\S+ )?client`,
  `${CONTACT}${BEING}(?:our|my) new(?:est)? client`,
  'new client$',
]

const ORDER_FORMS = [
  // "PO came through", "She paid the deposit", "Sold them the audit"
  `(?:the )?${ORDER}${PURPOSE} ${COPULA}(?:${ARRIVAL}|paid)${PURPOSE}`,
  `(?:${USER}(?:got|received)|${CONTACT}(?:sent(?: over)?|emailed|issued|raised|paid)) (?:the|a|their) ${ORDER}${PURPOSE}`,
  `${CONTACT}placed (?:\\S+ ){1,3}order${PURPOSE}`,
  `${CONTACT}(?:bought|booked|ordered|commissioned) (?=our|my)${NAMED_SERVICE}`,
  `${USER}(?:up)?sold(?: (?:they|them|him|her))+ (?:to |on )?(?:${NAMED_WORK}|${NAMED_SERVICE})`,
]

const WIN_FORMS = [
  ...SIGNATURE_FORMS,
  ...AWARD_FORMS,
  ...ACCEPTANCE_FORMS,
  ...HIRING_FORMS,
  ...ORDER_FORMS,
]

/** These could as well tell of a game, a wedding or a purchase from someone else. */
const AMBIGUOUS_WIN_FORMS = [
  'we (?:won|got it)',
  `${USER}closed`,
  `${CONTACT}(?:said yes|approved it|${BEING}(?:going ahead|on board))`,
  "it(?:'s| is) (?:a yes|a go|ours)(?: from(?: they)+)?",
  `(?:${CONTACT}booked (?:us|me)|${USER}(?:been |were |was |got )?(?:booked|selected|chosen)) (?:for|to|as) .+`,
  `${CONTACT}(?:bought|booked|ordered|commissioned|confirmed|approved|said yes to|signed up for|${PROCEEDING} with) ${NAMED_SERVICE}`,
]

function compileForms(forms: string[]): RegExp {
  return new RegExp(`^${OPENING_TIME}${REPORT}(?:${forms.join('|')})${CLAUSE_END}`, 'i')
}

export const WIN_PATTERN = compileForms(WIN_FORMS)
export const AMBIGUOUS_WIN_PATTERN = compileForms(AMBIGUOUS_WIN_FORMS)
export const WORK_PATTERN =
  /\b(?:contract|retainer|pitch|tender|rfp|bid|quote|sow|proposal|invoice|kick-? ?off)\b/i
export const SUBJECTLESS_PATTERN = new RegExp(
  `^${AUXILIARIES}(?:signed|won|landed|secured|closed|got|booked|inked|bagged|sold)\\b`,
  'i',
)
