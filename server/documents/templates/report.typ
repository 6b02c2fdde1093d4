#import "paper.typ": *
#show: paper

#let indent = 9mm

#let photos(keys) = grid(
  columns: (1fr, 1fr, 1fr),
  gutter: 2.5mm,
  ..keys.map(key => if key in pictures { photo(key, 52mm) } else {
    rect(width: 100%, height: 20mm, stroke: hairline, align(center + horizon, warning(words.photoLost)))
  }),
)

// The last entry takes the signature along, which must not stand alone on a page.
#let entry(number, item, is-last) = {
  let rows = item.photoKeys.chunks(3)
  block(
    above: 4mm,
    below: 2.5mm,
    sticky: is-last or rows.len() > 0,
    breakable: false,
    stroke: (top: hairline),
    inset: (top: 3mm, left: indent),
    width: 100%,
    {
      set par(spacing: 2.4mm)
      par(h(-indent) + box(width: indent, baseline: 0.05em, text(weight: 600, fill: navy, number)) + bold(item.when))
      if item.doubt != none { par(warning(item.doubt)) }
      for pair in item.facts { fact(pair, label-width: 34mm - indent) }
    },
  )
  for (place, keys) in rows.enumerate(start: 1) {
    block(spacing: 2.5mm, inset: (left: indent), sticky: is-last and place == rows.len(), photos(keys))
  }
}

#for (index, report) in data.reports.enumerate() {
  let (attempts, checkIns) = report
  pages(report.subject, index: index, {
    opening(words.title, report.subject)
    facts(report.facts)
    section(words.attempts)
    if attempts.len() == 0 { words.noAttempt }
    for (place, attempt) in attempts.enumerate(start: 1) {
      entry([#place.], attempt, place == attempts.len() and checkIns.len() == 0)
    }
    if checkIns.len() > 0 { section(words.otherCheckIns) }
    for (place, item) in checkIns.enumerate(start: 1) { entry(none, item, place == checkIns.len()) }
    signature(report.agent)
  })
}
