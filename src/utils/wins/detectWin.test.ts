import { detectWin } from './detectWin'

function detect(text: string) {
  return detectWin(text, { partyNames: ['Ann Lee', 'Northwind'], defaultCurrency: 'USD' })
}

it('reads the win, its amount and its referrer', () => {
  expect(detect('Signed! 60k, thank Marcus for the referral')).toEqual({
    text: 'Signed',
    money: { amount: '60000', currency: 'USD' },
    referrerName: 'Marcus',
  })
})

it.each([
  ['Great call. They signed the rebrand contract for €12.500', 'They signed the rebrand contract'],
  ['Good news, Ann finally signed 🎉', 'Ann finally signed'],
  ['signed with Northwind today', 'Signed with Northwind today'],
  ['They’ve signed with us', "They've signed with us"],
  ['Contract signed, kickoff in March', 'Contract signed'],
  ['Signed, need to send the invoice', 'Signed'],
  ['signed 60k thank marcus for the referral', 'Signed'],
  ['They signed on Friday', 'They signed on Friday'],
  ['Signed the contract for the Leeds office', 'Signed the contract for the Leeds office'],
  ['She hired me for the workshop, 5k', 'She hired me for the workshop'],
  ['We won the pitch!', 'We won the pitch'],
  ['Closed a 40k deal', 'Closed a deal'],
  ['Lunch today and she accepted our proposal', 'She accepted our proposal'],
  [
    'Northwind renewed the retainer for another year',
    'Northwind renewed the retainer for another year',
  ],
  ["They're going with us", "They're going with us"],
  ['Won the Northwind RFP, $120,000 over 18 months', 'Won the Northwind RFP'],
  ['Ann confirmed the project, starts 1 Feb', 'Ann confirmed the project'],
  ['Got the green light on phase 2 - 18k', 'Got the green light on phase 2'],
  ['Ann gave us the go-ahead for the workshop', 'Ann gave us the go-ahead for the workshop'],
  ['PO came through today, £8,500', 'PO came through today'],
  ['Closed Northwind! 40k', 'Closed Northwind'],
  ['Proposal accepted, 15k, kickoff next week', 'Proposal accepted'],
  ['They awarded us the contract', 'They awarded us the contract'],
  ['Just signed Ann as a client', 'Just signed Ann as a client'],
  ['Great lunch, no agenda, and they signed the renewal', 'They signed the renewal'],
  ['We beat two competitors and won the tender', 'Won the tender'],
  ['Verbal yes last week, today they signed', 'Today they signed'],
  ['Renewed for another year at 36k', 'Renewed for another year'],
  ['They extended our contract by six months', 'They extended our contract by six months'],
  ['Got the signed contract back from Ann', 'Got the signed contract back from Ann'],
  ['Ann signed a new contract with us', 'Ann signed a new contract with us'],
  ['Ann called, we got it! 45k for the audit', 'We got it'],
  ['They chose us over Accenture', 'They chose us over Accenture'],
  ['Retainer renewed for 2027', 'Retainer renewed for 2027'],
  ['Closed at 55k', 'Closed'],
  ['The pitch result is in. We won!', 'We won'],
])('finds the win in "%s"', (text, expectedText) => {
  expect(detect(text)?.text).toBe(expectedText)
})

it.each([
  'Hope to sign next week, 60k',
  'Hoping they signed',
  'Not signed yet',
  'Contract not signed',
  "They haven't signed",
  'Signed? Ask on Monday',
  'Signed with a competitor',
  'They signed, but with a competitor',
  'They signed with Globex for 60k',
  'They signed with her old agency',
  'Signed elsewhere',
  'Once signed, send the invoice',
  'If the board agrees and they signed, start in May',
  'Get the contract signed by Friday',
  'Need the contract signed',
  'Waiting on the contract signed',
  'Globex won the pitch',
  'She won a big contract',
  'Their rival signed the deal',
  'She signed up for a 10k',
  'Signed off the style guide',
  'They signed the NDA',
  'She signed a lease',
  'Her son signed with Arsenal',
  'We won the deal last year',
  'Signed, then they pulled out',
  'Closed the account',
  'They signed for the parcel',
  'She signed on to the board',
  'We won at tennis',
  'He renewed his contract',
  'She signed a book deal',
  'Ann signed a big contract',
  'No contract signed',
  'Played padel with Ann, we won!',
  'She said yes!',
  'She picked me for the panel',
  'Ann went with me to the conference',
  'She is going with us to Lisbon',
  'Her startup is doing well: landed a 500k contract',
  'Ann is busy, just closed a big deal',
  'She had a great quarter and won the Nike account',
  'Ann signed the purchase agreement for her house',
  'Ann got the green light for phase 2',
])('finds no win in "%s"', (text) => {
  expect(detect(text)).toBeNull()
})

it.each([
  ['Signed for £1,200.50', { amount: '1200.5', currency: 'GBP' }],
  ['Signed. 1.200,50 euros', { amount: '1200.5', currency: 'EUR' }],
  ['Signed! $1.5m over two years', { amount: '1500000', currency: 'USD' }],
  ['Contract is signed!! €22.000 + VAT', { amount: '22000', currency: 'EUR' }],
  ['Signed, 20k now and 40k in June', null],
  ['Signed, 50-60k', null],
  ['Signed, 5k a month', null],
  ['Signed! She has a 10k race on Sunday', null],
  ['Signed! She ran a 10k', null],
  ['Signed on 12.01.2027, 3 workshops', null],
])('reads the amount of "%s"', (text, expectedMoney) => {
  expect(detect(text)?.money).toEqual(expectedMoney)
})

it.each([
  ['signed. thank marcus webb for the intro', 'marcus webb'],
  ['Signed. Referred by Zoë Müller', 'Zoë Müller'],
  ["Signed, all from Marcus's referral", 'Marcus'],
  ['They signed. Marcus introduced us', 'Marcus'],
  ['Signed. Ann introduced me to her boss', null],
  ['Signed. Thank Marcus and Jo for the referral', null],
  ['Signed. Referred by Marcus and Jo', null],
  ['Signed. Referred by Marcus, intro from Jo', null],
  ['Signed. Thank her for the intro', null],
  ['Signed. Thank Marcus for lunch', null],
])('reads the referrer of "%s"', (text, expectedName) => {
  expect(detect(text)?.referrerName).toBe(expectedName)
})
