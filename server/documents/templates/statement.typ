#import "paper.typ": *
#show: paper.with(flipped: true)

// A sum of hundreds of millions is set smaller, to stay in its column.
#let amount(figure) = if figure.clusters().len() > 13 { text(size: 0.8em, figure) } else { figure }

// Each row is a grid of its own: one table of 2,000 rows takes 110 MB more.
#let row(cells, rule: hairline, sticky: false) = block(
  spacing: 0pt,
  breakable: false,
  sticky: sticky,
  stroke: (bottom: rule),
  inset: (y: 1.6mm),
  grid(
    columns: (26mm, 1fr, 54mm) + (22mm,) * 5 + (24mm,),
    column-gutter: (2mm, 2mm, 0mm),
    align: (left,) * 3 + (right,) * 6,
    ..cells,
  ),
)

#let strong-rule = 0.7pt + navy
#let small(body) = text(size: 8.5pt, body)
#let headings = row(data.columns.map(name => grid.cell(align: bottom, bold(name))), rule: strong-rule, sticky: true)

#set page(margin: (top: 22mm), header-ascent: 0pt, header: context if here().page() > 1 { small(headings) })

#pages(data.subject, {
  opening(words.title, data.period)
  block(below: 5mm, text(size: 13pt, weight: 600, typed(data.creditor)))
  block(below: 3mm, stroke: (y: hairline), inset: (y: 3mm), grid(
    columns: data.summary.map(_ => 1fr),
    row-gutter: 2.5mm,
    ..data.summary.map(((name, _)) => muted(name)),
    ..data.summary.map(((_, value)) => text(size: 14pt, weight: 600, fill: navy, value)),
  ))
  small({
    headings
    for file in data.files {
      let texts = (typed(file.reference, letters: 12), typed(file.debtor, letters: 18), file.progress.join("\n"))
      row(texts + file.amounts.map(amount))
    }
    let totals = (words.total, "", "") + data.totals.map(amount)
    row(totals.map(bold), rule: strong-rule, sticky: true)
    block(above: 5mm, breakable: false, muted((..data.remarks, data.made).join(linebreak())))
  })
})
