// Words that the app, notifications, exports and documents share.

export const PRIVATE_PRODUCT_NOTICE = {
  en: 'Private product. Not a government service.',
  fr: 'Produit privé. Ce n’est pas un service de l’État.',
};

/** Stands for someone whose data has been deleted. */
export const FORMER_MEMBER = { en: 'Former member', fr: 'Ancien membre' };
