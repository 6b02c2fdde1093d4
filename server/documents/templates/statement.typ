#import "paper.typ": *
#show: paper.with(flipped: true)

// A sum of thirteen digits or more is set smaller, to stay in its column.
#let amount(figure) = if figure.len() > 19 { text(size: 0.75em, figure) } else { figure }

#let row(file) = (
  typed(file.reference, letters: 12),
  typed(file.debtor, letters: 18),
  file.progress,
  ..file.amounts.map(amount),
)

#pages(data.period, {
  opening(words.title, data.period)
  block(below: 5mm, text(size: 13pt, weight: 600, typed(data.creditor)))
  block(stroke: (y: hairline), inset: (y: 3mm), grid(
    columns: data.summary.map(_ => 1fr),
    row-gutter: 2.5mm,
    ..data.summary.map(((name, _)) => muted(name)),
    ..data.summary.map(((_, value)) => text(size: 14pt, weight: 600, fill: navy, amount(value))),
  ))
  set text(size: 8.5pt)
  block(above: 5mm, table(
    columns: (28mm, 1fr, 1.15fr) + (23mm,) * 6,
    align: (left,) * 3 + (right,) * 6,
    inset: (x, _) => (y: 1.6mm, right: if x < 3 { 3mm } else { 0mm }),
    stroke: (bottom: hairline),
    table.header(..data.columns.map(name => table.cell(align: bottom, bold(name))), table.hline(stroke: 0.7pt + navy)),
    ..data.files.map(row).flatten(),
    table.footer(
      repeat: false,
      table.hline(stroke: 0.7pt + navy),
      table.cell(colspan: 3, bold(words.total)),
      ..data.totals.map(figure => bold(amount(figure))),
    ),
  ))
  block(above: 5mm, breakable: false, muted((..data.remarks, data.made).join(linebreak())))
})
