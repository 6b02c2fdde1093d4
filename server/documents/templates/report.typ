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

#let entry(number, item) = {
  block(above: 4mm, below: 2mm, sticky: item.photoKeys.len() > 0, breakable: false, stroke: (top: hairline), inset: (top: 3mm), grid(
    columns: (indent, 1fr),
    text(weight: 600, fill: navy, number),
    {
      bold(item.when)
      if item.doubt != none { linebreak(); warning(item.doubt) }
      block(above: 2.2mm, facts(item.facts, ruled: false, label-width: 34mm - indent))
    },
  ))
  if item.photoKeys.len() > 0 { pad(left: indent, photos(item.photoKeys)) }
}

#for (index, report) in data.reports.enumerate() {
  pages(report.subject, index: index, {
    opening(words.title, report.subject)
    facts(report.facts)
    section(words.attempts)
    if report.attempts.len() == 0 { words.noAttempt }
    for (number, attempt) in report.attempts.enumerate(start: 1) { entry([#number.], attempt) }
    if report.checkIns.len() > 0 { section(words.otherCheckIns) }
    for item in report.checkIns { entry(none, item) }
    signature(report.agent)
  })
}
