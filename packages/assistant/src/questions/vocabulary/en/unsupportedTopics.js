/** English words for what sales lines do not record. */
export const UNSUPPORTED_TOPICS = {
  'unsupported:inventory': 'stock(|s), inventory, warehouse(|s), on hand, availab(le|ility), backorder(|s|ed)',
  'unsupported:forecast': `forecast(|s|ed), predict(|ed|ion|ions), project(ed|ion|ions), expect(|ed), will, going to, outlook
    likely, pipeline, opportunit(y|ies), prospect(|s), at risk, potential, run rate, recommend`,
  'unsupported:target':
    'target(|s), quota(|s), budget(|s|ed), goal(|s), plan(|ned), on track, commission(|s), bonus(|es), salary',
  'unsupported:payment': `paid (by|with|in|late), pay(|s) (by|late), unpaid, payment(|s), overdue, outstanding, owe(|s|d), credit, receivable(|s)
    paypal, cash (sales|revenue|orders), paid cash`,
  'unsupported:delivery': `ship(ped|ping|ment|ments), ship mode, deliver(ed|y|ies), freight, return(s|ed), return rate, refund(|s|ed)
    cancel(led|ed|lation|lations), complaint(|s), pending, still open, open (orders|invoices|deals|quotes), on hold, disputed, status, late, delayed, express
    (first|second|standard) class, same day, backlog, (are|were) complete(|d)`,
  'unsupported:price': `discount(|s|ed), price(|s|d), pricing, cost(|s), expens(e|es|ive), cheap(|er|est), rebate(|s), msrp, promotion(|s), promo, coupon(|s)
    operating (profit|margin|income), ebit(|da), overhead(|s), markup`,
  'unsupported:reason': 'why, reason(|s), how come, explain',
  'unsupported:attribute': `channel(|s), online, offline, in store, by (phone|mail|email), state(|s), sub(| )categor(y|ies), brand(|s), supplier(|s)
    vendor(|s), manufacturer(|s), age(|d), (year|years) old, gender, male, female, women, men, satisfaction, rating(|s), happy, campaign(|s)
    competitor(|s), market share, (zip|postal|post) code(|s), colo(|u)r(|s), deal size, weekend(|s), weekday(|s), day of the week, median
    phone number, address, email, contact, small, medium, large, wholesale, retail, export(|s), domestic, abroad
    international, overseas, foreign, weather, traffic, news, web, website, marketing, loyalty, rest, other(|s), else
    in the (morning|afternoon|evening), at night, (order|invoice|sales) line(|s), line item(|s)
    easter, christmas, black friday, holiday(|s), how old`,
  'unsupported:tax': 'tax(|es), vat, gst, gross, pretax',
  'unsupported:fiscalYear': 'fiscal, fy, fytd, (financial|trading|accounting|tax) (year|years|quarter), business year',
  'unsupported:unit': `kg, kilo(|s|gram|grams), grams, ton(|s|ne|nes|nage), lbs, ounces, (by|in) weight, lit(re|er)(|s), gallon(|s)
    met(re|er)s, pallet(|s), truckloads`,
  'unsupported:distance': 'near(|by|est), closest, vicinity, radius, miles, km, kilomet(re|er)s',
};
