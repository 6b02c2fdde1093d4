#import "paper.typ": *
#show: paper

#let is-void = data.void != none

#set page(background: if is-void {
  rotate(-35deg, text(size: 110pt, weight: 600, fill: rgb("#FCE4E1"), upper(words.void)))
})

#pages(data.subject, {
  opening(words.title, data.subject)
  if is-void {
    block(width: 100%, inset: 4mm, stroke: 1pt + red, below: 6mm, text(fill: red, weight: 600, data.void))
  }
  let amount = text(size: 24pt, weight: 600, fill: navy, data.amount)
  block(below: 5mm, if is-void { strike(amount) } else { amount })
  block(below: 6mm, text(size: 11pt, typed(data.sentence)))
  facts(data.facts)
  for remark in data.remarks { par(remark) }
  signature(data.agent)
})
