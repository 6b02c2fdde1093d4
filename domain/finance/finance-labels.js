// The words of the app, the exports and the documents alike.

export const METHOD_LABELS = {
  en: { cash: 'Cash', cheque: 'Cheque', card: 'Card', transfer: 'Transfer' },
  fr: { cash: 'Espèces', cheque: 'Chèque', card: 'Carte', transfer: 'Virement' },
};

export const LINE_KIND_LABELS = {
  en: { fee: 'Fee', cost: 'Cost', collection: 'Collection' },
  fr: { fee: 'Honoraires', cost: 'Frais', collection: 'Encaissement' },
};
