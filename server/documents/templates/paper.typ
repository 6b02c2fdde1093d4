// What the three documents share. Every word comes from the server, already in its language.

#let data = json(bytes(sys.inputs.content))
#let pictures = json(bytes(sys.inputs.pictures))
#let words = data.words

#let fonts = ("Source Serif 4", "Scheherazade New")
#let navy = rgb("#12264A")
#let brass = rgb("#C9A45A")
#let grey = rgb("#4F5B70")
#let red = rgb("#A3231B")
#let amber = rgb("#7A4A00")
#let hairline = 0.4pt + rgb("#B9C2D2")

#let muted(body) = text(fill: grey, body)
#let bold(body) = text(weight: 600, body)

#let arabic = regex("[\u{600}-\u{8ff}]+( [\u{600}-\u{8ff}]+)*")

// Text that a user typed. A word of more than `letters` signs may break, where it would otherwise
// run over its neighbour, and Arabic is raised to the size of the Latin beside it.
#let typed(string, letters: 28) = {
  let long = regex("[^\\s-]{" + str(letters + 1) + ",}")
  if string.contains(long) or string.contains(arabic) {
    show arabic: set text(font: fonts.rev(), size: 1.2em, top-edge: 0.58em)
    show long: word => word.text.clusters().chunks(4).map(array.join).join(h(0.01pt))
    string
  } else { string }
}

// Typst holds a picture's pixels in memory, unless an SVG links to it: 450 photos would take 500 MB.
#let photo(key, side) = {
  let (width, height) = pictures.at(key)
  let size = "width='" + str(width) + "' height='" + str(height) + "'"
  let svg = "<svg xmlns='http://www.w3.org/2000/svg' " + size + "><image " + size + " href='" + key + "'/></svg>"
  image(bytes(svg), format: "svg", width: side * width / calc.max(width, height))
}

#let letterhead = {
  let name = text(size: 13pt, weight: 600, fill: navy, typed(data.council.name))
  let logo = data.council.logoKey
  block(below: 3mm, if logo != none and logo in pictures {
    let (width, height) = pictures.at(logo)
    let scale = calc.min(45mm / width, 15mm / height)
    grid(columns: (auto, 1fr), column-gutter: 4.5mm, align: horizon, image(logo, width: width * scale), name)
  } else { name })
  block(above: 0pt, below: 7mm, stack(
    spacing: 1.4pt,
    line(length: 100%, stroke: 1pt + navy),
    line(length: 100%, stroke: 0.5pt + brass),
  ))
}

// The title, with what the paper is about at its right. A reader's bookmark names both.
#let opening(title, subject) = {
  letterhead
  place(hide(heading(title + " · " + subject)))
  block(below: 6mm, grid(
    columns: (auto, 1fr),
    column-gutter: 8mm,
    align: (left + bottom, right + bottom),
    text(size: 21pt, weight: 600, fill: navy, title),
    text(size: 12pt, weight: 600, typed(subject)),
  ))
}

#let section(title) = block(
  above: 7mm,
  below: 2.5mm,
  sticky: true,
  text(size: 11.5pt, weight: 600, fill: navy, title),
)

// A label and its value. As a paragraph, it takes far less memory than as two cells of a grid.
#let fact((name, value), label-width: 34mm) = par(
  hanging-indent: label-width,
  box(width: label-width, baseline: 0.05em, muted(name)) + typed(value),
)

#let facts(pairs) = {
  let rule = block(spacing: 1.9mm, line(length: 100%, stroke: hairline))
  rule + pairs.map(fact).join(rule) + rule
}

#let warning(body) = text(fill: amber, weight: 600, body)

#let signature(statement) = block(above: 8mm, breakable: false, grid(
  columns: (1fr, 68mm),
  column-gutter: 10mm,
  muted(data.made),
  {
    bold(typed(statement.name))
    if statement.title != none { linebreak(); typed(statement.title) }
    block(above: 13mm, width: 100%, stroke: (top: 0.5pt + grey), inset: (top: 1.5mm), text(size: 8pt, fill: grey, words.signature))
  },
))

// A run of pages that is numbered by itself, as each report in a file of many is.
#let pages(subject, index: 0, body) = {
  let end = label("end-" + str(index))
  let number = context [#words.page #counter(page).get().first() / #counter(page).at(end).first()]
  set page(footer: {
    set text(size: 7.5pt, fill: grey)
    block(width: 100%, stroke: (top: hairline), inset: (top: 2mm), below: 1.6mm, grid(
      columns: (1fr, auto),
      column-gutter: 6mm,
      align: (left, right),
      words.record, subject,
    ))
    // Typst lays out twice whatever holds the number. In the grid, that is 30 MB for 150 reports.
    words.notice + h(1fr) + number
  })
  counter(page).update(1)
  body
  [#metadata(none)#end]
}

#let paper(flipped: false, body) = {
  set document(title: data.title, author: data.council.name)
  set page(paper: "a4", flipped: flipped, margin: (x: 20mm, top: 16mm, bottom: 24mm))
  // Without fallback, no font of the system is ever used.
  set text(font: fonts, fallback: false)
  set text(size: 10pt, fill: rgb("#141C2B"), lang: data.language, top-edge: 0.7em, bottom-edge: -0.05em)
  set par(leading: 0.6em)
  body
}
