/**
 * The clauses that say that the user has won work. Each matches from the start of a clause, so that
 * "hope to sign" and "not signed" fail. The contact's name and company are written as "they".
 */

const WORK =
  '(?:contract|deal|agreement|retainer|sow|msa|statement of work|engagement(?: letter)?|proposal|' +
  'quote|project|pitch|tender|rfp|bid|account|mandate|renewal|extension|order|po|work|business|' +
  '(?<=new )client|gig|phase(?: \\w+)?)'
const MODIFIER = '(?!(?:off|up|with|for|to|at|on|in|no|his|her|book|record)\\b)\\S+'
const PURPOSE = '(?: for(?: \\S+){1,5})?'
/** "the rebrand contract". */
const NAMED_WORK = `(?:${MODIFIER} ){0,4}?${WORK}${PURPOSE}`
/** A contact who signs "a big contract" has news of their own; "the contract" is the user's. */
const SHARED_WORK = `(?:(?!(?:an?|another|their)\\b)${NAMED_WORK}|${NAMED_WORK}(?= with (?:us|me)\\b))`
const OFFER = '(?:proposal|quote|bid|estimate|sow)'
const PROCEEDING = "(?:are |is |'re )?(?:going(?: ahead)?|moving forward)"
const APPROVAL = '(?:go[- ]ahead|green light)(?: (?:for|on) .+)?'

const AUXILIARIES = "(?:(?:has|have|had|just|finally|officially|also|now|all) |'ve |'s )*"
const COPULA = '(?:(?:is|was|has been|got|finally|now) )*'
/** "I", "we" or no subject. */
const USER = `(?:(?:i|we) ?)?${AUXILIARIES}`
const CONTACT = `(?:(?:he|she|they|(?:the )?client) ?)+${AUXILIARIES}`
const ANY_PARTY = `(?:${USER}|${CONTACT})`

const OPENING_TIME = '(?:(?:today|yesterday|this (?:morning|afternoon|week)) )?'
const TIME = '(?:today|yesterday|this|last|at last|after|on (?:\\w+day|(?:the )?\\d+))'
const TERM = '(?:for|by) (?:\\S+ ){0,3}(?:years?|months?|weeks?|phase|project)'
/** What may follow a form. "Signed for the parcel" and "won at tennis" go on otherwise. */
const CLAUSE_END = `(?=$| (?:${TIME}|${TERM}|with|through|via)\\b)`

const WIN_FORMS = [
  // "Signed!", "They signed the contract", "Signed Northwind as a client"
  `${USER}(?:counter)?signed(?: ${NAMED_WORK})?`,
  `${CONTACT}(?:counter)?signed(?: ${SHARED_WORK})?`,
  `${USER}(?:signed|closed|won|landed)(?: they)+(?: as a (?:new )?client)?`,
  `${USER}(?:got|received) the signed ${NAMED_WORK}(?: back)?(?: from(?: they)+)?`,
  // "Contract signed", "The deal is closed", "PO came through"
  `${NAMED_WORK} ${COPULA}(?:(?:counter)?signed|won|renewed)${PURPOSE}`,
  `(?:the )?deal ${COPULA}(?:closed|done)`,
  `(?:(?:our|my|the) )?${OFFER} ${COPULA}(?:accepted|approved)`,
  '(?:the )?(?:po|purchase order) (?:came (?:through|in)|arrived|received)',
  'closed[ -]won',
  'done deal',
  // "We won the pitch". A contact who wins a pitch has news of their own.
  `${USER}(?:won|landed|secured) (?:it|${NAMED_WORK})`,
  `${USER}closed (?:\\S+ ){0,3}deal`,
  `${USER}got the (?:(?:contract|deal|gig|project)${PURPOSE}|${APPROVAL})`,
  // "She accepted our proposal", "They awarded us the contract"
  `${ANY_PARTY}(?:accepted|approved|said yes to|signed off on) (?:our|my|the) (?:\\S+ )?${OFFER}${PURPOSE}`,
  `${ANY_PARTY}(?:renewed|extended) ${SHARED_WORK}`,
  `${ANY_PARTY}renewed`,
  `${CONTACT}confirmed (?:our|the) (?:\\S+ )?(?:project|engagement|order|retainer)`,
  `${CONTACT}(?:awarded|gave) (?:us|me) the (?:${NAMED_WORK}|${APPROVAL})`,
  // "They hired me", "They're going with us". "She went with me to Lisbon" is no win.
  `${ANY_PARTY}(?:hired|retained) (?:us|me)(?: (?:for|to|as) .+)?`,
  `${ANY_PARTY}(?:chose|picked|selected|went with|${PROCEEDING} with) us(?: (?:for the|over) .+)?`,
]

/** These could as well tell of a game or a wedding. */
const AMBIGUOUS_WIN_FORMS = [
  'we (?:won|got it)',
  `${USER}closed`,
  `${CONTACT}said yes`,
  `(?:${CONTACT}booked (?:us|me)|${USER}(?:been |were |was |got )?(?:booked|selected|chosen)) for .+`,
]

function compileForms(forms: string[]): RegExp {
  return new RegExp(`^${OPENING_TIME}(?:${forms.join('|')})${CLAUSE_END}`, 'i')
}

export const WIN_PATTERN = compileForms(WIN_FORMS)
export const AMBIGUOUS_WIN_PATTERN = compileForms(AMBIGUOUS_WIN_FORMS)
export const WORK_PATTERN = /\b(?:contract|retainer|pitch|tender|rfp|bid|quote|sow)\b/i
export const SUBJECTLESS_PATTERN = new RegExp(
  `^${AUXILIARIES}(?:signed|won|landed|secured|closed|got|booked)\\b`,
  'i',
)
