/** Each persona has three hidden concerns, chosen by the `cues` of an open question, and two objections. */
export const personas = {
  scepticalBuyer: {
    greeting: 'Helen Marwood, purchasing. I should warn you, I hear a lot of promises.',
    concerns: [
      {
        cues: 'delivery supplier stock order orders today handle',
        statement: 'About one delivery in five arrives late, and we only find out on the day.',
        impact:
          'Last quarter it stopped the line twice. That was roughly eight thousand in overtime, and I had to explain it.',
      },
      {
        cues: 'team process work time admin paperwork',
        statement: 'My team spends hours chasing confirmations and correcting invoices by hand.',
        impact: 'Most of a day each week. The tenders I should be working on just sit there.',
      },
      {
        cues: 'change switch experience tried doubt worries convince decision',
        statement: 'We changed supplier two years ago on my recommendation, and it went badly.',
        impact: "It took six months to undo. If I back the wrong firm again, it's my name on it.",
      },
    ],
    objections: [
      {
        statement: 'But every supplier tells me they can do better. Why should I believe you?',
        insistence: "That's still only your word. I'd want something I can check.",
        concession: "All right, that's more concrete than what I usually hear.",
      },
      {
        statement: 'And changing anything is a risk for us. What if it goes wrong?',
        insistence: "You haven't told me what happens if it fails.",
        concession: 'Put that way, the risk sounds manageable.',
      },
    ],
  },
  priceNegotiator: {
    greeting: "Victor Aldane. I'll be frank, with me it comes down to the numbers.",
    concerns: [
      {
        cues: 'budget price compare comparing target expensive',
        statement: "I've been told to take six percent out of this year's spend, and unit price is what gets measured.",
        impact: 'If I miss it, my budget is cut again next year. Any saving counts, as long as I can document it.',
      },
      {
        cues: 'quality problem wrong last experience complaints',
        statement: "The cheap batch we bought in spring had a lot of rejects, I'll admit.",
        impact: 'About one in ten went in the bin. With the rework, we probably saved nothing at all.',
      },
      {
        cues: 'delivery order orders stock payment plan',
        statement: 'We keep paying express surcharges because nobody here plans ahead.',
        impact: "Around nine hundred a month. It's booked under freight, so nobody looks at it.",
      },
    ],
    objections: [
      {
        statement: "Still, I have an offer here that's twelve percent below yours.",
        insistence: 'Twelve percent is twelve percent. What do I get for the difference?',
        concession: 'Fine, if the total cost works out, I can argue that internally.',
      },
      {
        statement: 'I never sign without getting something extra, though.',
        insistence: "You'll have to give me something to show my director.",
        concession: 'That is something I could put in front of my director.',
      },
    ],
  },
  busyGatekeeper: {
    greeting: "Managing director's office, Nadia Brell. I have two minutes.",
    concerns: [
      {
        cues: 'priority priorities important matters director focus',
        statement: "What's on his mind is the second site. It opens in autumn and it's behind schedule.",
        impact: 'Every week of delay is rent for an empty building. He drops everything else for that.',
      },
      {
        cues: 'time meeting calls need best decide',
        statement: 'The last rep I let through talked for an hour and had nothing for us.',
        impact: 'I was the one who got told off. Since then I want the point in one sentence.',
      },
      {
        cues: 'supplier problem order orders handle today process',
        statement: 'Supplier complaints all land on my desk, because nobody else feels responsible.',
        impact: 'Five or six a week. I stay late to get my own work done.',
      },
    ],
    objections: [
      {
        statement: "Look, he doesn't take sales calls. Can't you just send an email?",
        insistence: "I still haven't heard a reason to interrupt him.",
        concession: "All right, that's something I could actually tell him.",
      },
      {
        statement: 'His diary is full for weeks, mind you.',
        insistence: "I can't move things around for a maybe.",
        concession: "If it's that focused, I might find a gap.",
      },
    ],
  },
  competitorLoyalist: {
    greeting: "Tom Ferrand here. You should know we've had the same supplier for twelve years.",
    concerns: [
      {
        cues: 'service change improve better contact like value',
        statement: "They're good, although since our old contact retired I mostly get a call centre.",
        impact: 'Last month an urgent question took four days. We had a customer waiting the whole time.',
      },
      {
        cues: 'stock delivery risk backup happens supplier',
        statement: "When they're out of stock we simply wait. There's no second source.",
        impact: 'In May that was three weeks. We had to turn down a decent order.',
      },
      {
        cues: 'price cost compare contract review',
        statement: "I haven't compared their terms for years, if I'm honest.",
        impact: 'Prices creep up four percent a year, and our finance people have started asking why.',
      },
    ],
    objections: [
      {
        statement: "But they've stood by us, and I'm not going to drop them.",
        insistence: "You're still asking me to turn my back on people I trust.",
        concession: 'Well, as long as nobody expects me to drop them, I can listen.',
      },
      {
        statement: 'A second supplier means twice the paperwork, though.',
        insistence: "I don't see what would make the extra effort worthwhile.",
        concession: 'On that scale the effort would be bearable.',
      },
    ],
  },
  upsetCustomer: {
    greeting: 'Carla Tessmer. So somebody from your company finally calls, after that last delivery.',
    concerns: [
      {
        cues: 'happened wrong delivery order exactly',
        statement: 'It came nine days late, and a third of it was the wrong item.',
        impact: 'I had six people standing around, and we paid our own customer a penalty.',
      },
      {
        cues: 'service contact complaint bothers annoyed worst most',
        statement: 'What really annoyed me is that I rang three times and nobody called back.',
        impact: "I had nothing to tell my customer. I looked as if I didn't know my own business.",
      },
      {
        cues: 'need expect future next trust right',
        statement: "We have our biggest job of the year coming up, and I can't risk a repeat.",
        impact: "It's a fifth of our turnover. If that slips, we lose the account.",
      },
    ],
    objections: [
      {
        statement: 'So why would it be any different next time?',
        insistence: "Kind words don't help me. What exactly will change?",
        concession: "Good. That's the first straight answer I've had from your company.",
      },
      {
        statement: "I've already asked two other firms to quote, you know.",
        insistence: 'So far I see no reason to call them off.',
        concession: "Then I'll hold off on the other quotes for now.",
      },
    ],
  },
};
